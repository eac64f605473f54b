import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { CurrentTheme, makeTheme } from '@/theme';

import { calloutsOf, layOut, send } from '../test/mapEvents';

import { GoogleMap } from './GoogleMap';

const NORTH = { south: 40, north: 42, west: -9, east: -6 };
const SOUTH = { south: 37, north: 38, west: -9, east: -7 };
const NORTH_REGION = { latitude: 41, longitude: -7.5, latitudeDelta: 2, longitudeDelta: 3 };
const SOUTH_REGION = { latitude: 37.5, longitude: -8, latitudeDelta: 1, longitudeDelta: 2 };
const PIN = { key: 'pin', lat: 41.1, lng: -8.6, rows: [0] };
const CLUSTER = { key: 'cluster', lat: 41.5, lng: -8.4, rows: [1, 2, 3] };

const handlers = { onViewChange: jest.fn(), onClusterPress: jest.fn(), onCalloutPress: jest.fn() };
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();

const Surface = ({ scheme = 'light', ...props }) => (
  <CurrentTheme value={makeTheme(scheme, 1)}>
    <GoogleMap
      focus={NORTH}
      markers={[PIN, CLUSTER]}
      labelOf={({ key }) => key}
      handlers={handlers}
      {...props}
    />
  </CurrentTheme>
);

const map = () => screen.getByTestId('map');
const moves = () => animateToRegion.mock.calls.map(([region]) => region);
const stopAt = (region) => act(() => send(map(), 'onRegionChangeComplete', { region }));

function showReadyMap(props) {
  render(<Surface {...props} />);
  act(() => layOut(map()));
  act(() => send(map(), 'onMapReady'));
  stopAt(NORTH_REGION);
  jest.clearAllMocks();
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe('markers', () => {
  test('stand on their coordinates, and a cluster shows its count', () => {
    showReadyMap();

    expect(screen.getByLabelText('pin').props).toMatchObject({
      coordinate: { latitude: 41.1, longitude: -8.6 },
      anchor: { x: 0.5, y: 1 },
      title: 'pin',
    });
    expect(screen.getByLabelText('cluster')).toHaveTextContent('3');
  });

  test('are redrawn until shortly after they are laid out', () => {
    showReadyMap();
    act(() => jest.runAllTimers());
    act(() => layOut(screen.getByText('3')));
    expect(screen.getByLabelText('cluster')).toHaveProp('tracksViewChanges', true);

    act(() => jest.runAllTimers());
    expect(screen.getByLabelText('cluster')).toHaveProp('tracksViewChanges', false);
  });

  test('keep their native view when others come and go', () => {
    showReadyMap();
    const cluster = screen.getByLabelText('cluster');

    screen.rerender(<Surface markers={[{ ...CLUSTER }]} />);

    expect(screen.getByLabelText('cluster') === cluster).toBe(true);
    expect(screen.queryByLabelText('pin')).toBeNull();
  });

  test('a pin opens once from its callout, though Android tells the tap to three views', () => {
    showReadyMap();
    const pin = screen.getByLabelText('pin');

    send(pin, 'onPress');
    expect(handlers.onCalloutPress).not.toHaveBeenCalled();
    for (const view of [map(), pin]) view.props.onCalloutPress?.({ nativeEvent: {} });
    send(calloutsOf(pin)[0], 'onPress');

    expect(handlers.onCalloutPress.mock.calls).toEqual([[PIN]]);
    expect(handlers.onClusterPress).not.toHaveBeenCalled();
  });

  test('a cluster reports its tap and has no callout', () => {
    showReadyMap();
    const cluster = screen.getByLabelText('cluster');

    send(cluster, 'onPress');

    expect(handlers.onClusterPress.mock.calls).toEqual([[CLUSTER]]);
    expect(calloutsOf(cluster)).toHaveLength(0);
    expect(cluster.props.title).toBeUndefined();
  });
});

describe('the camera', () => {
  const becomeReady = () => send(map(), 'onMapReady');
  const getSize = () => layOut(map());

  test.each([
    ['is ready', getSize, becomeReady],
    ['has a size', becomeReady, getSize],
  ])('waits until the map %s, then goes to the latest focus', (_, first, last) => {
    render(<Surface />);
    act(first);
    screen.rerender(<Surface focus={SOUTH} />);
    expect(map()).toHaveProp('initialRegion', NORTH_REGION);
    expect(moves()).toEqual([]);

    act(last);
    expect(moves()).toEqual([SOUTH_REGION]);
  });

  test('sets off again when the sheet changes size on the way', () => {
    showReadyMap();

    screen.rerender(<Surface focus={SOUTH} bottomInset={150} />);
    screen.rerender(<Surface focus={SOUTH} bottomInset={270} />);

    expect(moves()).toEqual([SOUTH_REGION, SOUTH_REGION]);
    expect(map().props.mapPadding.bottom).toBe(270);
  });

  test('stays where the player left it until there is a new focus', () => {
    showReadyMap();
    stopAt(SOUTH_REGION);

    screen.rerender(<Surface bottomInset={270} />);
    expect(moves()).toEqual([]);

    screen.rerender(<Surface bottomInset={270} focus={{ ...NORTH }} />);
    expect(moves()).toEqual([NORTH_REGION]);
  });

  test('reports what is in view, also across the date line', () => {
    showReadyMap();

    stopAt(SOUTH_REGION);
    stopAt({ ...SOUTH_REGION, longitude: 179, longitudeDelta: -350 });

    expect(handlers.onViewChange.mock.calls).toEqual([
      [SOUTH],
      [{ ...SOUTH, west: 174, east: 184 }],
    ]);
  });
});

test('a map without handlers takes no touches', () => {
  showReadyMap({ handlers: undefined });

  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  expect(calloutsOf(map())).toHaveLength(0);
});

test('dark mode reaches the map, which on Android takes a new one', () => {
  showReadyMap();
  const light = map();

  screen.rerender(<Surface scheme="dark" />);

  expect(map()).toHaveProp('userInterfaceStyle', 'dark');
  expect(map() === light).toBe(Platform.OS === 'ios');
});

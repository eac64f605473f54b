import { paths } from '@/config/paths';

import pt from '../locales/pt.json';

import { createApi } from './test/createApi';
import { calloutsOf, layOut, send } from './test/mapEvents';
import { phone, positionAt, tap } from './test/phone';
import { CAFE, NEW_DRAW } from './test/records';
import { startProcess } from './test/startProcess';

// With a cold cache, the first test compiles the whole app and its libraries.
jest.setTimeout(600_000);

let api;
let ui;
let complaints;

beforeEach(() => {
  api = createApi();
  phone.findPosition.mockImplementation(async () => positionAt(CAFE));
  complaints = jest.spyOn(console, 'error');
});

afterEach(() => {
  ui?.cleanup();
  const { calls } = complaints.mock;
  complaints.mockRestore();
  // The app's own timers may fire between two steps.
  expect(calls.filter(([message]) => !/not wrapped in act/.test(message))).toEqual([]);
});

async function open(app) {
  ui = app.open();
  ui.configure({ asyncUtilTimeout: 60_000 });
  await settle();
}

/** Fine in a browser, and an error on a phone. */
const holdsLooseText = ({ type, children }) =>
  type === 'View' && children.some((child) => typeof child === 'string');

async function settle() {
  await ui.act(() => new Promise((resolve) => setTimeout(resolve)));
  expect(ui.screen.UNSAFE_root.findAll(holdsLooseText).length).toBe(0);
}

async function press(label) {
  ui.fireEvent.press(await ui.screen.findByLabelText(label));
  await settle();
}

async function onboard(build) {
  const app = await startProcess(api, build);
  await open(app);
  for (const label of ['Continuar', 'Continuar', 'Permitir localização', 'Permitir notificações']) {
    await press(label);
  }
  const nearMe = await ui.screen.findByLabelText('Perto de mim');
  ui.act(() => layOut(nearMe));
  await settle();
  return app;
}

test('a new player gets from onboarding to a pin, a call and the results', async () => {
  const { Linking } = await onboard();

  const map = ui.screen.getByTestId('map');
  await ui.act(async () => {
    layOut(map);
    send(map, 'onMapReady');
  });
  const [callout] = calloutsOf(ui.within(map).getByLabelText(CAFE.name));
  ui.act(() => send(callout, 'onPress'));
  await press('Ligar');
  expect(Linking.openURL.mock.calls).toEqual([['tel:+351213456789']]);

  await press('Favorito');
  await press('Voltar');
  await press('Favoritos');
  expect(ui.screen.getByText(CAFE.name)).toBeTruthy();

  await press('Resultados');
  expect(ui.screen.getByRole('button', { name: /Totoloto.*12.*13.*17.*38.*45/s })).toBeTruthy();
});

test('without a Maps key no map is mounted, and "Near me" still lists', async () => {
  await onboard({ platformsWithMapsKey: [] });

  await press('Perto de mim');

  expect(ui.screen.getByText(CAFE.name)).toBeTruthy();
  expect(ui.screen.queryByTestId('map')).toBeNull();
});

test('a link opens its retailer from cold, and every other screen draws natively', async () => {
  await onboard();
  ui.cleanup();
  phone.launchUrl = 'sorteperto://retailer/cafe';

  await open(await startProcess(api));
  expect(await ui.screen.findByRole('heading', { name: CAFE.name })).toBeTruthy();

  const { router } = jest.requireActual('expo-router');
  for (const path of [
    paths.areas,
    paths.district(CAFE.districtCode),
    paths.municipality(CAFE.municipalityCode),
    paths.history('totoloto'),
    paths.keys,
    paths.newKey,
    '/settings',
    paths.about,
  ]) {
    await ui.act(async () => router.navigate(path));
    await settle();
    expect(ui.screen.queryByText(pt.crash.title)).toBeNull();
  }
  expect(ui.screen.getByText(pt.about.privacyMaps)).toBeTruthy();
});

describe('with the app closed when a draw is published', () => {
  let earlier;

  beforeEach(async () => {
    earlier = await onboard();
    ui.cleanup();
    api.publish(NEW_DRAW);
  });

  test('the headless task syncs and alerts once, and a tap opens that draw from cold', async () => {
    const headless = await startProcess(api);
    api.failing = /^delete/;
    expect(await headless.runTask()).toBe('Failed');
    api.failing = null;
    expect(await headless.runTask()).toBe('Success');

    expect(phone.shown).toMatchObject([{ content: { body: '15 20 42 43 46 + 11' } }]);
    expect(headless.socket.connect).not.toHaveBeenCalled();
    expect([...phone.tasks.values()]).toEqual([{ minimumInterval: 15 }]);

    // Offline, so the draw can only come from what the task stored.
    api.failing = /./;
    tap(phone.shown[0]);
    await open(await startProcess(api));
    expect(await ui.screen.findByText(NEW_DRAW.drawNumber, { exact: false })).toBeTruthy();
    await press('Voltar');
    expect(ui.screen.getByLabelText('Perto de mim')).toBeTruthy();
  });

  test('a task in an old process reads the notification permission again', async () => {
    phone.permissions.notifications = 'denied';

    expect(await earlier.runTask()).toBe('Success');

    expect(phone.shown).toEqual([]);
  });
});

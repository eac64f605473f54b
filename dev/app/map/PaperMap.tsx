import 'leaflet/dist/leaflet.css';
import './paperMap.css';

import type { MapSurfaceProps } from '@/services/map/MapSurface';
import { useTheme } from '@/theme';
import { map as createMap, svg, type Map, type MapOptions } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { drawPortugal, nameTowns } from './drawPortugal';
import { PaperMarker, PlayerDot } from './PaperMarker';

const MAP_OPTIONS: MapOptions = {
  zoomControl: false,
  attributionControl: false,
  keyboard: false,
  trackResize: false,
  // Leaflet ignores a new camera position while a zoom is being animated.
  zoomAnimation: false,
  zoomSnap: 0,
  minZoom: 4,
  maxZoom: 20,
};

/** Stands in for Google's map, with no network: coast, town names, pan and zoom. */
export function PaperMap(props: MapSurfaceProps): ReactNode {
  const { focus, markers, labelOf, playerPosition, bottomInset = 0, handlers } = props;
  const [map, setMap] = useState<Map | null>(null);
  const animate = !useReducedMotion();

  const mount = useCallback((element: HTMLDivElement) => {
    let created: Map | undefined;
    // Leaflet needs a size, which the element gets only with layout.
    const resizing = new ResizeObserver(() => {
      if (element.clientHeight === 0) return;
      if (created) return void created.invalidateSize();
      created = createMap(element, { ...MAP_OPTIONS, renderer: svg({ padding: 1 }) }).fitWorld();
      drawPortugal(created);
      setMap(created);
    });
    resizing.observe(element);
    return () => resizing.disconnect();
  }, []);

  const reportView = useEffectEvent(() => {
    const view = map?.getBounds();
    if (!map || !view) return;
    const aboveSheet = map.containerPointToLatLng([0, map.getSize().y - bottomInset]);
    handlers?.onViewChange({
      south: aboveSheet.lat,
      north: view.getNorth(),
      west: view.getWest(),
      east: view.getEast(),
    });
  });
  useEffect(() => void map?.on('moveend', () => reportView()), [map]);

  const moveCamera = useEffectEvent(() => {
    const { south, north, west, east } = focus;
    map?.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { paddingBottomRight: [0, bottomInset], animate },
    );
  });
  useEffect(() => moveCamera(), [map, focus]);
  useEffect(() => (map ? nameTowns(map, markers) : undefined), [map, markers]);

  return (
    <div className={`paper-map ${useTheme().scheme}`} data-testid={handlers ? 'map' : 'small-map'}>
      <div ref={mount} />
      {map && playerPosition && <PlayerDot map={map} position={playerPosition} />}
      {map &&
        markers.map((marker) => (
          <PaperMarker
            key={marker.key}
            map={map}
            marker={marker}
            label={labelOf(marker)}
            handlers={handlers}
          />
        ))}
    </div>
  );
}

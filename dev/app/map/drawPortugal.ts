import Constants from 'expo-constants';
import { divIcon, geoJSON, gridLayer, layerGroup, marker, type Map, type Point } from 'leaflet';

import type { Geography } from './readGeography';

const LABEL = { width: 130, height: 56 };
/** A town's name hangs below the cluster that usually stands on it. */
const LABEL_DROP = 26;

export function drawPortugal(map: Map): void {
  const { portugal, spain, towns }: Geography = Constants.expoConfig?.extra?.geography;
  for (const [className, land] of Object.entries({ spain, portugal })) {
    geoJSON(land, { interactive: false, style: { className } }).addTo(map);
  }
  gridLayer({ pane: 'shadowPane', minZoom: 10, maxZoom: 20, opacity: 0.25 }).addTo(map);

  const labels = layerGroup().addTo(map);
  map.on('moveend', () => {
    labels.clearLayers();
    const view = map.getBounds();
    const taken: Point[] = [];
    for (const town of towns.filter((each) => view.contains(each))) {
      const point = map.latLngToContainerPoint(town);
      const overlaps = ({ x, y }: Point): boolean =>
        Math.abs(x - point.x) < LABEL.width && Math.abs(y - point.y) < LABEL.height;
      if (taken.some(overlaps)) continue;
      taken.push(point);
      const icon = divIcon({
        html: Object.assign(document.createElement('span'), { textContent: town.name }),
        className: 'town',
        iconSize: [LABEL.width, 0],
        iconAnchor: [LABEL.width / 2, -LABEL_DROP],
      });
      labels.addLayer(
        marker(town, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }),
      );
    }
  });
}

import type { Point } from '@sorte-perto/domain/distance';
import Constants from 'expo-constants';
import {
  bounds,
  divIcon,
  geoJSON,
  gridLayer,
  layerGroup,
  marker,
  type Bounds,
  type Map,
} from 'leaflet';

import type { Geography } from './readGeography';

const { portugal, spain, towns }: Geography = Constants.expoConfig?.extra?.geography;

const LETTER_WIDTH = 7;
const LINE_HEIGHT = 18;
const MARKER_SIZE = 50;
/** A name stands on its town, or else below the cluster that does. */
const DROPS = [0, 40];

export function drawPortugal(map: Map): void {
  for (const [className, land] of Object.entries({ spain, portugal })) {
    geoJSON(land, { interactive: false, style: { className } }).addTo(map);
  }
  gridLayer({ pane: 'shadowPane', minZoom: 10, maxZoom: 20, opacity: 0.25 }).addTo(map);
}

/** Writes the largest towns that fit between the markers in view. Returns its own undo. */
export function nameTowns(map: Map, markers: Point[]): () => void {
  const boxAt = (place: Point, width: number, height: number, drop = 0): Bounds => {
    const centre = map.latLngToContainerPoint(place).add([0, drop]);
    return bounds(centre.subtract([width / 2, height / 2]), centre.add([width / 2, height / 2]));
  };
  const taken = markers.map((each) => boxAt(each, MARKER_SIZE, MARKER_SIZE));
  const view = map.getBounds();
  const names = layerGroup().addTo(map);

  for (const town of towns.filter((each) => view.contains(each)).slice(0, 45)) {
    const width = town.name.length * LETTER_WIDTH;
    const drop = DROPS.find(
      (by) => !taken.some((box) => box.overlaps(boxAt(town, width, LINE_HEIGHT, by))),
    );
    if (drop === undefined) continue;
    taken.push(boxAt(town, width * 2, LINE_HEIGHT * 3, drop));
    const icon = divIcon({
      html: Object.assign(document.createElement('span'), { textContent: town.name }),
      className: 'town',
      iconSize: [width, LINE_HEIGHT],
      iconAnchor: [width / 2, LINE_HEIGHT / 2 - drop],
    });
    names.addLayer(marker(town, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }));
  }
  return () => void names.remove();
}

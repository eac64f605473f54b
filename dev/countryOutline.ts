import { readFileSync } from 'node:fs';

import type { Feature, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, MultiPolygon as Arcs, Topology } from 'topojson-specification';

const ISO_NUMBERS = { portugal: '620', spain: '724' };

// Read, not imported: the compiler would infer a type for each of its 3.6 MB.
const world: Topology<{ countries: GeometryCollection }> = JSON.parse(
  readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
);

export function countryOutline(country: keyof typeof ISO_NUMBERS): Feature<MultiPolygon> {
  const arcs = world.objects.countries.geometries.find(({ id }) => id === ISO_NUMBERS[country]);
  return feature(world, arcs as Arcs);
}

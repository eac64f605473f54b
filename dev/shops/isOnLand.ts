import { readFileSync } from 'node:fs';

import type { Point } from '@sorte-perto/domain/distance';
import isInside from 'point-in-polygon';
import { feature } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';

const PORTUGAL_ISO_NUMBER = '620';

// Read, not imported: the compiler would infer a type for each of its 3.6 MB.
const world: Topology<{ countries: GeometryCollection }> = JSON.parse(
  readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
);
const portugal = world.objects.countries.geometries.find(({ id }) => id === PORTUGAL_ISO_NUMBER);
const outlines = feature(world, portugal as MultiPolygon).geometry.coordinates.flat();

/** Whether the point is in Portugal as the dev map draws it. */
export const isOnLand = ({ lat, lng }: Point): boolean =>
  outlines.some((outline) => isInside([lng, lat], outline));

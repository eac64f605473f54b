import { metresBetween, type Point } from '@sorte-perto/domain/distance';
import { TERRITORY_BOUNDS, type Bounds, type TerritoryId } from '@sorte-perto/domain/territory';

import type { RetailerColumns, Row } from '../catalog/retailerColumns';

/** Beyond this, a walk or a drive to a retailer is out of the question. */
const FAR_METRES = 100_000;

export const pointsAt = ({ lat, lng }: RetailerColumns, rows: Row[]): Point[] =>
  rows.map((row) => ({ lat: lat[row]!, lng: lng[row]! }));

export function boundsOf(points: Point[]): Bounds {
  const bounds = { south: 90, north: -90, west: 180, east: -180 };
  for (const { lat, lng } of points) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}

/** Adds `share` of the size to each side, and at least `leastDegrees`. */
export function widen(bounds: Bounds, share: number, leastDegrees = 0): Bounds {
  const { south, north, west, east } = bounds;
  const down = Math.max((north - south) * share, leastDegrees);
  const across = Math.max((east - west) * share, leastDegrees);
  return { south: south - down, north: north + down, west: west - across, east: east + across };
}

/** A view that holds `points` with room for their pins, and a few streets around a lone one. */
export const viewOf = (points: Point[]): Bounds => widen(boundsOf(points), 0.2, 0.0015);

export const centreOf = ({ south, north, west, east }: Bounds): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

export const metresAcross = ({ south, north, west, east }: Bounds): number =>
  metresBetween({ lat: south, lng: west }, { lat: north, lng: east });

export const isFarFromPortugal = (point: Point): boolean =>
  Object.values(TERRITORY_BOUNDS).every(({ south, north, west, east }) => {
    const closest = {
      lat: Math.min(north, Math.max(south, point.lat)),
      lng: Math.min(east, Math.max(west, point.lng)),
    };
    return metresBetween(point, closest) > FAR_METRES;
  });

/** A view centred on `centre` that keeps `points` clear of the map's buttons. */
export function viewAround(centre: Point, points: Point[]): Bounds {
  const mirrored = points.map(({ lat, lng }) => ({
    lat: 2 * centre.lat - lat,
    lng: 2 * centre.lng - lng,
  }));
  return widen(viewOf([centre, ...points, ...mirrored]), 0.2);
}

/** With room below for the map's buttons, which would otherwise cover the Algarve. */
export const viewOfTerritory = (territory: TerritoryId): Bounds => ({
  ...widen(TERRITORY_BOUNDS[territory], 0.16),
  south: widen(TERRITORY_BOUNDS[territory], 0.27).south,
});

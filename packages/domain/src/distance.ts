export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;

/** The haversine formula. */
export function metresBetween(a: Point, b: Point): number {
  const alongMeridian = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const alongParallel = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const haversine =
    alongMeridian + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * alongParallel;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

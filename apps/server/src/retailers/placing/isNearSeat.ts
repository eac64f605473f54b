import { metresBetween, type Point } from '@sorte-perto/domain/distance';

/** About the reach of Odemira, the largest municipality. */
export const MAX_KM_FROM_SEAT = 40;

export const isNearSeat = (point: Point, seat: Point): boolean =>
  metresBetween(point, seat) <= MAX_KM_FROM_SEAT * 1000;

import type { Point } from '@sorte-perto/domain/distance';
import type { Bounds } from '@sorte-perto/domain/territory';

import { boundsOf, metresAcross, widen } from './bounds';

/** Pins closer than this overlap at any useful zoom. */
const ONE_SPOT_METRES = 25;
/** A closer view is at most this share of the present one. */
const WORTHWHILE_SHARE = 0.7;

/** The view in which a cluster of `points` comes apart; null when zooming in would not help. */
export function closerView(points: Point[], view: Bounds): Bounds | null {
  const spread = boundsOf(points);
  const closer = widen(spread, 0.25, 0.0004);
  const helps =
    metresAcross(spread) > ONE_SPOT_METRES &&
    metresAcross(closer) < metresAcross(view) * WORTHWHILE_SHARE;
  return helps ? closer : null;
}

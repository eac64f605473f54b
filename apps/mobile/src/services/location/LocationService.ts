import type { Point } from '@sorte-perto/domain/distance';

import type { NeedsPermission } from '../Permission';

export interface Fix extends Point {
  accuracyMetres: number | null;
  /** Milliseconds since the epoch. */
  takenAt: number;
}

export interface LocationService extends NeedsPermission {
  isSwitchedOn: () => Promise<boolean>;
  recentFix: (maxAgeMs: number) => Promise<Fix | null>;
  /** May never settle. */
  newFix: () => Promise<Fix>;
}

import type { Fix, LocationService } from './LocationService';

const FRESH_MS = 2 * 60_000;
const PATIENCE_MS = 10_000;
/** Android's and iOS's "approximate location" is kilometres wide; a real fix is well under this. */
const APPROXIMATE_METRES = 500;

export type LocationProblem = 'unavailable' | 'switchedOff';

export const isFresh = (fix: Fix): boolean => Math.abs(Date.now() - fix.takenAt) <= FRESH_MS;

export const isApproximate = (fix: Fix): boolean => (fix.accuracyMetres ?? 0) > APPROXIMATE_METRES;

async function findFix(location: LocationService): Promise<Fix | LocationProblem> {
  if (!(await location.isSwitchedOn())) return 'switchedOff';
  return (await location.recentFix(FRESH_MS)) ?? location.newFix();
}

/** A fix of the last two minutes, within ten seconds. */
export function locate(location: LocationService): Promise<Fix | LocationProblem> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve('unavailable');
    const timer = setTimeout(giveUp, PATIENCE_MS);
    void findFix(location)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

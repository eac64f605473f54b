import { checkKeys, type KeyReport } from '@sorte-perto/domain/checkKeys';
import { lisbonDay, type Day } from '@sorte-perto/domain/days';
import { useMemo } from 'react';

import { useDraws, useKeys } from './useStored';
import { useThisHour } from './useThisHour';

/** How every key stands, or only the one with `id`. Nothing is stored, so corrections show at once. */
export function useKeyReports(id?: string): { reports: KeyReport[]; today: Day } {
  const keys = useKeys();
  const draws = useDraws();
  const now = useThisHour();
  return useMemo(() => {
    const wanted = keys.filter((key) => id === undefined || key.id === id);
    return { reports: checkKeys(wanted, draws, now), today: lisbonDay(now) };
  }, [id, keys, draws, now]);
}

import { HOUR_MS } from '@sorte-perto/domain/days';
import { useEffect, useMemo, useState } from 'react';

import { useRuntime } from './useRuntime';

const CHECK_EVERY_MS = 60_000;

const startOfHour = (): number => Math.floor(Date.now() / HOUR_MS) * HOUR_MS;

/** The time, to the hour: draws close and fall due on the hour. */
export function useThisHour(): Date {
  const { deviceEvents } = useRuntime().services;
  const [hour, setHour] = useState(startOfHour);
  useEffect(() => {
    const check = (): void => setHour(startOfHour());
    const timer = setInterval(check, CHECK_EVERY_MS);
    const stopListening = deviceEvents.onForeground(check);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [deviceEvents]);
  return useMemo(() => new Date(hour), [hour]);
}

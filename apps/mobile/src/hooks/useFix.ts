import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Fix } from '@/services/location/LocationService';

import { useRuntime } from './useRuntime';

/** The player's position, renewed when the screen or the app comes into view. */
export function useFix(): Fix | null {
  const { location, services } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      void location.refresh();
      return services.deviceEvents.onForeground(
        () => void location.permission.refresh().then(location.refresh),
      );
    }, [location, services]),
  );
  return useStore(location.store, ({ fix }) => fix);
}

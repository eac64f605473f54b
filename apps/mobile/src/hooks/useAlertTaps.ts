import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** Opens the screen that a tapped notification is about. */
export function useAlertTaps(): void {
  const { notifier } = useRuntime().services;
  useEffect(() => notifier.onTap((path) => router.push(path)), [notifier]);
}

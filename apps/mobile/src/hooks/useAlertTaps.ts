import { router } from 'expo-router';
import { useEffect } from 'react';

import { paths } from '@/config/paths';

import { useRuntime } from './useRuntime';

/** Navigating to a tab from a screen above the tabs would stack a second set of them. */
function open(path: string): void {
  if (path === paths.results && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens the screen that a tapped notification is about. */
export function useAlertTaps(): void {
  const { notifier } = useRuntime().services;
  useEffect(() => notifier.onTap(open), [notifier]);
}

import { router } from 'expo-router';
import { useEffect } from 'react';

import { paths } from '@/config/paths';
import { goToTab } from '@/utils/navigation';

import { useRuntime } from './useRuntime';

const open = (path: string): void =>
  path === paths.results ? goToTab(path) : router.navigate(path);

/** Opens the screen that a tapped notification is about. */
export function useAlertTaps(): void {
  const { notifier } = useRuntime().services;
  useEffect(() => notifier.onTap(open), [notifier]);
}

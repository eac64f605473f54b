import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAlertTaps } from '@/hooks/useAlertTaps';
import { useStackOptions } from '@/hooks/useStackOptions';

/** A screen opened by a link gets the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function PlayerLayout(): ReactNode {
  useAlertTaps();
  return <Stack screenOptions={useStackOptions()} />;
}

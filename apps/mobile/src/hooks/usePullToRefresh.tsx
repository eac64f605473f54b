import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

import { useRuntime } from './useRuntime';

/** Spins only for a sync that the player pulled for. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { catchUp } = useRuntime();
  const { colors } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void catchUp().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.brand]}
      tintColor={colors.primary}
    />
  );
}

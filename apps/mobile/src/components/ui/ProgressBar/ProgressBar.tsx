import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.outlineVariant },
  done: { height: 10, borderRadius: radius.round, backgroundColor: colors.primary },
}));

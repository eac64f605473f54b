import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { Icon } from '../Icon';

import type { ListRowProps } from './ListRow.types';

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

/** Only a picture of the state: the whole row is the control. */
export function RowMark({ role = 'button', on }: Pick<ListRowProps, 'role' | 'on'>): ReactNode {
  const styles = useStyles();
  if (role === 'button') return <Icon name="chevron-right" />;
  if (role !== 'switch') {
    return (
      <Icon name={MARKS[role][on ? 'on' : 'off']} size={26} color={on ? 'primary' : 'outline'} />
    );
  }
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb}>{on && <Icon name="check" size={16} color="primary" />}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));

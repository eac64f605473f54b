import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import type { Action } from '../Button';
import { Tappable } from '../Tappable';

interface CardProps {
  /** A screen's main cards carry the hard shadow. */
  raised?: boolean;
  action?: Action;
  children: ReactNode;
}

export function Card({ raised, action, children }: CardProps): ReactNode {
  const styles = useStyles();
  const style = [styles.card, raised && styles.raised];
  if (!action) return <View style={style}>{children}</View>;
  return (
    <Tappable {...action} style={style}>
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  raised: { boxShadow: `4px 4px 0 ${colors.shadow}` },
}));

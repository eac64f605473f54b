import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { radius, space, themedStyles, useTheme, type ColorRole } from '@/theme';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

import type { ButtonLook, ButtonProps } from './Button.types';

const INK: Record<ButtonLook, ColorRole> = {
  filled: 'onPrimary',
  tonal: 'onPrimaryContainer',
  outlined: 'primary',
  plain: 'primary',
  onBrand: 'onBrand',
};

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, look = 'filled', ink = INK[look], icon, compact, floating, busy } = props;
  const styles = useStyles();
  const { colors, isTextLarge } = useTheme();
  return (
    <Tappable
      label={label}
      onPress={() => busy || onPress()}
      style={[styles.button, compact && styles.compact, styles[look], floating && styles.floating]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && !isTextLarge && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={compact ? 'small' : 'body'} color={ink} strong centred>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: 44, paddingHorizontal: 12, paddingVertical: space.xs, gap: 6 },
  floating: { borderRadius: radius.round, boxShadow: `0 2px 8px ${colors.shadow}` },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant },
  plain: {},
  onBrand: { backgroundColor: colors.brandVeil, borderRadius: radius.round },
}));

import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, radius, space, themedStyles, TYPE_SCALE, useTheme } from '@/theme';

export function TextBox({ label, style, ...rest }: TextInputProps & { label: string }): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.outline}
      style={[styles.box, rest.multiline && styles.lines, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: FONTS.regular,
    fontSize: TYPE_SCALE.body.size * textScale,
  },
  lines: { minHeight: 104 * textScale, paddingVertical: 12, textAlignVertical: 'top' },
}));

import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import {
  FONTS,
  themedStyles,
  TYPE_SCALE,
  useTheme,
  type ColorRole,
  type TextVariant,
} from '@/theme';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  strong?: boolean;
  centred?: boolean;
}

export function Text(props: ThemedTextProps): ReactNode {
  const { variant = 'body', color = 'onSurface', strong, centred, style, ...rest } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      // The theme already holds the system's text size.
      allowFontScaling={false}
      style={[
        styles[variant],
        { color: colors[color] },
        strong && styles.strong,
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ textScale }) => {
  const sized = (variant: TextVariant): TextStyle => {
    const { font, size, leading } = TYPE_SCALE[variant];
    // As on both systems, headings gain as many points as body text rather than doubling too.
    const fontSize = size + Math.min(size, TYPE_SCALE.body.size) * (textScale - 1);
    return {
      fontFamily: font,
      fontSize,
      lineHeight: Math.round(fontSize * leading),
      flexShrink: 1,
    };
  };
  return {
    display: sized('display'),
    title: sized('title'),
    heading: sized('heading'),
    lead: sized('lead'),
    body: sized('body'),
    small: sized('small'),
    caps: { ...sized('caps'), textTransform: 'uppercase', letterSpacing: 0.6 },
    strong: { fontFamily: FONTS.strong },
    centred: { textAlign: 'center' },
  };
});

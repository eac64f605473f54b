import type { GameId } from '@sorte-perto/domain/games';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles, useTheme } from '@/theme';

const STAR = 'M50 4 67 29l29 8-19 24 1 30-28-10-28 10 1-30L4 37l29-8z';

export type TokenShape = 'ball' | 'star' | 'lucky' | 'stub' | 'digit' | 'sign';

interface TokenProps {
  game: GameId;
  shape: TokenShape;
  text: string;
  /** A match is solid and ticked, and a miss is hollow, so colour is never the only sign. */
  isMatch?: boolean;
}

export function Token({ game, shape, text, isMatch }: TokenProps): ReactNode {
  const styles = useStyles();
  const { colors, gameColors } = useTheme();
  const isMiss = isMatch === false;
  const goldFills: Partial<Record<TokenShape, string>> = {
    star: colors.star,
    lucky: colors.star,
    stub: colors.stub,
  };
  const fill = isMiss ? colors.surface : (goldFills[shape] ?? gameColors[game]);
  const ink = goldFills[shape] ? 'onStar' : 'onBrand';

  return (
    <View
      style={[
        styles[shape],
        shape !== 'star' && [{ backgroundColor: fill }, isMiss && styles.hollow],
      ]}
    >
      {shape === 'star' && (
        <Svg viewBox="0 0 100 100" width="100%" height="100%" style={styles.starShape}>
          <Path
            d={STAR}
            fill={fill}
            stroke={isMiss ? colors.outline : fill}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <Text
        variant={shape === 'sign' ? 'small' : shape === 'stub' ? 'heading' : 'body'}
        color={isMiss ? 'onSurfaceVariant' : ink}
        strong
        style={shape === 'stub' && styles.code}
      >
        {text}
      </Text>
      {isMatch && (
        <View style={styles.tick}>
          <Icon name="check-bold" size={12} color="successContainer" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => {
  const box = (width: number, height: number, borderRadius: number): ViewStyle => ({
    // The padding around the text stays as it is when the text grows.
    minWidth: width + 20 * (textScale - 1),
    minHeight: height + 20 * (textScale - 1),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius,
  });
  return {
    ball: box(35, 35, radius.round),
    lucky: box(35, 35, radius.round),
    star: box(43, 43, 0),
    digit: box(31, 42, radius.control),
    sign: { ...box(17, 32, space.xs), flexGrow: textScale > 1 ? 0 : 1 },
    stub: {
      ...box(0, 44, radius.control),
      paddingHorizontal: 12,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.stubEdge,
    },
    code: { letterSpacing: 2 / textScale },
    starShape: { position: 'absolute' },
    hollow: { borderWidth: 1, borderColor: colors.outline },
    tick: {
      position: 'absolute',
      top: -8,
      right: -4,
      padding: 1,
      borderWidth: 2,
      borderRadius: radius.round,
      borderColor: colors.surface,
      backgroundColor: colors.onSuccessContainer,
    },
  };
});

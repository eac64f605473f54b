import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MARK } from '@/components/cultural/Logo';
import { Text } from '@/components/ui/Text';
import { radius, themedStyles, TOUCH_TARGET, useTheme } from '@/theme';

/** A marker's fixed size, and the point of it that stands on its coordinates. */
export const markerBox = (count: number): { size: number; anchor: { x: number; y: number } } => ({
  size: count < 100 ? TOUCH_TARGET : 52,
  anchor: { x: 0.5, y: count === 1 ? 1 : 0.5 },
});

/** A pin for one retailer, or a bubble with the count of several. */
export function MarkerArt({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  const { brand, onBrand } = useTheme().colors;
  const { size } = markerBox(count);
  if (count === 1) {
    return (
      <Svg width={size} height={size} viewBox={MARK.viewBox}>
        <Path d={MARK.pin} fill={brand} stroke={onBrand} strokeWidth={4} />
        <Circle {...MARK.ball} r={13} fill={onBrand} />
      </Svg>
    );
  }
  return (
    <View style={[styles.bubble, { width: size, height: size }]}>
      <Text color="onBrand" strong style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.gold,
    backgroundColor: colors.brand,
  },
  count: { fontSize: 15, lineHeight: 20 },
}));

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

export const PAVING_DEPTH = 10;
/** Enough waves for the widest tablet. */
const WAVES = `M0 0V5${'q10 9 20 0t20 0'.repeat(36)}V0z`;

/** Hangs from its parent's lower edge, cut like the waves of Portuguese paving. */
export const PavingEdge = memo(function PavingEdge(): ReactNode {
  return (
    <View style={styles.edge} aria-hidden>
      <Svg width="100%" height={PAVING_DEPTH}>
        <Path d={WAVES} fill={useTheme().colors.brand} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 1 - PAVING_DEPTH,
    pointerEvents: 'none',
  },
});

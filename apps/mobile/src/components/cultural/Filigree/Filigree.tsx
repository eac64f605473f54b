import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

const THREAD = 'M0 8h52q10-9 20 0q-10 9-20 0M160 8h-52q-10-9-20 0q10 9 20 0M80 1l7 7-7 7-7-7z';

/** A divider of gold thread. */
export function Filigree(): ReactNode {
  return (
    <Svg width={160} height={16} style={styles.divider} aria-hidden>
      <Path d={THREAD} fill="none" stroke={useTheme().colors.gold} strokeWidth={1.5} />
    </Svg>
  );
}

const styles = StyleSheet.create({ divider: { alignSelf: 'center' } });

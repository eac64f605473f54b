import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { MARK } from './mark';

/** A map pin holding a lottery ball. */
export function Logo({ size }: { size: number }): ReactNode {
  const { brand, onBrand, gold } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox={MARK.viewBox} aria-hidden>
      <Path d={MARK.pin} fill={brand} stroke={gold} strokeWidth={1.5} />
      <Circle {...MARK.ball} fill={onBrand} stroke={gold} strokeWidth={4} />
      <Path
        {...MARK.seven}
        fill="none"
        stroke={brand}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

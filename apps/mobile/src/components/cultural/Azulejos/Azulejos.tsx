import { memo, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const TILE = 44;
const FOUR_PETALS =
  'M22 22q-6-8 0-16q6 8 0 16q8-6 16 0q-8 6-16 0q6 8 0 16q-6-8 0-16q-8 6-16 0q8-6 16 0z';
const CORNERS = [0, TILE].flatMap((cx) => [0, TILE].map((cy) => ({ cx, cy })));

/** Fills its parent with a faint wall of tiles. */
export const Azulejos = memo(function Azulejos(): ReactNode {
  const id = useId();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
          <G fill="none" stroke={useTheme().colors.gold} strokeOpacity={0.3}>
            <Path d={FOUR_PETALS} />
            {CORNERS.map((corner, index) => (
              <Circle key={index} r={6} {...corner} />
            ))}
          </G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
});

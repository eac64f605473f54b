import type { Retailer } from '@sorte-perto/domain/retailer';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { boundsOf, widen } from '@/services/map/bounds';
import { radius, themedStyles } from '@/theme';

/** Degrees around the pin. A close view would make a placed position look exact. */
const MARGIN = { exact: 0.001, postcode: 0.004, area: 0.02 };

/** The small map. It takes no touches, so the page scrolls over it. */
export function RetailerSpot({ retailer }: { retailer: Retailer }): ReactNode {
  const { id, name, lat, lng, precision } = retailer;
  const styles = useStyles();
  const { MapSurface } = useRuntime().services;
  const focus = useMemo(
    () => widen(boundsOf([{ lat, lng }]), 0, MARGIN[precision]),
    [lat, lng, precision],
  );
  if (!MapSurface) return null;
  return (
    <View style={styles.frame} aria-hidden>
      <MapSurface focus={focus} markers={[{ key: id, lat, lng, rows: [0] }]} labelOf={() => name} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    height: 140,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.mapGround,
  },
}));

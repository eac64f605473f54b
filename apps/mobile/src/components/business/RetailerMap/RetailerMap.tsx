import type { Point } from '@sorte-perto/domain/distance';
import type { Bounds } from '@sorte-perto/domain/territory';
import { router, useIsFocused } from 'expo-router';
import { memo, startTransition, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyPage } from '@/components/feedback/EmptyPage';
import { Dialog } from '@/components/layout/Dialog';
import { paths } from '@/config/paths';
import { useRuntime } from '@/hooks/useRuntime';
import { useSize } from '@/hooks/useSize';
import { useWording } from '@/hooks/useWording';
import { retailerCount } from '@/i18n/retailerText';
import type { Catalog } from '@/services/catalog/Catalog';
import type { Row } from '@/services/catalog/retailerColumns';
import { pointsAt } from '@/services/map/bounds';
import { closerView } from '@/services/map/closerView';
import type { MapMarker } from '@/services/map/MapSurface';
import { markersInView } from '@/services/map/markersInView';
import { themedStyles } from '@/theme';

import { RetailerList } from '../RetailerList';

interface RetailerMapProps {
  catalog: Catalog;
  rows: Row[];
  focus: Bounds;
  fix: Point | null;
  bottomInset?: number;
  onFocus: (focus: Bounds) => void;
  onViewChange?: (view: Bounds) => void;
}

/** Changing the markers of a hidden native map can crash it, so a hidden one keeps what it had. */
function useWhileFocused<Value>(value: Value): Value {
  const [kept, setKept] = useState(value);
  const isFocused = useIsFocused();
  if (isFocused && kept !== value) setKept(value);
  return isFocused ? value : kept;
}

export function RetailerMap({ catalog, rows, ...rest }: RetailerMapProps): ReactNode {
  return <MarkedMap catalog={useWhileFocused(catalog)} rows={useWhileFocused(rows)} {...rest} />;
}

const MarkedMap = memo(function MarkedMap(props: RetailerMapProps): ReactNode {
  const { catalog, rows, focus, fix, bottomInset, onFocus, onViewChange } = props;
  const { columns } = catalog;
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const { MapSurface } = useRuntime().services;
  const [{ width }, onLayout] = useSize();
  const [view, setView] = useState(focus);
  const [sharingOneSpot, setSharingOneSpot] = useState<{ catalog: Catalog; rows: Row[] }>();
  const markers = useMemo(
    () => (width > 0 ? markersInView(columns, rows, view, width) : []),
    [columns, rows, view, width],
  );

  if (!MapSurface) {
    return (
      <EmptyPage icon="map-outline" title={t('map.unavailable')} help={t('map.unavailableHelp')} />
    );
  }

  const labelOf = (marker: MapMarker): string =>
    marker.rows.length > 1
      ? retailerCount(wording, marker.rows.length)
      : catalog.at(marker.rows[0]!).name;
  const openCluster = (cluster: MapMarker): void => {
    const closer = closerView(pointsAt(columns, cluster.rows), view);
    if (closer) onFocus(closer);
    else setSharingOneSpot({ catalog, rows: cluster.rows });
  };
  const closeList = (): void => setSharingOneSpot(undefined);

  return (
    <View style={styles.ground} onLayout={onLayout}>
      <MapSurface
        {...{ focus, markers, labelOf, bottomInset }}
        playerPosition={fix}
        handlers={{
          onClusterPress: openCluster,
          onCalloutPress: (pin) => router.navigate(paths.retailer(catalog.at(pin.rows[0]!).id)),
          onViewChange(next) {
            startTransition(() => setView(next));
            onViewChange?.(next);
          },
        }}
      />
      {sharingOneSpot && (
        <Dialog
          tall
          title={t('map.samePlace', { count: sharingOneSpot.rows.length })}
          onClose={closeList}
        >
          <RetailerList {...sharingOneSpot} origin={fix} onOpen={closeList} />
        </Dialog>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.mapGround },
}));

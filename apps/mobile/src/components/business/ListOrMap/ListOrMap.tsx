import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useFix } from '@/hooks/useFix';
import { useWording } from '@/hooks/useWording';
import { retailerCount } from '@/i18n/retailerText';
import type { Catalog } from '@/services/catalog/Catalog';
import type { Row } from '@/services/catalog/retailerColumns';
import { pointsAt, viewOf } from '@/services/map/bounds';
import { space, themedStyles } from '@/theme';

import { RetailerList } from '../RetailerList';
import { RetailerMap } from '../RetailerMap';

/** Some retailers by name, with a switch that shows them on the map instead. */
export function ListOrMap({ catalog, rows }: { catalog: Catalog; rows: Row[] }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const fix = useFix();
  const [isOnMap, setOnMap] = useState(false);
  const [focus, setFocus] = useState(() => viewOf(pointsAt(catalog.columns, rows)));
  return (
    <>
      <View style={styles.bar}>
        <ListRow
          role="switch"
          icon="map"
          title={wording.t('areas.showOnMap')}
          detail={retailerCount(wording, rows.length)}
          on={isOnMap}
          onPress={() => setOnMap(!isOnMap)}
        />
      </View>
      {isOnMap ? (
        <RetailerMap {...{ catalog, rows, focus, fix }} onFocus={setFocus} />
      ) : (
        <RetailerList catalog={catalog} rows={rows} origin={fix} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    paddingTop: space.sm,
    paddingHorizontal: space.page,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));

import type { Point } from '@sorte-perto/domain/distance';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { paths } from '@/config/paths';
import { useWording } from '@/hooks/useWording';
import { distanceTo } from '@/i18n/retailerText';
import type { Catalog } from '@/services/catalog/Catalog';
import type { Row } from '@/services/catalog/retailerColumns';

interface RetailerRowProps {
  catalog: Catalog;
  row: Row;
  /** Where distance is measured from. */
  origin: Point | null;
  onOpen?: () => void;
}

export const RetailerRow = memo(function RetailerRow(props: RetailerRowProps): ReactNode {
  const { catalog, row, origin, onOpen } = props;
  const wording = useWording();
  const retailer = catalog.at(row);
  const open = (): void => {
    onOpen?.();
    router.navigate(paths.retailer(retailer.id));
  };
  return (
    <ListRow
      isPlace
      icon="storefront"
      title={retailer.name}
      detail={[retailer.address, retailer.locality].filter(Boolean).join(' · ')}
      value={origin && distanceTo(wording, retailer, origin)}
      onPress={open}
    />
  );
});

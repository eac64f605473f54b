import type { District } from '@sorte-perto/domain/retailer';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useWording } from '@/hooks/useWording';
import { retailerCount } from '@/i18n/retailerText';

/** A district or a municipality. */
export function AreaRow({ area, path }: { area: District; path: string }): ReactNode {
  const count = retailerCount(useWording(), area.retailerCount);
  return <ListRow title={area.name} value={count} onPress={() => router.navigate(path)} />;
}

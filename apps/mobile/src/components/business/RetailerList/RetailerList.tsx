import type { ComponentProps, ReactNode } from 'react';

import { LongList } from '@/components/layout/LongList';
import type { Row } from '@/services/catalog/retailerColumns';

import { RetailerRow } from '../RetailerRow';

type RetailerListProps = Omit<ComponentProps<typeof RetailerRow>, 'row'> & { rows: Row[] };

export function RetailerList({ rows, ...shared }: RetailerListProps): ReactNode {
  return (
    <LongList
      of="rows"
      data={rows}
      keyExtractor={String}
      renderItem={({ item }) => <RetailerRow row={item} {...shared} />}
    />
  );
}

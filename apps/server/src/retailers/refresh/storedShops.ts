import { getTableColumns } from 'drizzle-orm';

import type { Queryable } from '../../database/connect';
import type { StoredShops } from '../shop';
import { retailers } from '../tables';

const { updatedAt: _updatedAt, ...SHOP_COLUMNS } = getTableColumns(retailers);

export async function readStoredShops(db: Queryable): Promise<StoredShops> {
  const shops = await db.select(SHOP_COLUMNS).from(retailers);
  return new Map(shops.map((shop) => [shop.id, shop]));
}

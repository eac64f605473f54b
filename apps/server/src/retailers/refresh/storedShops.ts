import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Queryable, Transaction } from '../../database/connect';
import type { Shop, StoredShops } from '../shop';
import { retailers } from '../tables';

/** Keeps each statement's one parameter under 2 MB. */
const SHOPS_PER_STATEMENT = 5000;

const COLUMNS = getTableColumns(retailers);
const { updatedAt: _updatedAt, ...SHOP_COLUMNS } = COLUMNS;

const RECORD_TYPE = sql.join(
  Object.entries(SHOP_COLUMNS).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  ),
  sql`, `,
);
const FIELDS = sql.join(Object.keys(COLUMNS).map(sql.identifier), sql`, `);
const NEW_VALUES = Object.fromEntries(
  Object.keys(COLUMNS).map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
);

export async function readStoredShops(db: Queryable): Promise<StoredShops> {
  const shops = await db.select(SHOP_COLUMNS).from(retailers);
  return new Map(shops.map((shop) => [shop.id, shop]));
}

/** Rows travel as one JSON parameter: building a parameter for each value is several times slower. */
export async function writeShops(tx: Transaction, shops: Shop[], updatedAt: Date): Promise<void> {
  for (let start = 0; start < shops.length; start += SHOPS_PER_STATEMENT) {
    const batch = JSON.stringify(shops.slice(start, start + SHOPS_PER_STATEMENT));
    await tx
      .insert(retailers)
      .select(
        sql`select ${FIELDS} from json_to_recordset(${batch}) as shop(${RECORD_TYPE}),
          (select ${updatedAt.toISOString()}::timestamptz as "updatedAt") as stamp`,
      )
      .onConflictDoUpdate({ target: retailers.id, set: NEW_VALUES });
  }
}

import { getTableName, max, sql } from 'drizzle-orm';

import type { draws } from '../draws/tables';
import type { retailers } from '../retailers/tables';

import type { Database, Transaction } from './connect';

export type SyncedTable = typeof draws | typeof retailers;

/**
 * The only way to write a table that phones sync. Writers take turns and each gets a stamp later
 * than every stored one, so `updatedAt` rises in commit order and a cursor never skips a row.
 */
export function stampedWrite<Result>(
  db: Database,
  table: SyncedTable,
  write: (tx: Transaction, updatedAt: Date) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${getTableName(table)}))`);
    const [stored] = await tx.select({ latest: max(table.updatedAt) }).from(table);
    return write(tx, new Date(Math.max(Date.now(), (stored?.latest?.getTime() ?? 0) + 1)));
  });
}

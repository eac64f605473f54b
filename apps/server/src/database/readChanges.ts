import { and, gt, sql, type SQL } from 'drizzle-orm';

import type { Database, Transaction } from './connect';
import { readDatasetId } from './dataset';
import type { SyncedTable } from './stampedWrite';

/** A place in sync order. The id is part of it because one write stamps many rows alike. */
export interface Position {
  updatedAt: Date;
  id: string;
}

export interface ChangeQuery {
  since?: Date;
  limit?: number;
  after?: Position;
}

export interface Changes<Body> {
  body: Body;
  datasetId: string;
  /** Rows after `since`, over all pages. */
  total: number;
  /** Missing on the last page. */
  continuesAfter?: Position;
}

/** Every query of `read` sees the database as it was at one moment. */
export const inSnapshot = <Result>(
  db: Database,
  read: (tx: Transaction) => Promise<Result>,
): Promise<Result> =>
  db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });

/** One page of rows. A row that is edited between pages moves to the end, so none is skipped. */
export async function readChanges<Table extends SyncedTable>(
  tx: Transaction,
  table: Table,
  { since, limit, after }: ChangeQuery,
  served?: SQL,
): Promise<Changes<Table['$inferSelect'][]>> {
  const changed = and(served, since && gt(table.updatedAt, since));
  const unsent =
    after && sql`(${table.updatedAt}, ${table.id}) > (${after.updatedAt}, ${after.id})`;
  const inOrder = tx
    .select()
    .from<SyncedTable>(table)
    .where(and(changed, unsent))
    .orderBy(table.updatedAt, table.id);
  // One row more than the page shows whether another page follows.
  const rows = await (limit ? inOrder.limit(limit + 1) : inOrder);
  const page = rows.slice(0, limit);

  return {
    body: page,
    datasetId: await readDatasetId(tx),
    total: await tx.$count(table, changed),
    continuesAfter: rows.length > page.length ? page.at(-1) : undefined,
  };
}

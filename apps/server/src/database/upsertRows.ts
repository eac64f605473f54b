import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Transaction } from './connect';
import type { SyncedTable } from './stampedWrite';

/** Keeps each statement's one parameter to a few megabytes. */
const ROWS_PER_STATEMENT = 5000;

/** Rows travel as one JSON parameter: building a parameter for each value is several times slower. */
export async function upsertRows<Table extends SyncedTable>(
  tx: Transaction,
  table: Table,
  rows: Omit<Table['$inferSelect'], 'updatedAt'>[],
  updatedAt: Date,
): Promise<void> {
  const columns = Object.entries(getTableColumns<SyncedTable>(table));
  const recordType = sql.raw(
    columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join(),
  );
  const incomingValues = Object.fromEntries(
    columns.map(([field]) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
  const stamp = { updatedAt: updatedAt.toISOString() };

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row) => ({ ...row, ...stamp }));
    await tx
      .insert<SyncedTable>(table)
      .select(
        sql`select * from json_to_recordset(${JSON.stringify(batch)}) as incoming(${recordType})`,
      )
      .onConflictDoUpdate({ target: table.id, set: incomingValues });
  }
}

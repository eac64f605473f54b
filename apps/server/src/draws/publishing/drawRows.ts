import { and, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Transaction } from '../../database/connect';
import { formatDrawNumber, ordinalOf, yearOf } from '../drawNumber';
import { draws, type DrawRow } from '../tables';
import type { ValidDraw } from '../validation/validateDraw';

const COLUMNS = Object.entries(getTableColumns(draws));
const JSON_FIELDS = sql.raw(
  COLUMNS.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join(),
);
const INCOMING_VALUES = Object.fromEntries(
  COLUMNS.map(([field]) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
);

/** The stored rows of `incoming` and of the draws next to them, which share their jackpots. */
export function loadNeighbourhood(tx: Transaction, incoming: ValidDraw[]): Promise<DrawRow[]> {
  const numbers = new Set<string>();
  const wholeYears = new Set<string>();
  for (const { game, drawNumber } of incoming) {
    const ordinal = ordinalOf(drawNumber);
    const year = yearOf(drawNumber);
    for (const step of [-1, 0, 1]) numbers.add(formatDrawNumber(game, ordinal + step, year));
    numbers.add(formatDrawNumber(game, 1, year + 1));
    if (ordinal === 1) wholeYears.add(String(year - 1));
  }
  const games = new Set(incoming.map(({ game }) => game));
  const isNear = or(
    sql`${draws.drawNumber} = any(${sql.param([...numbers])})`,
    inArray(sql`right(${draws.drawNumber}, 4)`, [...wholeYears]),
  );
  return tx
    .select()
    .from(draws)
    .where(and(inArray(draws.game, [...games]), isNear));
}

/** The rows travel as one JSON parameter: quicker than one for each value, and with no limit. */
export async function saveRows(tx: Transaction, rows: DrawRow[]): Promise<void> {
  await tx
    .insert(draws)
    .select(sql`select * from json_to_recordset(${JSON.stringify(rows)}) as draw(${JSON_FIELDS})`)
    .onConflictDoUpdate({ target: draws.id, set: INCOMING_VALUES });
}

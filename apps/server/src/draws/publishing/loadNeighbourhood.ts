import { ordinalOf, yearOf } from '@sorte-perto/domain/draw';
import { and, inArray, or, sql } from 'drizzle-orm';

import type { Transaction } from '../../database/connect';
import { formatDrawNumber } from '../drawNumber';
import { draws, type DrawRow } from '../tables';
import type { ValidDraw } from '../validation/validateDraw';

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

import { ordinalOf, yearOf } from '@sorte-perto/domain/draw';
import { GAME_IDS } from '@sorte-perto/domain/games';
import { sql } from 'drizzle-orm';

import type { Transaction } from '../../database/connect';
import { draws } from '../tables';
import type { ValidDraw } from '../validation/validateDraw';

/** Each id of this form is reserved for the draw that it names, stored or still to come. */
const DERIVED_ID = new RegExp(`^(${GAME_IDS.join('|')})-\\d{4}-\\d{3}$`);

const derivedId = ({ game, drawNumber }: ValidDraw): string =>
  `${game}-${yearOf(drawNumber)}-${String(ordinalOf(drawNumber)).padStart(3, '0')}`;

/** Returns what gives each of `newDraws` its id: the one that it brought, if that is free. */
export async function prepareIds(
  tx: Transaction,
  newDraws: ValidDraw[],
): Promise<(draw: ValidDraw) => string> {
  const brought = newDraws.flatMap(({ id }) => id ?? []);
  const isBrought = sql`${draws.id} = any(${sql.param(brought)})`;
  const inUse = brought.length
    ? await tx.select({ id: draws.id }).from(draws).where(isBrought)
    : [];
  const taken = new Set(inUse.map(({ id }) => id));

  return (draw) => {
    if (!draw.id || taken.has(draw.id) || DERIVED_ID.test(draw.id)) return derivedId(draw);
    taken.add(draw.id);
    return draw.id;
  };
}

import { lisbonDay } from '@sorte-perto/domain/days';
import type { GameId } from '@sorte-perto/domain/games';
import type { Database } from '@sorte-perto/server/database/connect';
import { ordinalOf } from '@sorte-perto/server/draws/drawNumber';
import { draws } from '@sorte-perto/server/draws/tables';
import { and, eq, like } from 'drizzle-orm';

import { madeUpDraw, type MadeUpDraw } from './madeUpDraws';

/** Beyond any year's draws, or the stand-in site would reach the number and "correct" the draw. */
const FIRST_TEST_ORDINAL = 201;

/** A draw dated today that becomes its game's newest once it is given to `importDraws`. */
export async function makeTestDraw(db: Database, game: GameId, now: Date): Promise<MadeUpDraw> {
  const today = lisbonDay(now);
  const thisYear = await db
    .select({ drawNumber: draws.drawNumber })
    .from(draws)
    .where(and(eq(draws.game, game), like(draws.drawNumber, `%/${today.slice(0, 4)}`)));
  const following = thisYear.map(({ drawNumber }) => ordinalOf(drawNumber) + 1);
  const ordinal = Math.max(FIRST_TEST_ORDINAL, ...following);
  return { ...madeUpDraw(game, today, ordinal), publishedAt: now.toISOString() };
}

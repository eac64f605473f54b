import { lisbonDay } from '@sorte-perto/domain/days';
import { ordinalOf } from '@sorte-perto/domain/draw';
import type { GameId } from '@sorte-perto/domain/games';
import type { Database } from '@sorte-perto/server/database/connect';
import { listStored } from '@sorte-perto/server/draws/standing';

import { madeUpDraw, type MadeUpDraw } from './madeUpDraws';

/** Beyond any year's draws, or the stand-in site would reach the number and "correct" the draw. */
const FIRST_TEST_ORDINAL = 201;

/** A draw dated today that becomes its game's newest once it is given to `importDraws`. */
export async function makeTestDraw(db: Database, game: GameId, now: Date): Promise<MadeUpDraw> {
  const today = lisbonDay(now);
  const following = (await listStored(db, game))
    .filter(({ drawNumber }) => drawNumber.endsWith(today.slice(0, 4)))
    .map(({ drawNumber }) => ordinalOf(drawNumber) + 1);
  const ordinal = Math.max(FIRST_TEST_ORDINAL, ...following);
  return { ...madeUpDraw(game, today, ordinal), publishedAt: now.toISOString() };
}

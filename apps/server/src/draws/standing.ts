import type { Day } from '@sorte-perto/domain/days';
import { newestFirst } from '@sorte-perto/domain/draw';
import { GAME_IDS, GAMES, type GameId } from '@sorte-perto/domain/games';
import { eq, ne, sql } from 'drizzle-orm';

import type { Database } from '../database/connect';

import { highestNumberFirst } from './drawNumber';
import { draws, feedDraws } from './tables';

export const LIVE_GAMES = GAME_IDS.filter((game) => GAMES[game].calendar.kind !== 'suspended');

export const drawJobName = (game: GameId): string => `draws:${game}`;

export interface StoredDraw {
  drawNumber: string;
  drawDate: Day;
  publishedAt: Date;
  hasPrizes: boolean;
}

type FeedDraw = typeof feedDraws.$inferSelect;

/** How far a game's stored results have got. */
export interface Standing {
  game: GameId;
  newest?: StoredDraw;
  withoutPrizes: StoredDraw[];
  /** A draw that the feed names and that is newer than any stored. */
  awaited?: FeedDraw;
}

/** Newest first. */
export async function listStored(db: Database, game: GameId): Promise<StoredDraw[]> {
  const { drawNumber, drawDate, publishedAt, prizes } = draws;
  const stored = await db
    .select({ drawNumber, drawDate, publishedAt, hasPrizes: sql<boolean>`${prizes} <> '[]'` })
    .from(draws)
    .where(eq(draws.game, game));
  return stored.sort(newestFirst);
}

export async function rememberFeed(
  db: Database,
  items: Omit<FeedDraw, 'firstSeenAt'>[],
  now: Date,
): Promise<void> {
  if (items.length === 0) return;
  const named = sql`excluded.draw_number`;
  await db
    .insert(feedDraws)
    .values(items.map(({ game, drawNumber }) => ({ game, drawNumber, firstSeenAt: now })))
    .onConflictDoUpdate({
      target: feedDraws.game,
      set: { drawNumber: named, firstSeenAt: now },
      setWhere: ne(feedDraws.drawNumber, named),
    });
}

export async function readStanding(db: Database, game: GameId): Promise<Standing> {
  const stored = await listStored(db, game);
  const [newest] = stored;
  const [named] = await db.select().from(feedDraws).where(eq(feedDraws.game, game));
  const isAhead = named && (!newest || highestNumberFirst(named.drawNumber, newest.drawNumber) < 0);
  const isStored = stored.some(({ drawNumber }) => drawNumber === named?.drawNumber);
  return {
    game,
    newest,
    withoutPrizes: stored.filter(({ hasPrizes }) => !hasPrizes),
    awaited: isAhead && !isStored ? named : undefined,
  };
}

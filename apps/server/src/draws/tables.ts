import type { PrizeTier } from '@sorte-perto/domain/draw';
import type { GameId } from '@sorte-perto/domain/games';
import { date, index, jsonb, numeric, pgTable, text, timestamp, unique } from 'drizzle-orm/pg-core';

import { INSTANT } from '../database/columns';

const EUROS = { precision: 14, scale: 2, mode: 'number' } as const;

export const draws = pgTable(
  'draws',
  {
    id: text().primaryKey(),
    game: text().$type<GameId>().notNull(),
    drawDate: date({ mode: 'string' }).notNull(),
    drawNumber: text().notNull(),
    numbers: text().array().notNull(),
    extras: text().array().notNull(),
    jackpot: numeric(EUROS),
    nextJackpot: numeric(EUROS),
    prizes: jsonb().$type<PrizeTier[]>().notNull(),
    matches: text().array().notNull(),
    publishedAt: timestamp(INSTANT).notNull(),
    correctedAt: timestamp(INSTANT),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique('draws_game_number').on(table.game, table.drawNumber),
    index('draws_sync_order').on(table.updatedAt, table.id),
  ],
);

export type DrawRow = typeof draws.$inferSelect;

/** The newest draw of each game according to the operator's feed. */
export const feedDraws = pgTable('feed_draws', {
  game: text().$type<GameId>().primaryKey(),
  drawNumber: text().notNull(),
  firstSeenAt: timestamp(INSTANT).notNull(),
});

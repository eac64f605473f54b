import type { GameId } from '@sorte-perto/domain/games';
import { date, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { draws } from '../draws/tables';

/** One row a draw, shared by all subscribers. Ids rise in commit order, under the draws lock. */
export const pushMessages = pgTable('push_messages', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  drawId: text()
    .notNull()
    .unique('push_messages_one_a_draw')
    .references(() => draws.id, { onDelete: 'cascade' }),
});

/** Each game that is on, with the id of the newest message at the time it was switched on. */
export type TagStarts = Partial<Record<GameId, number>>;

export const pushSubscriptions = pgTable('push_subscriptions', {
  key: text().primaryKey(),
  tags: jsonb().$type<TagStarts>().notNull(),
  acknowledgedUpTo: integer().notNull().default(0),
  // Only the day: it says little about the player, and is written once a day at most.
  lastSeenOn: date({ mode: 'string' }).notNull(),
});

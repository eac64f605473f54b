import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { draws } from '../draws/tables';

export const pushMessages = pgTable('push_messages', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  drawId: text()
    .notNull()
    .unique('push_messages_one_a_draw')
    .references(() => draws.id, { onDelete: 'cascade' }),
});

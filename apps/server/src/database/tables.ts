import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';

export const dataset = pgTable('dataset', {
  onlyRow: boolean().primaryKey().default(true),
  id: uuid().notNull().defaultRandom(),
});

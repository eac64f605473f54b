import { pgTable, text } from 'drizzle-orm/pg-core';

export const districts = pgTable('districts', {
  code: text().primaryKey(),
  name: text().notNull(),
});

export const municipalities = pgTable('municipalities', {
  code: text().primaryKey(),
  districtCode: text()
    .notNull()
    .references(() => districts.code),
  name: text().notNull(),
});

import { PRECISIONS } from '@sorte-perto/domain/retailer';
import { boolean, doublePrecision, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { INSTANT } from '../database/columns';
import { districts, municipalities } from '../geography/tables';

export const retailers = pgTable(
  'retailers',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    address: text().notNull(),
    postcode: text().notNull(),
    locality: text().notNull(),
    municipalityCode: text()
      .notNull()
      .references(() => municipalities.code),
    districtCode: text()
      .notNull()
      .references(() => districts.code),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    precision: text({ enum: PRECISIONS }).notNull(),
    phone: text(),
    games: text().array().notNull(),
    active: boolean().notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('retailers_sync_order').on(table.updatedAt, table.id)],
);

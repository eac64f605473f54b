import { boolean, index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { INSTANT } from '../database/columns';

export const jobRuns = pgTable(
  'job_runs',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    job: text().notNull(),
    startedAt: timestamp(INSTANT).notNull(),
    finishedAt: timestamp(INSTANT).notNull(),
    ok: boolean().notNull(),
    summary: text().notNull(),
  },
  (table) => [index('job_runs_latest').on(table.job, table.id)],
);

export const workerHeartbeat = pgTable('worker_heartbeat', {
  onlyRow: boolean().primaryKey().default(true),
  beatAt: timestamp(INSTANT).notNull(),
});

import type { Day } from '@sorte-perto/domain/days';
import type { Draw } from '@sorte-perto/domain/draw';
import { gte } from 'drizzle-orm';

import type { Database } from '../database/connect';
import { inSnapshot, readChanges, type ChangeQuery, type Changes } from '../database/readChanges';

import { draws } from './tables';

export const servedDraw = (row: typeof draws.$inferSelect): Draw => ({
  ...row,
  publishedAt: row.publishedAt.toISOString(),
  correctedAt: row.correctedAt?.toISOString() ?? null,
  updatedAt: row.updatedAt.toISOString(),
});

export async function changedDraws(
  db: Database,
  query: ChangeQuery,
  oldestDay: Day,
): Promise<Changes<Draw[]>> {
  const recent = gte(draws.drawDate, oldestDay);
  const changes = await inSnapshot(db, (tx) => readChanges(tx, draws, query, recent));
  return { ...changes, body: changes.body.map(servedDraw) };
}

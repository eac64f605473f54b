import { randomBytes } from 'node:crypto';

import { lisbonDay } from '@sorte-perto/domain/days';
import type { GameId } from '@sorte-perto/domain/games';
import { and, eq, lt, max, sql, type SQL } from 'drizzle-orm';

import type { Database, Queryable } from '../database/connect';

import { subscriptionKey } from './subscriptionKey';
import { pushMessages, pushSubscriptions, type TagStarts } from './tables';

const ID_BYTES = 32;

const seenToday = (): { lastSeenOn: string } => ({ lastSeenOn: lisbonDay(new Date()) });

const hasKey = (key: string): SQL => eq(pushSubscriptions.key, key);

/** One array parameter, since a list of them ends at 65,535. */
export const hasAnyKey = (keys: readonly string[]): SQL =>
  sql`${pushSubscriptions.key} = any(${sql.param(keys)})`;

async function startTags(db: Queryable, games: GameId[], kept: TagStarts = {}): Promise<TagStarts> {
  const [newest] = await db.select({ id: max(pushMessages.id) }).from(pushMessages);
  return Object.fromEntries(games.map((game) => [game, kept[game] ?? newest?.id ?? 0]));
}

/** Returns the secret id, which only the phone keeps. */
export async function createSubscription(db: Database, games: GameId[]): Promise<string> {
  const id = randomBytes(ID_BYTES).toString('base64url');
  const tags = await startTags(db, games);
  await db.insert(pushSubscriptions).values({ key: subscriptionKey(id), tags, ...seenToday() });
  return id;
}

/** Returns whether the subscription exists. */
export function retagSubscription(db: Database, key: string, games: GameId[]): Promise<boolean> {
  return db.transaction(async (tx) => {
    const [stored] = await tx.select().from(pushSubscriptions).where(hasKey(key)).for('update');
    if (!stored) return false;
    await tx
      .update(pushSubscriptions)
      .set({ tags: await startTags(tx, games, stored.tags), ...seenToday() })
      .where(hasKey(key));
    return true;
  });
}

/** Returns whether the subscription exists. Messages yet to come cannot be acknowledged. */
export async function acknowledge(db: Database, key: string, upTo: number): Promise<boolean> {
  const { id } = pushMessages;
  const newestMeant = sql`(select max(${id}) from ${pushMessages} where ${id} <= ${upTo}::bigint)`;
  const acknowledgedUpTo = sql`greatest(${pushSubscriptions.acknowledgedUpTo}, ${newestMeant})`;
  const { rowCount } = await db
    .update(pushSubscriptions)
    .set({ acknowledgedUpTo, ...seenToday() })
    .where(hasKey(key));
  return rowCount === 1;
}

export async function markSeen(db: Database, keys: readonly string[]): Promise<void> {
  const seen = seenToday();
  await db
    .update(pushSubscriptions)
    .set(seen)
    .where(and(hasAnyKey(keys), lt(pushSubscriptions.lastSeenOn, seen.lastSeenOn)));
}

export async function deleteSubscription(db: Database, key: string): Promise<void> {
  await db.delete(pushSubscriptions).where(hasKey(key));
}

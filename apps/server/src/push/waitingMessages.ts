import { GAME_IDS, type GameId } from '@sorte-perto/domain/games';
import type { PushMessage } from '@sorte-perto/domain/push';
import { and, eq, gt, or } from 'drizzle-orm';

import type { Database } from '../database/connect';
import { servedDraw } from '../draws/changedDraws';
import { draws } from '../draws/tables';

import { hasAnyKey } from './subscriptions';
import { pushMessages, pushSubscriptions } from './tables';

type Subscription = typeof pushSubscriptions.$inferSelect;

/** The game's messages with a greater id wait for this subscriber. */
const waitsAfter = ({ tags, acknowledgedUpTo }: Subscription, game: GameId): number =>
  Math.max(tags[game] ?? Infinity, acknowledgedUpTo);

async function messagesForAny(db: Database, subscriptions: Subscription[]): Promise<PushMessage[]> {
  const wanted = GAME_IDS.flatMap((game) => {
    const after = subscriptions.reduce((id, one) => Math.min(id, waitsAfter(one, game)), Infinity);
    return after === Infinity ? [] : and(eq(draws.game, game), gt(pushMessages.id, after));
  });
  if (wanted.length === 0) return [];

  const rows = await db
    .select({ id: pushMessages.id, draw: draws })
    .from(pushMessages)
    .innerJoin(draws, eq(draws.id, pushMessages.drawId))
    .where(or(...wanted))
    .orderBy(pushMessages.id);
  return rows.map(({ id, draw }) => ({ id, draw: servedDraw(draw) }));
}

/** Each known key's unacknowledged messages, oldest first, in two queries however many keys. */
export async function waitingMessages(
  db: Database,
  keys: readonly string[],
): Promise<Map<string, PushMessage[]>> {
  const subscriptions = await db.select().from(pushSubscriptions).where(hasAnyKey(keys));
  const messages = await messagesForAny(db, subscriptions);
  return new Map(
    subscriptions.map((subscription) => [
      subscription.key,
      messages.filter(({ id, draw }) => id > waitsAfter(subscription, draw.game)),
    ]),
  );
}

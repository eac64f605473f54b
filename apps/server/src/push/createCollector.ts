import type { PushMessage } from '@sorte-perto/domain/push';
import DataLoader from 'dataloader';

import { packJson, type PackedJson } from '../api/packedJson';
import type { Database } from '../database/connect';

import { markSeen } from './subscriptions';
import { waitingMessages } from './waitingMessages';

/** Null when the server does not know the subscription. */
type Collected = PackedJson | null;

/** Too short for a player to feel, and long enough to gather a crowd. */
const GATHER_MS = 10;

async function collectTogether(db: Database, keys: readonly string[]): Promise<Collected[]> {
  const [waiting] = await Promise.all([waitingMessages(db, keys), markSeen(db, keys)]);

  const packed = new Map<string, Promise<PackedJson>>();
  const packOnce = (messages: PushMessage[]): Promise<PackedJson> => {
    const ids = messages.map(({ id }) => id).join();
    const body = packed.get(ids) ?? packJson(messages);
    packed.set(ids, body);
    return body;
  };

  return Promise.all(
    keys.map((key) => {
      const messages = waiting.get(key);
      return messages ? packOnce(messages) : null;
    }),
  );
}

/**
 * A signal makes every subscriber collect at once, so those who ask together share their queries.
 * Nothing is kept for later: the signal may come from an instance that heard the notice sooner.
 */
export function createCollector(db: Database): (key: string) => Promise<Collected> {
  const loader = new DataLoader<string, Collected>((keys) => collectTogether(db, keys), {
    cache: false,
    batchScheduleFn: (collect) => setTimeout(collect, GATHER_MS),
  });
  return (key) => loader.load(key);
}

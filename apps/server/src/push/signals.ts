import { setTimeout as sleep } from 'node:timers/promises';

import type { GameId } from '@sorte-perto/domain/games';

import type { Database } from '../database/connect';
import { describeError } from '../describeError';

import type { Sockets } from './acceptSockets';
import { waitingMessages } from './waitingMessages';

const RETRY_MS = 1000;

export function signalChanged(io: Sockets, games: readonly GameId[]): void {
  for (const game of games) io.emit('changed', game);
}

/**
 * Tells each connected subscriber for whom a message of these games waits. Tags are read now, not
 * at the handshake, so a change made through another instance counts.
 */
export async function signalPublished(
  io: Sockets,
  db: Database,
  games: readonly GameId[],
): Promise<void> {
  const subscribers = [...io.sockets.sockets.values()].flatMap((socket) =>
    socket.data.key ? { socket, key: socket.data.key } : [],
  );
  if (subscribers.length === 0) return;

  try {
    const keys = subscribers.map(({ key }) => key);
    const waiting = await waitingMessages(db, keys);
    for (const game of games) {
      for (const { socket, key } of subscribers) {
        if (waiting.get(key)?.some(({ draw }) => draw.game === game))
          socket.emit('published', game);
      }
    }
  } catch (error) {
    console.error(`Cannot signal subscribers yet: ${describeError(error)}`);
    await sleep(RETRY_MS, null, { ref: false });
    void signalPublished(io, db, games);
  }
}

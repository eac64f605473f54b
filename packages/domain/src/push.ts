import { z } from 'zod';

import { drawSchema, gameIdSchema } from './draw';
import { GAME_IDS, type GameId } from './games';

/**
 * The id is a secret, so it travels as a bearer token and never in a URL.
 *
 * - `POST subscriptions` with tags: 201 and the id
 * - `PUT subscription` with tags, `DELETE subscription`: 204
 * - `GET messages`: what has not been acknowledged, oldest first
 * - `DELETE messages?upTo=<message id>`: acknowledges; 204
 *
 * An id that the server does not know gets 404, except that deleting it again succeeds.
 */
export const PUSH_PATHS = {
  subscriptions: '/push/subscriptions',
  subscription: '/push/subscription',
  messages: '/push/messages',
} as const;

export const tagsSchema = z.object({ tags: z.array(gameIdSchema).max(GAME_IDS.length) });

export const subscriptionSchema = z.object({ id: z.string().min(1) });

export const pushMessageSchema = z.object({
  id: z.int().positive().describe('Rises in the order of publishing'),
  draw: drawSchema.describe('As it stands now, corrections included'),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The socket.io handshake. Without an id a socket hears only `changed`. */
export interface SignalAuth {
  subscriptionId?: string;
}

export interface Signals {
  /** To every socket: a game's draws changed, so sync. */
  changed: (game: GameId) => void;
  /** To the subscribers of that game: a message waits. */
  published: (game: GameId) => void;
}

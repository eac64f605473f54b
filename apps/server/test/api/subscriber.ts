import { PUSH_PATHS } from '@sorte-perto/domain/push';
import { io } from 'socket.io-client';

import { afterThisTest, call } from './harness';

export const subscribe = async (api, tags) =>
  (await call(api, PUSH_PATHS.subscriptions, { method: 'POST', json: { tags } })).body.id;

export const retag = (api, id, tags) =>
  call(api, PUSH_PATHS.subscription, { method: 'PUT', id, json: { tags } });

export const unsubscribe = (api, id) =>
  call(api, PUSH_PATHS.subscription, { method: 'DELETE', id });

export const collect = (api, id) => call(api, PUSH_PATHS.messages, { id });

export const acknowledge = (api, id, upTo) =>
  call(api, `${PUSH_PATHS.messages}?upTo=${upTo}`, { method: 'DELETE', id });

/** Connects, and records the games of each signal in `changed` and `published`. */
export function openSocket(api, subscriptionId, options = {}) {
  const socket = io(api.url, {
    transports: ['websocket'],
    auth: { subscriptionId },
    forceNew: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 200,
    ...options,
  });
  afterThisTest(() => socket.close());
  const heard = { changed: [], published: [] };
  socket.onAny((signal, game) => heard[signal].push(game));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve({ socket, ...heard })).once('connect_error', reject);
  });
}

import type { Signals } from '@sorte-perto/domain/push';
import { Server } from 'socket.io';

import type { App } from '../api/createApp';
import type { Settings } from '../settings';

import { createSocketGate } from './createSocketGate';
import { subscriptionKey } from './subscriptionKey';

type NoEvents = Record<string, never>;
export type Sockets = Server<NoEvents, Signals, NoEvents, { key?: string }>;

/** A phone sends nothing but its handshake. */
const PACKET_LIMIT_BYTES = 1024;
const HANDSHAKE_TIMEOUT_MS = 15_000;

/** Connecting asks nothing of the database, so all phones can come back at once after a restart. */
export function acceptSockets(app: App, settings: Settings): Sockets {
  const gate = createSocketGate(settings);
  const io: Sockets = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: PACKET_LIMIT_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    allowRequest: (request, answer) => answer('Too many connections.', gate.admit(request)),
  });

  io.on('connection', (socket) => {
    const id: unknown = socket.handshake.auth.subscriptionId;
    if (typeof id === 'string') socket.data.key = subscriptionKey(id);
    socket.onAny(() => socket.disconnect(true));
  });
  app.addHook('preClose', async () => gate.shut());
  return io;
}

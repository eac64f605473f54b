import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';

import { trustedProxies } from '../api/trustedProxies';
import type { Settings } from '../settings';

interface SocketGate {
  /** Gives the connection a place until it closes, if there is one. */
  admit: (request: IncomingMessage) => boolean;
  /** Cuts every connection, since a polite close would wait for phones that are out of reach. */
  shut: () => void;
}

/** Each socket syncs and collects on a signal, so more from one address would only be refused. */
const ADDRESS_SHARE = 0.5;

export function createSocketGate(settings: Settings): SocketGate {
  const isTrusted = trustedProxies(settings);
  const mostForAnAddress = settings.RATE_LIMIT_PER_MINUTE * ADDRESS_SHARE;
  const open = new Set<Socket>();
  const openByAddress = new Map<string, number>();
  let isShut = false;

  const openFrom = (address: string): number => openByAddress.get(address) ?? 0;

  return {
    admit(request) {
      const { socket } = request;
      if (isShut || !socket.remoteAddress || open.size >= settings.MAX_SOCKETS) return false;
      const address = normalizeIP(proxyAddr(request, isTrusted));
      if (openFrom(address) >= mostForAnAddress) return false;

      open.add(socket);
      openByAddress.set(address, openFrom(address) + 1);
      socket.once('close', () => {
        open.delete(socket);
        if (openFrom(address) > 1) openByAddress.set(address, openFrom(address) - 1);
        else openByAddress.delete(address);
      });
      return true;
    },
    shut() {
      isShut = true;
      for (const socket of open) socket.destroy();
    },
  };
}

import proxyAddr from '@fastify/proxy-addr';

import type { Settings } from '../settings';

/** Whose X-Forwarded-For to believe, for requests and sockets alike. */
export const trustedProxies = ({
  TRUST_PROXY,
}: Settings): ((address: string, hop: number) => boolean) =>
  typeof TRUST_PROXY === 'boolean' ? () => TRUST_PROXY : proxyAddr.compile(TRUST_PROXY);

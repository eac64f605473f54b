import type { PoolClient } from 'pg';

import type { Database } from './connect';

/**
 * Ends a connection that is held for longer than `limitMs`, which fails its query. Without this, a
 * connection that died in silence would keep its place in the pool until TCP gave up.
 */
export function endStalledConnections({ $client: pool }: Database, limitMs: number): void {
  const timers = new WeakMap<PoolClient, ReturnType<typeof setTimeout>>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => void client.end(), limitMs);
    timers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

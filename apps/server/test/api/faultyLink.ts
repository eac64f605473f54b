import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { Client } from 'pg';

import { afterThisTest } from './harness';

/** A loopback relay to a test database, with the faults of a network. */
export async function startFaultyLink(database) {
  const { host, port } = new Client({ connectionString: database.url });
  const postgres = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isDown = false;

  const relay = (from, to) => {
    sockets.add(from);
    from.on('error', () => {}).on('close', () => to.destroy());
    from.setNoDelay().pipe(to);
  };
  const server = createServer((client) => {
    if (isDown) return client.destroy();
    const upstream = connect(postgres);
    relay(client, upstream);
    relay(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(database.url);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  const cut = () => sockets.forEach((socket) => socket.destroy());
  afterThisTest(() => {
    cut();
    server.close();
  });

  return {
    url: url.href,
    cut,
    /** Open connections stay open and carry nothing more. */
    silence: () => sockets.forEach((socket) => socket.unpipe().resume()),
    goDown() {
      isDown = true;
      cut();
    },
    comeBack: () => (isDown = false),
  };
}

import { eventually, setUpDatabase, startTestApi } from '../../test/api/harness';
import { openSocket } from '../../test/api/subscriber';

const database = setUpDatabase();

test('sockets are limited for an address and for an instance, until one closes', async () => {
  const limits = { MAX_SOCKETS: '2', RATE_LIMIT_PER_MINUTE: '2', TRUST_PROXY: 'loopback' };
  const api = await startTestApi(database, limits);
  const openFrom = (address) =>
    openSocket(api, undefined, {
      reconnection: false,
      extraHeaders: { 'x-forwarded-for': address },
    });

  const first = await openFrom('192.0.2.1');
  await expect(openFrom('192.0.2.1')).rejects.toThrow('websocket error');
  await openFrom('192.0.2.2');
  await expect(openFrom('192.0.2.3')).rejects.toThrow('websocket error');

  first.socket.close();
  const { socket } = await eventually(() => openFrom('192.0.2.1'));
  expect(socket.connected).toBe(true);
});

test.each([
  ['an event', 'hello'],
  ['a large packet', 'x'.repeat(2000)],
])('a socket that sends %s is disconnected', async (_what, payload) => {
  const api = await startTestApi(database);
  const { socket } = await openSocket(api, undefined, { reconnection: false });

  socket.emit('published', payload);

  await eventually(() => expect(socket.connected).toBe(false));
});

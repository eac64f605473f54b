import { startFaultyLink } from '../../test/api/faultyLink';
import {
  afterThisTest,
  call,
  eventually,
  setUpDatabase,
  startTestApi,
} from '../../test/api/harness';
import { announce, putDraw } from '../../test/api/records';
import { collect, openSocket, subscribe } from '../../test/api/subscriber';
import { createTestDatabase } from '../../test/testDatabase';
import { describeError } from '../describeError';

const database = setUpDatabase();

const refusalOf = (starting) => starting.then(() => 'started', describeError);

test('a taken port is refused in one line', async () => {
  const { port } = new URL((await startTestApi(database)).url);

  expect(await refusalOf(startTestApi(database, { PORT: port }))).toMatch(
    new RegExp(`^Cannot serve on port ${port} .*already in use.*$`),
  );
});

test('a database that is behind, or was never migrated, is refused in one line', async () => {
  const old = await createTestDatabase();
  afterThisTest(old.drop);

  await old.db.execute('update drizzle.__drizzle_migrations set created_at = created_at - 1');
  expect(await refusalOf(startTestApi(old))).toMatch(/out of date. Run the migrate command/);

  await old.db.execute('drop schema drizzle cascade');
  expect(await refusalOf(startTestApi(old))).toMatch(/lacks its tables. Run the migrate command/);
});

test('closing finishes a request under way and leaves sockets ready to reconnect', async () => {
  const api = await startTestApi(database);
  const { socket } = await openSocket(api, undefined, {
    reconnectionDelay: 60_000,
    reconnectionDelayMax: 60_000,
  });

  const [reading, closing] = await database.db.transaction(async (tx) => {
    await tx.execute('lock table draws');
    const reachesDatabase = new Promise((resolve) => api.pool.once('acquire', resolve));
    const reading = call(api, '/sync/draws');
    await reachesDatabase;
    const closing = api.close();
    await eventually(() => expect(socket.connected).toBe(false));
    return [reading, closing];
  });

  await closing;
  expect((await reading).status).toBe(200);
  expect(socket.active).toBe(true);
  expect(database.log).toEqual([]);
});

test('with the database away it tells players no internals and the log no secrets', async () => {
  const link = await startFaultyLink(database);
  const api = await startTestApi(link, { TRUST_PROXY: 'true' });
  const id = await subscribe(api, ['totoloto']);
  link.goDown();

  const headers = { 'x-forwarded-for': '192.0.2.7' };
  const failed = await call(api, `/push/messages?misplaced=${id}`, { id, headers });

  expect(failed.status).toBe(500);
  expect(failed.body).toEqual({ message: 'The server could not answer. Try again later.' });
  expect((await call(api, '/health')).status).toBe(503);
  expect(database.log.join()).toContain('GET /push/messages failed');
  expect(database.log.join()).not.toMatch(new RegExp(`${id}|192.0.2.7`));
});

test('when the database comes back it recovers, and signals what was missed', async () => {
  const link = await startFaultyLink(database);
  const api = await startTestApi(link);
  const id = await subscribe(api, ['euromillions', 'totoloto']);
  const phone = await openSocket(api, id);
  await call(api, '/sync/draws');

  link.goDown();
  const missed = await announce(database.db, 'totoloto');
  link.comeBack();

  await eventually(() => expect(phone.published).toEqual(['totoloto']));
  expect(phone.changed).toContain('totoloto');
  expect((await call(api, '/sync/draws')).body).toMatchObject([{ id: missed.id }]);
  expect((await collect(api, id)).body).toMatchObject([{ draw: { id: missed.id } }]);
  expect((await call(api, '/health')).body).toEqual({ status: 'ok' });
});

test('an instance that can query but cannot listen serves nothing from its cache', async () => {
  const listenerLink = await startFaultyLink(database);
  const api = await startTestApi(database, { DATABASE_URL: listenerLink.url });
  await call(api, '/sync/draws');
  listenerLink.goDown();
  await eventually(() => expect(database.log.join()).toContain('Cannot listen'));

  for (const count of [1, 2]) {
    await putDraw(database.db, {});
    expect((await call(api, '/sync/draws')).body).toHaveLength(count);
  }
});

test('an instance that can listen but cannot query signals subscribers once it can', async () => {
  const poolLink = await startFaultyLink(database);
  const api = await startTestApi(poolLink, { DATABASE_URL: database.url });
  const phone = await openSocket(api, await subscribe(api, ['totoloto']));

  poolLink.goDown();
  await announce(database.db, 'totoloto');
  await eventually(() => expect(database.log.join()).toContain('Cannot signal'));
  poolLink.comeBack();

  await eventually(() => expect(phone.published).toEqual(['totoloto']));
});

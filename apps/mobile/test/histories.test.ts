import { AsyncLocalStorage } from 'node:async_hooks';
import { once } from 'node:events';

import { startNewDataset } from '@sorte-perto/server/database/dataset';
import { sendNotice } from '@sorte-perto/server/database/notice';
import { draws } from '@sorte-perto/server/draws/tables';
import { retailers } from '@sorte-perto/server/retailers/tables';
import { afterThisTest, setUpDatabase, startTestApi } from '@sorte-perto/server/test/api/harness';
import { addShops, editShop, putDraw } from '@sorte-perto/server/test/api/records';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { io } from 'socket.io-client';

import { createApiClient } from '../adapters/apiClient';
import { createHttpSyncClient } from '../adapters/httpSyncClient';

import { FAULT_NAMES, relayInPairs, startFakeServer } from './fakeServer';
import { launch } from './launch';

const database = setUpDatabase();
const DAY_MS = 86_400_000;

/** Only code that the phone started sees its wrong clock; the server in this process does not. */
const phoneClockError = new AsyncLocalStorage();
const RealDate = Date;
const now = () => RealDate.now() + (phoneClockError.getStore() ?? 0);
beforeAll(() => {
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, args) => new RealDate(...(args.length > 0 ? args : [now()])),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });
});
afterAll(() => (globalThis.Date = RealDate));

/** A phone behind an unreliable link to the real API, which it reads in pages of two. */
async function startWorld() {
  const { db } = database;
  // The other 307 would only make each of several thousand replies longer.
  await db.execute(sql`delete from municipalities where code <> '1106'`);
  const server = await startTestApi(database, { RATE_LIMIT_PER_MINUTE: '1000000' });
  const link = await startFakeServer(relayInPairs(server.url));
  afterThisTest(link.close);
  const api = createApiClient(link.url);
  const syncClient = createHttpSyncClient(api);
  const signals = io(server.url, { transports: ['websocket'] });
  afterThisTest(() => signals.close());
  await once(signals, 'connect');
  let app;
  let clockError;
  let shopsMade;

  const sync = () => phoneClockError.run(clockError, app.synced.sync);
  const add = (count) =>
    addShops(
      db,
      Array.from({ length: count }, () => `s${shopsMade++}`),
    );
  // Notices arrive in order, so once this one is through the API knows of every earlier commit.
  const apiHasHeard = () =>
    Promise.all([
      once(signals, 'changed'),
      sendNotice(db, { subject: 'draws', game: 'joker', announced: false }),
    ]);
  const plain = (records) =>
    JSON.parse(JSON.stringify(records)).sort((a, b) => a.id.localeCompare(b.id));

  return {
    async begin() {
      await db.execute(sql`delete from draws; delete from retailers`);
      await startNewDataset(db);
      [app, clockError, shopsMade] = [await launch({ syncClient }), 0, 0];
    },
    sync,
    addTiedShops: add,
    rename: (n) => editShop(db, `s${n}`, { name: `Loja ${shopsMade}` }),
    close: (n) => editShop(db, `s${n}`, { active: false }),
    reopen: (n) => editShop(db, `s${n}`, { active: true }),
    putDraw: (n) => putDraw(db, { id: `d${n % 3}`, jackpot: n + 1 }),
    ingestTwiceDuringSync: (n) =>
      Promise.all([add(1 + (n % 3)), sync(), editShop(db, `s${n}`, { phone: null })]),
    async rebuildFromOlderBackup(n) {
      await db.execute(sql`delete from retailers where id > ${`s${n}`}`);
      await db.execute(
        sql`update retailers set name = 'Restored', updated_at = '2020-01-01'; delete from draws`,
      );
      await startNewDataset(db);
    },
    setClock: (days) => (clockError = days * DAY_MS),
    restart: async () => (app = await launch({ syncClient, disk: app.disk })),
    async failSync(fault, goodReplies) {
      Object.assign(link, { fault, goodReplies });
      const { timeout } = api.defaults;
      if (fault === 'timeout') api.defaults.timeout = 15;
      await sync();
      [link.fault, api.defaults.timeout] = [null, timeout];
      return app.state().status;
    },

    async expectOneSyncToCatchUp() {
      const stored = {
        draws: await db.select().from(draws),
        retailers: await db.select().from(retailers),
      };
      await apiHasHeard();
      await sync();
      const restarted = await launch({ disk: app.disk });
      expect(restarted.state().status).toBe('idle');
      expect(plain(restarted.state().draws)).toEqual(plain(stored.draws));
      expect(plain(restarted.retailers())).toEqual(
        plain(stored.retailers.filter(({ active }) => active)),
      );
    },
  };
}

test('P2: three tied rows in pages of two, a clock a day ahead and a 500 lose nothing', async () => {
  const world = await startWorld();
  await world.begin();
  world.setClock(1);
  await world.addTiedShops(3);
  expect(await world.failSync('500', 2)).toBe('failed');
  await world.expectOneSyncToCatchUp();
  await world.rename(1);
  await world.expectOneSyncToCatchUp();
});

test('after any of 1,000 histories, one good sync makes the phone equal the server', async () => {
  const world = await startWorld();
  const step = (names, ...args) => fc.tuple(fc.constantFrom(...names.split(' ')), ...args);
  const anyStep = fc.oneof(
    step('sync sync restart'),
    step('addTiedShops', fc.integer({ min: 1, max: 4 })),
    step('rename close reopen putDraw putDraw', fc.nat(4)),
    step('ingestTwiceDuringSync rebuildFromOlderBackup', fc.nat(4)),
    step('failSync', fc.constantFrom(...FAULT_NAMES), fc.nat(3)),
    step('setClock', fc.constantFrom(-400, -1, 1, 400)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 3, maxLength: 7 }), async (history) => {
      await world.begin();
      await world.addTiedShops(2);
      for (const [name, ...args] of history) await world[name](...args);
      await world.expectOneSyncToCatchUp();
    }),
    { seed: 2026, numRuns: 1000 },
  );
}, 600_000);

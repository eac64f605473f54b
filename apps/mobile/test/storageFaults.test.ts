import { draw, key, MORNING_AFTER } from '@sorte-perto/domain/test/samples';
import fc from 'fast-check';

import { harshStorage } from './harshStorage';
import { launch, setDate, settle } from './launch';
import { mainlandShops, shop } from './samples';

setDate(MORNING_AFTER);

const LATER = '2024-05-04T08:00:00.000Z';
const KEY = key('01 02 03 04 05 + 01 02');
const oldServer = { draws: [draw()], retailers: mainlandShops(2000) };
const newServer = {
  draws: [draw({ jackpot: 1, updatedAt: LATER })],
  retailers: mainlandShops(2001).map((each) => ({ ...each, phone: null, updatedAt: LATER })),
};

async function usedPhone(server = oldServer) {
  const app = await launch({ server });
  await app.synced.sync();
  await app.favourites.keep(shop('s1'), 'old note');
  await app.keys.add(KEY);
  return app.disk;
}

const contents = (app) => ({
  retailers: JSON.stringify([app.retailers(), app.state().lastRetailerSync]),
  draws: JSON.stringify([app.state().draws, app.state().lastDrawSync]),
  notes: JSON.stringify(app.favourites.get().map(({ note }) => note)),
  keys: JSON.stringify(app.keys.get()),
});

test.each([
  ['a sync', (app) => app.synced.sync()],
  ['a note', (app) => app.favourites.keep(shop('s1'), 'new note')],
  ['a key', (app) => app.keys.add({ ...KEY, id: 'second' })],
])('killed at any write of %s, the next launch has the old state or the new', async (_, act) => {
  const disk = await usedPhone();
  const before = contents(await launch({ disk }));
  const unharmed = await launch({ server: newServer, disk: new Map(disk) });
  await act(unharmed);
  const after = contents(unharmed);
  expect(after).not.toEqual(before);

  for (let writes = 0, ending = 'killed'; ending === 'killed'; writes++) {
    const app = await launch({ server: newServer, disk: new Map(disk) });
    app.storage.writesUntilKilled = writes;
    ending = await Promise.race([act(app), app.storage.killed]);

    const next = await launch({ server: newServer, disk: app.disk });
    for (const [part, found] of Object.entries(contents(next))) {
      expect([part, found === before[part] || found === after[part]]).toEqual([part, true]);
    }
    if (ending === 'killed') await act(next);
    expect(contents(next)).toEqual(after);
  }
});

test('P4: 6,500 retailers come back offline, and survive a rewrite that fails halfway', async () => {
  const retailers = mainlandShops(6500).map((each) => ({ ...each, address: '🍀ç'.repeat(60) }));
  const disk = await usedPhone({ retailers });
  const sizes = [...disk.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(256 * 1024);

  const app = await launch({ disk, server: { retailers: [shop('new', { updatedAt: LATER })] } });
  expect(JSON.stringify(app.retailers().map(({ address }) => address))).toBe(
    JSON.stringify(retailers.map(({ address }) => address)),
  );
  const before = contents(app);
  app.storage.capacity = sizes.reduce((sum, size) => sum + size) * 1.5;
  await app.synced.sync();

  expect(app.state()).toMatchObject({ status: 'failed', diskFull: true });
  expect(disk.size).toBe(sizes.length);
  expect(contents(await launch({ disk }))).toEqual(before);
});

test('damaged synced data downloads again', async () => {
  const disk = await usedPhone();
  const whole = contents(await launch({ disk }));
  const syncedKey = fc.constantFrom(
    ...[...disk.keys()].filter((name) => name.startsWith('synced/')),
  );
  const damage = fc.constantFrom(
    () => '',
    () => '{"version":1,"value":{}}',
    (text) => text.slice(0, -7),
    (text) => '\0'.repeat(text.length),
  );
  await fc.assert(
    fc.asyncProperty(syncedKey, damage, async (name, harm) => {
      const app = await launch({
        server: oldServer,
        disk: new Map(disk).set(name, harm(disk.get(name))),
      });
      await app.synced.sync();
      expect(contents(await launch({ disk: app.disk }))).toEqual(whole);
    }),
    { seed: 8, numRuns: 25 },
  );
});

test('chunks left by a killed sync are swept by a later one', async () => {
  const app = await launch({ server: newServer, disk: await usedPhone() });
  const keysInUse = app.disk.size;
  app.storage.writesUntilKilled = 5;
  await Promise.race([app.synced.sync(), app.storage.killed]);
  expect(app.disk.size).toBeGreaterThan(keysInUse);

  jest.setSystemTime(Date.now() + 3_600_000);
  await (await launch({ server: newServer, disk: app.disk })).synced.sync();
  expect(app.disk.size).toBe(keysInUse);
});

test.each(['{"version":1,"value":[{"id":', '{"version":2,"value":[]}'])(
  'keys stored as %s are never overwritten, and the player is told',
  async (text) => {
    const app = await launch({ disk: (await usedPhone()).set('player/keys', text) });
    expect(await app.keys.add(KEY)).toBe(false);
    expect(app.disk.get('player/keys')).toBe(text);
    expect(app.keys.store.getState()).toEqual({ value: [], unreadable: true });
    expect(app.toasts.store.getState().toast.message).toMatch(/could not read/);
    expect(app.favourites.get()).toHaveLength(1);
  },
);

test('favourites that could not be read at launch are still there for the next change', async () => {
  const storage = harshStorage(await usedPhone());
  storage.unreadableKeys.add('player/favourites');
  const app = await launch({ storage });
  storage.unreadableKeys.clear();
  await app.favourites.keep(shop('s2'), 'new note');
  expect(app.favourites.get().map(({ note }) => note)).toEqual(['new note', 'old note']);
});

test('a full disk is told to the player, and what was not saved is not shown as saved', async () => {
  const app = await launch({ disk: await usedPhone() });
  app.storage.capacity = 0;
  expect(await app.favourites.keep(shop('s1'), 'new note')).toBe(false);
  expect(app.favourites.get()[0].note).toBe('old note');
  expect(app.toasts.store.getState().toast).toMatchObject({
    isError: true,
    message: expect.stringMatching(/space/),
  });
});

test('a preference that could not be saved holds, and is saved with the next one', async () => {
  const app = await launch();
  app.storage.capacity = 0;
  await app.preferences.set({ language: 'pt' });
  app.storage.capacity = Infinity;
  await app.preferences.set({ theme: 'dark' });
  const next = await launch({ disk: app.disk });
  expect(next.preferences.get()).toMatchObject({ language: 'pt', theme: 'dark' });
});

test('the background task and the open app do not undo each other', async () => {
  const disk = await usedPhone();
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      const shared = new Map(disk);
      const [open, background] = await Promise.all(
        [1, 2].map(() => launch({ server: newServer, disk: shared })),
      );
      for (const { storage } of [open, background]) {
        for (const name of ['getItem', 'setItem', 'getAllKeys', 'multiRemove']) {
          const real = storage[name];
          storage[name] = (...args) =>
            scheduler.schedule(Promise.resolve()).then(() => real(...args));
        }
      }
      await scheduler.waitFor(
        Promise.all([
          background.synced.sync(),
          open.synced.sync(),
          open.favourites.keep(shop('s1'), 'new note'),
        ]),
      );
      expect(contents(await launch({ disk: shared }))).toEqual(contents(open));
      expect(open.retailers()).toHaveLength(2001);
    }),
    { seed: 3, numRuns: 20 },
  );
});

test('a sync with no change rewrites no collection', async () => {
  const app = await launch({ server: oldServer, disk: await usedPhone() });
  const { catalog, draws } = app.state();
  await app.synced.sync();
  await settle();
  expect(app.storage.writtenKeys).toEqual(['synced/outcome']);
  expect(app.state().catalog).toBe(catalog);
  expect(app.state().draws).toBe(draws);
});

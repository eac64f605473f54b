import { addDays, lisbonDay } from '@sorte-perto/domain/days';
import { draw } from '@sorte-perto/domain/test/samples';

import { createApiClient } from '../adapters/apiClient';
import { createHttpSyncClient } from '../adapters/httpSyncClient';

import { FAULT_NAMES, fixedArrays, startFakeServer } from './fakeServer';
import { launch, launchOnboarded, settle } from './launch';
import { shop } from './samples';

const daysAgo = (count) => addDays(lisbonDay(new Date()), -count);
const LATER = '2024-06-01T00:00:00.000Z';

describe('over HTTP', () => {
  let fake;
  afterEach(() => fake.close());

  async function connect(answer) {
    fake = await startFakeServer(answer);
    const api = createApiClient(fake.url);
    return { api, ...(await launch({ syncClient: createHttpSyncClient(api) })) };
  }

  test.each(FAULT_NAMES)('%s fails the sync, and stored data stays in use', async (fault) => {
    const app = await connect(fixedArrays({ retailers: [shop('a')] }));
    const statuses = [];
    app.synced.store.subscribe(
      ({ status }, before) => status === before.status || statuses.push(status),
    );
    await app.synced.sync();

    expect(app.api.defaults.timeout).toBe(15_000);
    if (fault === 'timeout') app.api.defaults.timeout = 20;
    fake.fault = fault;
    await app.synced.sync();

    expect(statuses).toEqual(['syncing', 'idle', 'syncing', 'failed']);
    expect(app.state().lastError).toEqual(expect.any(String));
    expect(app.retailers()).toEqual([shop('a')]);
  });

  test('fields and games that this release does not know are ignored', async () => {
    const known = draw({ drawDate: daysAgo(1) });
    const draws = [
      { ...known, novelty: 1 },
      { game: 'eurodreams', numbers: 6 },
    ];
    const app = await connect(fixedArrays({ draws, retailers: [shop('a', { hours: '9-19' })] }));
    await app.synced.sync();
    expect(app.state().draws).toEqual([known]);
    expect(app.retailers()).toEqual([shop('a')]);
  });

  test('P3: a repeated row is stored once, and two taps sync one after the other', async () => {
    const asked = [];
    const answer = fixedArrays({ retailers: [shop('a'), shop('a', { name: 'Renamed' })] });
    const app = await connect((url) => asked.push(url.match(/draws|retailers/)[0]) && answer(url));
    const first = app.synced.sync();
    await Promise.resolve();
    await Promise.all([first, app.synced.sync(), app.synced.sync()]);
    expect(asked).toEqual(['draws', 'retailers', 'draws', 'retailers']);
    expect(app.retailers()).toEqual([shop('a', { name: 'Renamed' })]);
  });
});

test('draws older than 52 weeks are deleted, even by a sync that brings nothing', async () => {
  const draws = [
    draw({ id: 'old', drawDate: daysAgo(360) }),
    draw({ id: 'new', drawDate: daysAgo(300) }),
  ];
  const app = await launch({ server: { draws } });
  await app.synced.sync();
  expect(app.state().draws).toHaveLength(2);

  jest.useFakeTimers({ now: Date.now() + 10 * 86_400_000 });
  await app.synced.sync();
  jest.useRealTimers();
  expect((await launch({ disk: app.disk })).state().draws).toEqual([draws[1]]);
});

test('R7: draws are in order of date, not of number', async () => {
  const draws = [
    draw({ id: 'a', drawNumber: '105/2024', drawDate: daysAgo(5) }),
    draw({ id: 'b', drawNumber: '001/2025', drawDate: daysAgo(2) }),
  ];
  const app = await launchOnboarded({ server: { draws } });
  expect(app.state().draws.map(({ drawNumber }) => drawNumber)).toEqual(['001/2025', '105/2024']);
});

test.each([
  ['the network', (app) => [false, true].forEach((online) => app.setOnline(online))],
  ['the app', (app) => app.comeToFront()],
])('a sync runs when %s comes back', async (_, comeBack) => {
  const server = {};
  const app = await launchOnboarded({ server });
  await settle();
  server.retailers = [shop('a')];
  comeBack(app);
  await settle();
  expect(app.retailers()).toEqual([shop('a')]);
});

test('P1: an inactive favourite keeps its last name and note; only its successor is listed', async () => {
  const server = { retailers: [shop('a')] };
  const app = await launchOnboarded({ server });
  await app.favourites.keep(shop('a'), 'Ask for Maria');
  server.retailers = [shop('a', { name: 'Papelaria Nova', updatedAt: LATER })];
  await app.catchUp();
  const updatedAt = '2024-07-01T00:00:00.000Z';
  server.retailers = [shop('a', { active: false, updatedAt }), shop('b', { updatedAt })];
  await app.catchUp();

  const { catalog } = app.state();
  const ids = (rows) => rows.map((row) => catalog.at(row).id);
  expect(ids(catalog.search.retailers('papelaria', catalog.rows))).toEqual(['b']);
  expect(ids(catalog.nearest(shop('a'), 20))).toEqual(['b']);
  expect(ids(catalog.inMunicipality('1106'))).toEqual(['b']);
  expect(catalog.retailer('a')).toBeNull();
  expect(app.favourites.get()).toMatchObject([
    { retailerId: 'a', name: 'Papelaria Nova', note: 'Ask for Maria' },
  ]);
});

test.each([
  ['  two words \n', 'two words'],
  ['   ', ''],
  ['x'.repeat(210), 'x'.repeat(200)],
  [`${'x'.repeat(199)}🍀`, 'x'.repeat(199)],
])('note %# is trimmed and limited', async (typed, note) => {
  const app = await launch();
  await app.favourites.keep(shop('a'), typed);
  expect((await launch({ disk: app.disk })).favourites.get()).toMatchObject([{ note }]);
});

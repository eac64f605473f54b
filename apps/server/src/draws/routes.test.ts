import { call, eventually, setDate, setUpDatabase, startTestApi } from '../../test/api/harness';
import { putDraw } from '../../test/api/records';
import { startNewDataset } from '../database/dataset';

import { EXAMPLE_DRAW } from './test/resultsRig';

const database = setUpDatabase();

const idsAt = async (api, path) => (await call(api, path)).body.map(({ id }) => id);

test('a draw is served in the shape of the data model', async () => {
  const publishedAt = '2024-05-03T21:40:00.000Z';
  setDate(publishedAt);
  await putDraw(database.db, { ...EXAMPLE_DRAW, publishedAt: new Date(publishedAt) });

  const { body } = await call(await startTestApi(database), '/sync/draws');

  const additions = { nextJackpot: null, matches: [], correctedAt: null, updatedAt: publishedAt };
  expect(body).toEqual([{ ...EXAMPLE_DRAW, publishedAt, ...additions }]);
});

test('since is exact to the millisecond, in any offset', async () => {
  setDate('2024-05-03T21:40:00.000Z');
  for (const id of ['at .000', 'at .001', 'at .002']) await putDraw(database.db, { id });
  const api = await startTestApi(database);
  const idsSince = (since) => idsAt(api, `/sync/draws?since=${encodeURIComponent(since)}`);

  expect(await idsSince('2024-05-03T21:40:00Z')).toEqual(['at .001', 'at .002']);
  expect(await idsSince('2024-05-03T22:40:00.001+01:00')).toEqual(['at .002']);
  expect(await idsSince('2024-05-03T21:40:00.001999Z')).toEqual(['at .002']);
  expect(await idsSince('0001-01-01T00:00:00Z')).toHaveLength(3);
  expect(await idsSince('9999-12-31T23:59:59Z')).toEqual([]);
});

test("a draw leaves the cached 52 weeks at Lisbon's midnight", async () => {
  setDate('2026-07-10T22:59:59Z');
  await putDraw(database.db, { id: 'too old', drawDate: '2025-07-10' });
  await putDraw(database.db, { id: 'oldest', drawDate: '2025-07-11' });
  await putDraw(database.db, { id: 'newest' });
  const api = await startTestApi(database);
  const before = await call(api, '/sync/draws?limit=1');
  expect(before).toMatchObject({ body: [{ id: 'oldest' }], headers: { 'x-total-count': '2' } });
  expect(await idsAt(api, before.next)).toEqual(['newest']);

  setDate('2026-07-10T23:00:00Z');

  expect(await call(api, '/sync/draws?limit=1')).toMatchObject({
    body: [{ id: 'newest' }],
    headers: { 'x-total-count': '1' },
    next: undefined,
  });
});

test('a page is read once a data version, however many ask', async () => {
  await putDraw(database.db, { id: 'first' });
  const api = await startTestApi(database);
  const read = jest.fn();
  api.pool.on('acquire', read);

  await Promise.all(Array.from({ length: 10 }, () => call(api, '/sync/draws')));
  expect(read).toHaveBeenCalledTimes(1);

  await putDraw(database.db, { id: 'second' });
  await eventually(async () => expect(await idsAt(api, '/sync/draws')).toContain('second'));
  expect(read).toHaveBeenCalledTimes(2);
});

test.each(['/sync/draws', '/sync/retailers'])('a new dataset reaches a cached %s', async (path) => {
  const api = await startTestApi(database);
  await call(api, path);

  const id = await startNewDataset(database.db);

  await eventually(async () => expect((await call(api, path)).headers['x-dataset-id']).toBe(id));
});

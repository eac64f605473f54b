import { retailerPageSchema } from '@sorte-perto/domain/sync';

import { call, eventually, setUpDatabase, startTestApi } from '../../test/api/harness';
import { addShops, editShop } from '../../test/api/records';
import { readDatasetId } from '../database/dataset';

const database = setUpDatabase();

const idsOf = (page) => page.body.retailers.map(({ id }) => id);
const countOf = (areas, code) => areas.find((area) => area.code === code).retailerCount;

async function pagesFrom(api, path) {
  const page = await call(api, path);
  return page.next ? [page, ...(await pagesFrom(api, page.next))] : [page];
}

test('a server with no retailers still sends every area', async () => {
  const { body, headers } = await call(await startTestApi(database), '/sync/retailers?limit=500');

  expect(body.retailers).toEqual([]);
  expect(body.districts).toHaveLength(29);
  expect(body.municipalities).toHaveLength(308);
  expect(headers['x-total-count']).toBe('0');
  expect(headers['x-dataset-id']).toBe(await readDatasetId(database.db));
  expect(headers.link).toBeUndefined();
});

test('inactive retailers are sent but not counted, and the two Lagoas count apart (P1, P8)', async () => {
  await addShops(database.db, ['a', 'b'], { municipalityCode: '0806', districtCode: '08' });
  await addShops(database.db, ['c'], { municipalityCode: '4201', districtCode: '42' });
  await addShops(database.db, ['closed'], { active: false });

  const page = await call(await startTestApi(database), '/sync/retailers');

  const { districts, municipalities } = page.body;
  expect(page.body).toEqual(retailerPageSchema.parse(page.body));
  expect(idsOf(page)).toEqual(['a', 'b', 'c', 'closed']);
  expect(['0806', '4201', '1106'].map((code) => countOf(municipalities, code))).toEqual([2, 1, 0]);
  expect(['08', '42', '11'].map((code) => countOf(districts, code))).toEqual([2, 1, 0]);
});

test('since gives only later changes, with the areas only when there is one', async () => {
  const first = await addShops(database.db, ['a', 'b']);
  const second = await editShop(database.db, 'a', { active: false });
  const api = await startTestApi(database);

  const delta = await call(api, `/sync/retailers?since=${first}`);
  const idle = await call(api, `/sync/retailers?since=${second}`);

  expect(delta.body.retailers).toMatchObject([{ id: 'a', active: false, updatedAt: second }]);
  expect(countOf(delta.body.municipalities, '1106')).toBe(1);
  expect(idle.body).toEqual({ retailers: [], districts: [], municipalities: [] });
});

test('rows with one timestamp all arrive across pages, and the areas on the last (P2)', async () => {
  const since = await addShops(database.db, ['old']);
  await addShops(database.db, ['c', 'a', 'd', 'b']);

  const api = await startTestApi(database);
  const pages = await pagesFrom(api, `/sync/retailers?since=${since}&limit=2`);

  expect(pages.map((page) => idsOf(page).join())).toEqual(['a,b', 'c,d']);
  expect(pages.map(({ headers }) => headers['x-total-count'])).toEqual(['4', '4']);
  expect(pages.map(({ body }) => body.municipalities.length)).toEqual([0, 308]);
});

test('any id can end a page', async () => {
  const ids = ['_', 'a_b', 'Zé & Cª', '50%', 'x>; y,z', 'a+b#c', 'two\nlines'];
  await addShops(database.db, ids);

  const pages = await pagesFrom(await startTestApi(database), '/sync/retailers?limit=1');

  expect(pages.flatMap(idsOf).sort()).toEqual(ids.sort());
});

test('edits between two pages skip no row, and arrive too', async () => {
  await addShops(database.db, ['a', 'b', 'c', 'd', 'e']);
  const api = await startTestApi(database);
  const first = await call(api, '/sync/retailers?limit=2');

  await editShop(database.db, 'a', { name: 'Sent already' });
  await editShop(database.db, 'c', { name: 'Not sent yet' });
  const rest = await pagesFrom(api, first.next);

  expect([first, ...rest].flatMap(idsOf)).toEqual(['a', 'b', 'd', 'e', 'a', 'c']);
});

test('a write that commits in the middle of a read shows in no part of that page', async () => {
  await addShops(database.db, ['a']);
  const api = await startTestApi(database);
  const datasetId = await readDatasetId(database.db);

  // The lock holds the read after its rows, and before its dataset id and counts.
  const { reading } = await database.db.transaction(async (tx) => {
    await tx.execute('lock table dataset; update dataset set id = gen_random_uuid()');
    const reading = call(api, '/sync/retailers');
    const blocked = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
    await eventually(async () => expect((await tx.execute(blocked)).rowCount).toBeGreaterThan(0));
    await addShops(database.db, ['b']);
    return { reading };
  });

  const page = await reading;
  expect(idsOf(page)).toEqual(['a']);
  expect(countOf(page.body.districts, '11')).toBe(1);
  expect(page.headers).toMatchObject({ 'x-total-count': '1', 'x-dataset-id': datasetId });
  await eventually(async () => expect(idsOf(await call(api, '/sync/retailers'))).toContain('b'));
});

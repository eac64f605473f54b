import { spawnSync } from 'node:child_process';

import { makeUpShops } from '../../../../dev/shops/makeUpShops';
import { shopsAsCsv } from '../../../../dev/shops/shopsAsCsv';
import { setUpRetailerJob } from '../../test/retailers/harness';
import { CLI } from '../../test/startProcess';
import { NOTICE_CHANNEL } from '../database/notice';
import { lastRun } from '../jobs/recordRun';
import { jobRuns } from '../jobs/tables';

const { database, run, save, stored } = setUpRetailerJob();
const SHOPS = makeUpShops(100, 1);
const load = (shops, options?) => run(save('shops.csv', shopsAsCsv(shops)), options);
const countActive = async () => (await stored()).filter(({ active }) => active).length;

test('stores a clean list as it is, placing the shops that have no coordinates', async () => {
  const exact = SHOPS.filter(({ precision }) => precision === 'exact');
  const report = await load(SHOPS);
  expect(report).toMatchObject({
    ok: true,
    counts: { added: 100, changed: 0, deactivated: 0, unchanged: 0 },
    precisions: { exact: exact.length, postcode: 0, area: 100 - exact.length },
  });
  const expected = exact.map((shop) => ({ ...shop, updatedAt: expect.any(Date) }));
  expect(await stored()).toEqual(expect.arrayContaining(expected));
  expect(await lastRun(database().db, 'retailers')).toMatchObject({ summary: report.summary });
});

test('only changed rows get a new updatedAt, and only a change is announced', async () => {
  await load(SHOPS);
  const [{ updatedAt }] = await stored();
  const listener = await database().db.$client.connect();
  const notices = [];
  listener.on('notification', ({ payload }) => notices.push(JSON.parse(payload)));
  await listener.query(`listen ${NOTICE_CHANNEL}`);

  await load(SHOPS.toReversed());
  const [closed, edited, ...rest] = SHOPS;
  const { counts } = await load([{ ...edited, games: ['joker'] }, ...rest]);
  await listener.query('select 1');
  listener.release(true);

  expect(counts).toEqual({ added: 0, changed: 1, deactivated: 1, unchanged: 98 });
  const touched = (await stored()).filter((shop) => shop.updatedAt > updatedAt);
  expect(touched.map(({ id }) => id).sort()).toEqual([closed.id, edited.id]);
  expect(notices).toEqual([{ subject: 'retailers' }]);
});

test('text from a source stays text', async () => {
  const odd = { id: "1'; --", name: `Zé's "Café" \\ $1 {a,b}'); drop table retailers; --` };
  await load([{ ...SHOPS[0], ...odd }]);
  expect(await stored()).toMatchObject([odd]);
});

test('of two runs at once, the second sees what the first stored', async () => {
  const source = save('together.csv', shopsAsCsv(SHOPS.map((shop) => ({ ...shop, id: '' }))));
  const reports = await Promise.all([run(source), run(source)]);
  expect(reports.map(({ counts }) => counts.added).sort()).toEqual([0, 100]);
});

test('a write that fails after its first statement leaves nothing behind', async () => {
  const { $client } = database().db;
  const shops = Array.from({ length: 5001 }, (_, id) => ({ ...SHOPS[0], id, name: `Loja ${id}` }));
  await $client.query("alter table retailers add constraint fails check (id <> '5000')");
  await expect(load(shops)).rejects.toMatchObject({ cause: { constraint: 'fails' } });
  await $client.query('alter table retailers drop constraint fails');
  expect(await stored()).toEqual([]);
});

describe('the guard', () => {
  test.each([
    [100, 10, true],
    [100, 11, false],
    [8, 5, true],
    [8, 6, false],
    [3, 3, false],
  ])('of %i shops, %i leave: accepted is %s', async (size, leaving, ok) => {
    await load(SHOPS.slice(0, size));
    const remaining = SHOPS.slice(leaving, size);
    expect(await load(remaining)).toMatchObject({ ok });
    expect(await lastRun(database().db, 'retailers')).toMatchObject({ ok });
    expect(await countActive()).toBe(ok ? remaining.length : size);

    expect(await load(remaining, { allowRemovals: true })).toMatchObject({ ok: true });
    expect(await countActive()).toBe(remaining.length);
  });

  test('counts the shops that the list itself marks inactive', async () => {
    await load(SHOPS);
    const marked = SHOPS.map((shop, index) => ({ ...shop, active: index >= 20 }));
    const { summary } = await run(save('marked.json', JSON.stringify(marked)));
    expect(summary).toContain('would deactivate 20 of the 100 active shops');
  });

  test('stops ids that are only row numbers from passing to other shops', async () => {
    const numbered = (shops) => shops.map((shop, index) => ({ ...shop, id: index + 1 }));
    await load(numbered(SHOPS));
    const before = await stored();
    const { summary } = await load(numbered(SHOPS.slice(1)));
    expect(summary).toContain('would pass to other shops');
    expect(await stored()).toEqual(before);
  });
});

describe('the command', () => {
  function ingest(source, ...flags) {
    return spawnSync(process.execPath, ['--import', 'tsx', CLI, 'ingest', 'retailers', ...flags], {
      env: {
        ...process.env,
        DATABASE_URL: database().url,
        RETAILERS_SOURCE: source,
        POSTCODES_SOURCE: '',
      },
      encoding: 'utf8',
    });
  }

  test('lists a refused row with its line, prints the counts and succeeds', async () => {
    await load(SHOPS);
    const list = shopsAsCsv([SHOPS[0], { ...SHOPS[1], postcode: '12' }]);
    const { status, stdout } = ingest(save('short.csv', list), '--allow-removals');
    expect(stdout).toContain(`Refused line 3 (${SHOPS[1].name}): "12" is not a postcode`);
    expect(stdout).toContain('0 added, 0 changed, 98 deactivated, 1 unchanged');
    expect(stdout).toContain('1 exact, 0 postcode, 0 area');
    expect(status).toBe(0);
  });

  test('--dry-run shows the changes and the refusal to come, and writes nothing', async () => {
    await load(SHOPS.slice(1));
    const snapshot = async () => [await stored(), await database().db.$count(jobRuns)];
    const before = await snapshot();
    const list = shopsAsCsv([SHOPS[0], { ...SHOPS[1], name: 'Casa Nova' }]);
    const { status, stdout } = ingest(save('short.csv', list), '--dry-run');
    expect(stdout).toContain(`Would add ${SHOPS[0].name}`);
    expect(stdout).toContain(`name "${SHOPS[1].name}" to "Casa Nova"`);
    expect(stdout).toContain(`Would deactivate ${SHOPS[2].name}`);
    expect(stdout).toContain('--allow-removals');
    expect(status).toBe(1);

    await load(SHOPS, { dryRun: true });
    expect(await snapshot()).toEqual(before);
  });
});

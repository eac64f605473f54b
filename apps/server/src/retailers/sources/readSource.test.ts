import { truncateSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { encode } from 'iconv-lite';

import { listingPage } from '../../../../../dev/shops/listingPage';
import { makeUpShops } from '../../../../../dev/shops/makeUpShops';
import { shopsAsCsv } from '../../../../../dev/shops/shopsAsCsv';
import { setUpRetailerJob } from '../../../test/retailers/harness';
import { row } from '../../../test/retailers/lists';
import { lastRun } from '../../jobs/recordRun';
import { MAX_FILE_BYTES } from '../reading/limits';

const { database, run, save, serve, stored } = setUpRetailerJob();
/** One in each municipality. */
const SHOPS = makeUpShops(308, 2);
const pageOf = (code) => listingPage(SHOPS.filter((shop) => shop.municipalityCode === code));

test('with no source, the job says so and loads nothing', async () => {
  await expect(run(undefined)).rejects.toThrow('RETAILERS_SOURCE is not set');
  expect(await lastRun(database().db, 'retailers')).toMatchObject({ ok: false });
  expect(await stored()).toEqual([]);
});

test('a missing, empty or oversized file is refused with the cause', async () => {
  const file = save('list.csv', '');
  await expect(run('gone.csv')).rejects.toThrow(`${resolve('gone.csv')} does not exist`);
  await expect(run(file, { allowRemovals: true })).rejects.toThrow('it is empty');
  truncateSync(file, MAX_FILE_BYTES + 1);
  await expect(run(file)).rejects.toThrow('passes the limit of 50 MB');
});

test('a folder is one list, and one unreadable file stops it all', async () => {
  const folder = dirname(save('lists/a.csv', shopsAsCsv(SHOPS.slice(0, 2))));
  save('lists/b.json', JSON.stringify([SHOPS[1], SHOPS[2], {}]));
  save('lists/c.html', listingPage([SHOPS[3]]));
  for (const clutter of ['.DS_Store', '~$a.xlsx', 'c_files/logo.png'])
    save(`lists/${clutter}`, 'x');
  expect(await run(folder)).toMatchObject({
    counts: { added: 4 },
    refused: [{ where: 'b.json, item 3', reason: 'no name' }],
    warnings: [{ where: 'c_files' }],
  });

  save('lists/c.html', '<html>Erro</html>');
  await expect(run(folder)).rejects.toThrow('Cannot read c.html');
});

test('a list and a postcode table can both be URLs', async () => {
  const table = '"CP7"\t"Latitude"\t"Longitude"\n"Praça"\t38.7\t-9.1\n"1100-053"\t38.711\t-9.137\n';
  const files = { '/list': listingPage([row()]), '/postcodes': encode(table, 'windows-1252') };
  const site = await serve(({ url }) => files[url] ?? 404);
  const runWith = (path) => run(`${site}/list`, {}, { POSTCODES_SOURCE: site + path });

  await runWith('/postcodes');
  await expect(runWith('/gone')).rejects.toThrow(/POSTCODES_SOURCE.*status 404/);
  expect(await stored()).toMatchObject([{ lat: 38.711, lng: -9.137, precision: 'postcode' }]);
});

describe('a URL with placeholders', () => {
  afterEach(() => jest.restoreAllMocks());

  test('is posted the form once for each municipality, with names encoded', async () => {
    const requests = [];
    const site = await serve((request) => {
      requests.push(request);
      return pageOf(new URLSearchParams(request.body).get('c'));
    });
    const onProgress = jest.fn();
    const RETAILERS_FORM = 'c={municipality}&n={municipalityName}&d={districtName}';
    const report = await run(`${site}/{district}`, { onProgress }, { RETAILERS_FORM });

    expect(report).toMatchObject({ ok: true, counts: { added: 308 }, precisions: { area: 308 } });
    expect(new Set((await stored()).map((shop) => shop.municipalityCode)).size).toBe(308);
    expect(requests).toHaveLength(308);
    expect(requests).toContainEqual({
      method: 'POST',
      url: '/42',
      body: 'c=4201&n=Lagoa&d=Ilha%20de%20S%C3%A3o%20Miguel',
    });
    expect(onProgress).toHaveBeenCalledWith('Fetching page 1 of 308: Águeda');
  });

  test('keeps the shops of a page that fails, but not of one that lists none', async () => {
    await run(save('all.csv', shopsAsCsv(SHOPS)));
    const odd = { '/0101': 403, '/1106': '<html>Em manutenção</html>', '/1312': listingPage([]) };
    const site = await serve(({ url }) => odd[url] ?? pageOf(url.slice(1)));

    expect(await run(`${site}/{municipality}`)).toMatchObject({
      ok: false,
      counts: { added: 0, deactivated: 1 },
      failedPages: [
        { municipalityCode: '0101', reason: expect.stringMatching(/Águeda.*status 403/) },
        { municipalityCode: '1106', reason: expect.stringContaining('no list of shops') },
      ],
    });
    const inactive = (await stored()).filter(({ active }) => !active);
    expect(inactive).toMatchObject([{ municipalityCode: '1312' }]);
  });

  test('is left in peace once it has only failed for a long time', async () => {
    await run(save('all.csv', shopsAsCsv(SHOPS)));
    const refuse = jest.fn(() => 403);
    const now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => now + (refuse.mock.calls.length ? 60_000 : 0));

    const running = run(`${await serve(refuse)}/{municipality}`, { allowRemovals: true });
    await expect(running).rejects.toThrow(/No page could be read.*status 403/);
    expect(refuse).toHaveBeenCalledTimes(10);
    expect((await stored()).filter(({ active }) => !active)).toEqual([]);
  });

  test('must name the municipality', async () => {
    const site = await serve(() => 404);
    await expect(run(`${site}/{district}`)).rejects.toThrow('add {municipality}');
  });
});

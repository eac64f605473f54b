import { drawSchema } from '@sorte-perto/domain/draw';
import { GAMES } from '@sorte-perto/domain/games';
import fc from 'fast-check';

import { madeUpDraw, madeUpDraws } from '../../../../dev/operator/madeUpDraws';
import { resultPage } from '../../../../dev/operator/resultPage';
import { resultsFeed } from '../../../../dev/operator/resultsFeed';
import { connect } from '../database/connect';
import { lastRun } from '../jobs/recordRun';

import { servedDraw } from './changedDraws';
import { importDraws } from './importDraws';
import { ingestDraws } from './ingestDraws';
import { LIVE_GAMES } from './standing';
import { draws } from './tables';
import { daysAgo, EXAMPLE_DRAW, pastDraws, setUpResultsRig } from './test/resultsRig';

const rig = setUpResultsRig();

const lastNight = (changes) => ({
  ...madeUpDraw('euromillions', daysAgo(1), 36),
  numbers: EXAMPLE_DRAW.numbers,
  extras: EXAMPLE_DRAW.extras,
  ...changes,
});

/** Runs the job on a site that shows `shown`, all of one game, and gives that game's outcome. */
async function ingestShown(...shown) {
  Object.assign(rig.site, { draws: shown, requests: [] });
  return (await rig.ingest(shown[0].game)).games[0];
}

const onPages = (change) => (body, request) =>
  request.subject === 'feed' ? body : change(body, request);
const onFeed = (change) => (body, request) => (request.subject === 'feed' ? change(body) : body);
const askedFor = () => rig.site.requests.flatMap(({ drawNumber }) => drawNumber ?? []);

test('the four games arrive as the site has them; a second run asks nine times and writes nothing', async () => {
  rig.site.draws = LIVE_GAMES.flatMap((game) => pastDraws(game, 3));
  expect((await rig.ingest()).ok).toBe(true);
  const stored = await rig.stored();
  expect(stored).toHaveLength(12);
  for (const { jackpot, publishedAt, ...shown } of rig.site.draws) {
    expect(stored).toContainEqual(expect.objectContaining(shown));
  }

  rig.site.requests = [];
  expect((await rig.ingest()).ok).toBe(true);
  expect(rig.site.requests).toHaveLength(9);
  expect(await rig.stored()).toEqual(stored);
});

test('pages change nothing in the same draws imported before', async () => {
  rig.site.draws = madeUpDraws(new Date('2026-01-10'));
  await importDraws(rig.db, rig.site.draws);
  const imported = await rig.stored();
  expect((await rig.ingest()).games.map(({ summary }) => summary)).toEqual(
    Array(4).fill('2 unchanged'),
  );
  expect(await rig.stored()).toEqual(imported);
});

test('R1: a page with no result fails visibly, writes nothing and stops no other game', async () => {
  rig.site.draws = [...pastDraws('euromillions', 2), ...pastDraws('totoloto', 1)];
  rig.site.fault = (body, { subject }) => (subject === 'euromillions' ? '<p>Manutenção</p>' : body);
  expect((await rig.ingest('euromillions', 'totoloto')).ok).toBe(false);
  expect(await rig.stored()).toMatchObject([{ game: 'totoloto' }]);
  expect(await lastRun(rig.db, 'draws:euromillions')).toMatchObject({
    ok: false,
    summary: 'the page has no result in it',
  });
  expect(await lastRun(rig.db, 'draws:totoloto')).toMatchObject({ ok: true, summary: '1 added' });
});

test('R2: a draw that fails once leaves a gap that the next run fills', async () => {
  const four = pastDraws('euromillions', 4);
  await ingestShown(four[0]);

  rig.site.fault = (body, { drawNumber }) => (drawNumber === '003/2024' ? 500 : body);
  const { ok, summary } = await ingestShown(...four);
  expect([ok, summary]).toEqual([false, expect.stringMatching(/003\/2024: .* status 500/)]);
  expect(await rig.storedNumbers()).toEqual(['004/2024', '002/2024', '001/2024']);

  rig.site.fault = undefined;
  expect(await ingestShown(...four)).toMatchObject({ ok: true });
  expect(askedFor()).toEqual(['003/2024', '002/2024']);
  expect(await rig.storedNumbers()).toEqual(['004/2024', '003/2024', '002/2024', '001/2024']);
  expect((await rig.stored())[0].jackpot).toBe(four[2].nextJackpot);
});

test('R3: no tiers, then 13, then none: the 13 stay, with one message in all', async () => {
  const tierCounts = [];
  for (const shown of [lastNight({ prizes: [] }), lastNight(), lastNight({ prizes: [] })]) {
    expect(await ingestShown(shown)).toMatchObject({ ok: true });
    tierCounts.push((await rig.stored())[0].prizes.length);
  }
  expect(tierCounts).toEqual([0, 13, 13]);
  expect(await rig.announced()).toHaveLength(1);
});

test('R4: a changed ball keeps the id and marks the draw corrected, with no second message', async () => {
  const shown = lastNight();
  await ingestShown(shown);
  const [{ id, publishedAt, correctedAt }] = await rig.stored();
  expect(correctedAt).toBeNull();

  const numbers = ['04', '11', '23', '37', '46'];
  expect(await ingestShown({ ...shown, numbers })).toMatchObject({ summary: '1 corrected' });
  expect(await rig.stored()).toMatchObject([
    { id, publishedAt, numbers, correctedAt: expect.any(Date) },
  ]);
  expect(await rig.announced()).toEqual([id]);
});

test('R5: impossible dates are refused with the reason, and 09/01 is 9 January', async () => {
  const shown = madeUpDraw('euromillions', '2026-01-09', 3);
  for (const date of ['09/01//2026', '31/02/2026']) {
    rig.site.fault = onPages((body) => body.replace('09/01/2026', date));
    expect((await ingestShown(shown)).summary).toContain(`"${date}" is not a real date`);
  }
  expect(await rig.stored()).toEqual([]);
  rig.site.fault = undefined;
  await ingestShown(shown);
  expect(await rig.stored()).toMatchObject([{ drawDate: '2026-01-09' }]);
});

test.each([
  [{ extras: [] }, 'expected 1 lucky number, found 0'],
  [{ extras: ['14'] }, 'the lucky number "14" is not between 1 and 13'],
  [{ numbers: ['1', '2', '3', '7', '7'] }, 'the number 07 appears twice'],
])('R6: a page with %j is refused, and its list is still followed', async (damage, reason) => {
  const [good, bad] = pastDraws('totoloto', 2);
  const { ok, summary } = await ingestShown(good, { ...bad, ...damage });
  expect([ok, summary]).toEqual([false, `1 added\n002/2024: ${reason}`]);
  expect(await rig.storedNumbers()).toEqual(['001/2024']);
});

test("R7: a new year's first draw follows the old year's last, and takes its forecast", async () => {
  const last = madeUpDraw('euromillions', '2024-12-31', 105);
  await ingestShown(last);
  await ingestShown(last, { ...madeUpDraw('euromillions', '2025-01-03', 1), prizes: [] });
  expect(await rig.stored()).toMatchObject([
    { drawNumber: '001/2025', jackpot: last.nextJackpot },
    { drawNumber: '105/2024' },
  ]);
});

test('R8: an unwon first prize with no forecast before it leaves the jackpot null', async () => {
  const unwon = { tier: '5+2', winners: 0, winnersPortugal: 0, amount: 0 };
  await ingestShown(lastNight({ prizes: lastNight().prizes.with(0, unwon) }));
  const [{ jackpot, prizes }] = await rig.stored();
  expect([jackpot, prizes[0]]).toEqual([null, unwon]);
});

test('R11: a first run announces only the newest draw, and a restart does not repeat it', async () => {
  const newest = lastNight();
  await ingestShown(madeUpDraw('euromillions', newest.drawDate, 35), newest);
  const db = await connect(rig.settings.DATABASE_URL);
  await ingestDraws({ db, settings: rig.settings }, ['euromillions']);
  await db.$client.end();
  expect(await rig.announced()).toEqual([expect.stringMatching(/-036$/)]);
});

test('a draw dated in the future is refused', async () => {
  expect((await ingestShown(lastNight({ drawDate: daysAgo(-2) }))).summary).toMatch(
    'in the future',
  );
  expect(await rig.stored()).toEqual([]);
});

test('an answer with another draw than the one asked for is refused', async () => {
  const [first, second, third] = pastDraws('totoloto', 3);
  rig.site.fault = (body, { drawNumber }) => (drawNumber ? resultPage(first, []) : body);
  expect((await ingestShown(second, third)).summary).toMatch('answered with draw 001/2024 instead');
  expect(await rig.storedNumbers()).toEqual(['003/2024']);
});

test('a broken prize table is stored as pending, reported and revisited', async () => {
  const three = pastDraws('totoloto', 3);
  rig.site.fault = (body, { drawNumber }) =>
    drawNumber === '001/2024' ? body.replace(/,\d\d&nbsp;/, ',5') : body;
  const { ok, summary } = await ingestShown(...three);
  expect([ok, summary]).toEqual([false, expect.stringMatching(/001\/2024: .* is not an amount/)]);
  expect((await rig.stored())[2]).toMatchObject({ numbers: three[0].numbers, prizes: [] });

  rig.site.fault = undefined;
  expect(await ingestShown(...three)).toMatchObject({ ok: true });
  expect(askedFor()).toEqual(['001/2024', '002/2024']);
  expect((await rig.stored())[2].prizes).toEqual(three[0].prizes);
});

test('a draw is read once more when it leaves the front page', async () => {
  const [first, second] = pastDraws('milhao', 2);
  await ingestShown(first);
  const { summary } = await ingestShown({ ...first, numbers: ['PTM09893'] }, second);
  expect(summary).toBe('1 added, 1 corrected');
});

test('claimable draws are rechecked one a run, so a correction to any of them arrives', async () => {
  const lapsed = madeUpDraw('totoloto', '2023-10-04', 80);
  const [first, ...later] = pastDraws('totoloto', 4);
  await ingestShown(lapsed, first, ...later);

  const corrected = { ...first, numbers: EXAMPLE_DRAW.numbers };
  const runs = [];
  while (runs.length < 4) {
    const { summary } = await ingestShown(lapsed, corrected, ...later);
    runs.push([...askedFor(), summary]);
  }
  expect(runs).toEqual([
    ['003/2024', '2 unchanged'],
    ['002/2024', '2 unchanged'],
    ['001/2024', '1 corrected, 1 unchanged'],
    ['003/2024', '2 unchanged'],
  ]);
});

test('a recheck that fails is mentioned, and does not fail the run', async () => {
  const two = pastDraws('totoloto', 2);
  await ingestShown(...two);
  rig.site.fault = (body, { drawNumber }) => (drawNumber ? 403 : body);
  expect(await ingestShown(...two)).toMatchObject({
    ok: true,
    summary: expect.stringMatching(/recheck of 001\/2024: .* status 403/),
  });
});

test('past draws on a slow site are left for the next run', async () => {
  const four = pastDraws('totoloto', 4);
  const clock = jest.spyOn(Date, 'now');
  rig.site.fault = (body, { drawNumber }) => {
    if (drawNumber) clock.mockReturnValue(Date.now() + 3 * 60_000);
    return body;
  };
  const { ok, summary } = await ingestShown(...four).finally(() => clock.mockRestore());
  expect([ok, summary]).toEqual([false, expect.stringContaining('002/2024 and older: left for')]);

  rig.site.fault = undefined;
  expect(await ingestShown(...four)).toMatchObject({ ok: true, summary: '2 added, 2 unchanged' });
});

test('Joker has no page to ingest', async () => {
  await expect(rig.ingest('joker')).rejects.toThrow('no page for joker');
  expect(rig.site.requests).toEqual([]);
});

describe('the feed', () => {
  test.each(LIVE_GAMES)('holds back a %s draw for as long as it has another key', async (game) => {
    const [first, second] = pastDraws(game, 2);
    rig.site.fault = onFeed(() => resultsFeed([{ ...second, numbers: first.numbers }]));
    const { ok, summary } = await ingestShown(first, second);
    expect([ok, summary]).toEqual([false, expect.stringContaining('held back')]);
    expect(await rig.storedNumbers()).toEqual([first.drawNumber]);

    rig.site.fault = undefined;
    expect(await ingestShown(first, second)).toMatchObject({ ok: true });
    expect(await rig.stored()).toHaveLength(2);
  });

  test.each([
    ['is down', () => 503],
    ['is a login page', () => '<html>Wi-Fi</html>'],
    ['is cut inside a ball', (body) => body.slice(0, body.indexOf('+ 3 12') + '+ 3 1'.length)],
    ['has an impossible key', (body) => body.replace('+ 3 12', '+ 3')],
    ['is behind', () => resultsFeed(pastDraws('euromillions', 1))],
  ])('blocks nothing when it %s', async (_, change) => {
    rig.site.fault = onFeed(change);
    expect(await ingestShown(lastNight({ extras: ['03', '12'] }))).toMatchObject({ ok: true });
    expect(await rig.stored()).toHaveLength(1);
  });
});

test('cut and garbled pages never crash the job or store an invalid draw', async () => {
  const KEY_PATTERNS = {
    euromillions: /^((0[1-9]|[1-4]\d|50) ){5}\+( (0[1-9]|1[0-2])){2}$/,
    totoloto: /^((0[1-9]|[1-4]\d) ){5}\+ (0[1-9]|1[0-3])$/,
    milhao: /^[A-Z]{3}\d{5} \+$/,
    totobola: /^([1X2] ){13}\+( [1X2])?$/,
  };
  const place = fc.noBias(fc.nat(10_000));
  const junk = fc.constantFrom(...'<>/+.,0 9X\0é', '', '</li>', '<ul>', '</div>', '&euro;', '<!--');
  const edits = fc.array(fc.tuple(place, fc.nat(12), junk), { minLength: 1, maxLength: 4 });
  const seen = new Set();

  async function holds(game, changes, cutAt) {
    await rig.db.delete(draws);
    rig.site.fault = (body, { subject }) => {
      if (subject === 'feed') return 404;
      const letters = [...body];
      for (const [at, removed, added] of changes) letters.splice(at % body.length, removed, added);
      return letters.slice(0, cutAt).join('');
    };
    const { ok, summary } = await ingestShown(...pastDraws(game, 1));
    expect(summary).not.toMatch(/undefined|Cannot read|is not a function|invalid input syntax/);

    const [stored] = await rig.stored();
    seen.add(stored ? stored.prizes.length > 0 : 'refused');
    if (!stored) return expect(ok).toBe(false);
    const { numbers, extras, prizes } = drawSchema.parse(servedDraw(stored));
    expect([...numbers, '+', ...extras].join(' ')).toMatch(KEY_PATTERNS[game]);
    if (GAMES[game].key.kind === 'balls') expect([...new Set(numbers)].sort()).toEqual(numbers);
    expect([0, GAMES[game].tiers.length]).toContain(prizes.length);
    for (const { winners, amount, refund } of prizes)
      expect(amount > 0).toBe(winners > 0 && !refund);
  }

  const property = fc.asyncProperty(fc.constantFrom(...LIVE_GAMES), edits, place, holds);
  await fc.assert(property, { seed: 2026, numRuns: 150 });
  expect(seen).toEqual(new Set(['refused', false, true]));
});

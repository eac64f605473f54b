import { madeUpDraw, madeUpDraws } from '../../../../dev/operator/madeUpDraws';
import { resultsFeed } from '../../../../dev/operator/resultsFeed';
import { importDraws } from '../draws/importDraws';
import { setUpResultsRig } from '../draws/test/resultsRig';

import { readStatus } from './readStatus';
import { recordRun } from './recordRun';
import { jobRuns, workerHeartbeat } from './tables';

const rig = setUpResultsRig();
const FRIDAY_NOON = new Date('2026-10-16T12:00:00+01:00');
const hoursLater = (hours) => new Date(FRIDAY_NOON.getTime() + hours * 3_600_000);

beforeEach(async () => {
  rig.site.draws = madeUpDraws(FRIDAY_NOON, '2026-09-25');
  await importDraws(rig.db, rig.site.draws, FRIDAY_NOON);
});

/** What needs attention at `now`, if every recorded run was made on Friday at noon. */
async function trouble(now = FRIDAY_NOON) {
  await rig.db.update(jobRuns).set({ finishedAt: FRIDAY_NOON });
  const findings = await readStatus(rig, now);
  return Object.fromEntries(findings.filter(({ ok }) => !ok).map((one) => [one.subject, one.text]));
}

test('all is well with current results, no Joker draws and no retailer source', async () => {
  expect(await trouble()).toEqual({});
  expect(await readStatus(rig, FRIDAY_NOON)).toEqual(
    expect.arrayContaining([
      { subject: 'euromillions', ok: true, text: '082/2026 of 2026-10-13' },
      { subject: 'joker', ok: true, text: 'no draws, suspended since 2017-08-06' },
      { subject: 'retailers', ok: true, text: expect.stringMatching(/^not set up/) },
    ]),
  );
});

test('R1: a result that has not come is overdue by the next morning', async () => {
  expect(await trouble(hoursLater(12))).toEqual({});
  expect(await trouble(hoursLater(20))).toEqual({
    euromillions: expect.stringContaining('OVERDUE: the result of 2026-10-16'),
  });
});

test('Totobola is overdue only when the feed names a newer contest', async () => {
  expect(await trouble(hoursLater(24 * 30))).not.toHaveProperty('totobola');
  const feed = resultsFeed([madeUpDraw('totobola', '2026-10-18', 42)]);
  rig.site.fault = (body, { subject }) => (subject === 'feed' ? feed : body);
  await rig.ingest('milhao');
  expect((await trouble()).totobola).toContain('OVERDUE: 42/2026, which the feed names');
});

test('a stored draw is not awaited after a test draw with a lower number', async () => {
  await rig.ingest('milhao');
  const testDraw = { ...madeUpDraw('totoloto', '2026-10-16', 1), drawNumber: '036/2024' };
  await importDraws(rig.db, [testDraw], FRIDAY_NOON);
  expect(await trouble()).toEqual({});
});

test('pending prizes are overdue after three days, except for Joker', async () => {
  const pending = (game) => ({ ...madeUpDraw(game, '2026-10-16', 10), prizes: [] });
  await importDraws(rig.db, [pending('milhao'), pending('joker')], FRIDAY_NOON);
  expect(await trouble(hoursLater(3 * 24))).not.toHaveProperty('milhao');
  const { milhao, joker } = await trouble(hoursLater(4 * 24));
  expect([milhao, joker]).toEqual([expect.stringContaining('the prizes of 010/2026'), undefined]);
});

test('a job that threw is failing until its next good run', async () => {
  const failing = () => Promise.reject(new Error('the list\0 is empty'));
  await expect(recordRun(rig.db, 'retailers', failing)).rejects.toThrow('is empty');
  expect(await trouble()).toEqual({
    retailers: expect.stringMatching('FAILED, the list is empty'),
  });
  await recordRun(rig.db, 'retailers', async () => ({ ok: true, summary: '5000 listed' }));
  expect(await trouble()).toEqual({});
});

test('a job that has not run for over a day is late', async () => {
  await recordRun(rig.db, 'draws:milhao', async () => ({ ok: true, summary: '1 unchanged' }));
  expect(await trouble(hoursLater(25))).not.toHaveProperty('draws:milhao');
  expect((await trouble(hoursLater(27)))['draws:milhao']).toMatch(/^LATE/);
});

test('a worker that has gone silent is noticed', async () => {
  await rig.db.insert(workerHeartbeat).values({ beatAt: FRIDAY_NOON });
  expect(await trouble(hoursLater(0.05))).toEqual({});
  expect(await trouble(hoursLater(0.1))).toEqual({
    worker: expect.stringMatching(/^STOPPED.*12:00/),
  });
});

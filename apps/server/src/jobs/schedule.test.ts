import { resultsSlot, retailersSlot } from './schedule';

const HALF_HOUR_MS = 30 * 60_000;

/** The moments of a day's half-hourly checks at which a new slot has begun. */
function runsOn(midnight, slotAt) {
  const checks = Array.from(
    { length: 48 },
    (_, index) => Date.parse(midnight) + index * HALF_HOUR_MS,
  );
  return checks
    .filter((check) => slotAt(new Date(check + 5000)).getTime() === check)
    .map((check) => new Date(check).toISOString());
}

const resultRuns = (day, standing) =>
  runsOn(`${day}T00:00+01:00`, (now) => resultsSlot({ withoutPrizes: [], ...standing }, now))
    .length;

const upTo = (game, drawDate) => ({ game, newest: { drawDate } });
const pending = (game, drawDate) => ({ ...upTo(game, drawDate), withoutPrizes: [{ drawDate }] });
const namedByFeed = {
  ...upTo('totobola', '2026-10-04'),
  awaited: { firstSeenAt: new Date('2026-10-12T10:00Z') },
};

test.each([
  ['a draw day', '2026-10-16', upTo('euromillions', '2026-10-16'), 48],
  ['another day', '2026-10-17', upTo('euromillions', '2026-10-16'), 1],
  ['the last Friday of the month', '2026-09-25', upTo('milhao', '2026-08-28'), 48],
  ['another Friday', '2026-09-18', upTo('milhao', '2026-08-28'), 1],
  ['the third day without a result', '2026-09-28', upTo('milhao', '2026-08-28'), 48],
  ['the fourth day without a result', '2026-09-29', upTo('milhao', '2026-08-28'), 1],
  ['the third day without prizes', '2026-09-28', pending('milhao', '2026-09-25'), 48],
  ['the fourth day without prizes', '2026-09-29', pending('milhao', '2026-09-25'), 1],
  [
    'the Monday after a week that Totobola skipped',
    '2026-10-12',
    upTo('totobola', '2026-10-04'),
    1,
  ],
  ['the third day after the feed named a contest', '2026-10-15', namedByFeed, 48],
  ['the fourth day after the feed named a contest', '2026-10-16', namedByFeed, 1],
])('results on %s', (_, day, standing, runs) => {
  expect(resultRuns(day, standing)).toBe(runs);
});

test("the daily run keeps to Lisbon's clocks when they change", () => {
  const standing = { ...upTo('milhao', '2026-09-25'), withoutPrizes: [] };
  const runs = (day) => runsOn(`${day}T00:00Z`, (now) => resultsSlot(standing, now));
  expect(runs('2026-10-24')).toEqual(['2026-10-24T10:00:00.000Z']);
  expect(runs('2026-10-25')).toEqual(['2026-10-25T11:00:00.000Z']);
});

test('retailers are due once a week', () => {
  const week = [11, 12, 13, 14, 15, 16, 17].map((day) => `2026-10-${day}T00:00Z`);
  expect(week.flatMap((day) => runsOn(day, retailersSlot))).toEqual(['2026-10-12T04:00:00.000Z']);
});

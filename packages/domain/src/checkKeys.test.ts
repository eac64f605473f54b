import { checkKeys, outcomesInDraw, winsToCollect } from './checkKeys';
import { balls, draw, key, MORNING_AFTER, prizes } from './test/samples';

const LOSING = '01 02 03 05 06 + 01 02';
const states = (saved, draws, now = MORNING_AFTER) =>
  checkKeys([saved], draws, new Date(now))[0].outcomes.map(({ day, state }) => `${day} ${state}`);

test('a missing result is never "no prize"', () => {
  expect(states(key(LOSING), [], '2024-05-03T12:00Z')).toEqual(['2024-05-03 notDrawn']);
  expect(states(key(LOSING), [])).toEqual(['2024-05-03 notDownloaded']);
  expect(states(key(LOSING), [draw()])).toEqual(['2024-05-03 noPrize']);
});

test('a standing key has each draw of its weekdays, gaps included, up to the next one', () => {
  const standing = (weekdays) => key(LOSING, { from: '2024-04-27', until: null, weekdays });
  expect(states(standing([2, 5]), [draw()])).toEqual([
    '2024-05-07 notDrawn',
    '2024-05-03 noPrize',
    '2024-04-30 notDownloaded',
  ]);
  expect(states(standing([5]), [draw()])).toEqual(['2024-05-10 notDrawn', '2024-05-03 noPrize']);
});

test('a code is checked against every draw from its purchase to its monthly one', () => {
  const code = key('JHG04555', { game: 'milhao', from: '2026-04-25', until: '2026-05-29' });
  const milhao = (drawNumber, drawDate) =>
    draw({ game: 'milhao', drawNumber, drawDate, ...balls('JHG04555') });
  const draws = [milhao('005/2026', '2026-05-12'), milhao('004/2026', '2026-04-24')];
  expect(states(code, draws, '2026-05-20')).toEqual(['2026-05-29 notDrawn', '2026-05-12 won']);
});

test('a gap in the numbering shows that a code may have missed an extra draw', () => {
  const code = key('JHG04555', { game: 'milhao', from: '2026-04-25', until: '2026-05-29' });
  const misses = (drawNumber) => {
    const april = draw({ game: 'milhao', drawNumber: '004/2026', drawDate: '2026-04-24' });
    const may = draw({ game: 'milhao', drawNumber, drawDate: '2026-05-29' });
    return checkKeys([code], [may, april], new Date('2026-06-01'))[0].missesExtraDraw;
  };
  expect([misses('005/2026'), misses('006/2026')]).toEqual([false, true]);
});

describe('amounts', () => {
  const totalOf = (saved, fields) => outcomesInDraw([saved], draw(fields))[0].total;
  const multiple = key('01 02 04 11 23 37 + 03 09');

  test('add up to the cent, with stamp duty on each bet', () => {
    expect(totalOf(multiple, { prizes: prizes({ '4+2': 930.45, '3+2': 45.55 }) })).toEqual({
      gross: 2043.1,
      net: 2043.1,
    });
    expect(totalOf(multiple, { prizes: prizes({ '4+2': 6000, '3+2': 2000 }) })).toEqual({
      gross: 20_000,
      net: 19_600,
    });
  });

  test.each([
    ['prizes are pending', []],
    ['a tier is missing', prizes({ '4+2': 930.45 })],
    [
      'the table shows a tier as unwon',
      [{ tier: '4+2', winners: 0, amount: 99 }, ...prizes({ '3+2': 45 })],
    ],
  ])('are not invented when %s', (_, table) => {
    expect(totalOf(multiple, { prizes: table })).toBeNull();
  });

  test('the lucky number returns the stake of every bet', () => {
    const sixBets = key('01 02 03 05 06 07 + 03', { game: 'totoloto' });
    expect(totalOf(sixBets, { game: 'totoloto', extras: ['03'], prizes: [] })).toEqual({
      gross: 6,
      net: 6,
    });
  });
});

test('a win is to be collected until it is ticked or its last day has passed', () => {
  const winner = key('01 02 03 04 11 + 01 02');
  const waiting = (saved, today) =>
    winsToCollect(checkKeys([saved], [draw()], MORNING_AFTER), today).length;
  expect(waiting(winner, '2024-08-01')).toBe(1);
  expect(waiting(winner, '2024-08-02')).toBe(0);
  expect(waiting({ ...winner, collected: ['036/2024'] }, '2024-05-04')).toBe(0);
});

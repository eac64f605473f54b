import fc from 'fast-check';

import { countBets, createTierCounter } from './bets';
import { ballText } from './draw';
import { balls, draw } from './test/samples';

const tiersWon = (game, marked, drawn) =>
  Object.fromEntries(
    createTierCounter(game, marked)(drawn).map(({ tier, bets }) => [tier.id, bets]),
  );

test.each([
  ['a multiple', '01 02 04 11 23 37 + 03 09', { '4+2': 2, '3+2': 4 }],
  ['2+0', '01 02 03 04 11 + 01 02', { '2+0': 1 }],
  ['1+2', '01 02 03 04 05 + 03 09', { '1+2': 1 }],
  ['1+1', '01 02 03 04 05 + 03 10', {}],
  ['0+2', '01 02 03 05 06 + 03 09', {}],
  ['R9: stars are not numbers', '03 09 20 30 40 + 04 11', {}],
])('%s: %s wins %j', (_, marked, tiers) => {
  expect(tiersWon('euromillions', balls(marked), draw())).toEqual(tiers);
});

test('three Totoloto numbers and the lucky number win that tier and the refund', () => {
  const won = tiersWon('totoloto', balls('01 02 12 13 17 + 11'), balls('12 13 17 38 45 + 11'));
  expect(won).toEqual({ 3: 1, lucky: 1 });
});

const combinations = (items, size) =>
  size === 0
    ? [[]]
    : items.flatMap((item, at) =>
        combinations(items.slice(at + 1), size - 1).map((rest) => [item, ...rest]),
      );

test.each([
  [
    'euromillions',
    2,
    (hits, stars) => (hits >= 2 || (hits === 1 && stars === 2) ? [`${hits}+${stars}`] : []),
  ],
  [
    'totoloto',
    1,
    (hits, lucky) => [hits === 5 && lucky ? '5+1' : hits >= 2 && hits, lucky && 'lucky'],
  ],
])('any %s multiple wins what its bets win one by one', (game, extraCount, tiersOfBet) => {
  const some = (highest, minLength, maxLength) =>
    fc.subarray(
      Array.from({ length: highest }, (_, index) => ballText(index + 1)),
      { minLength, maxLength },
    );
  const multiple = fc.record({ numbers: some(16, 5, 10), extras: some(7, extraCount, 5) });
  const result = fc.record({ numbers: some(16, 5, 5), extras: some(7, extraCount, extraCount) });

  fc.assert(
    fc.property(multiple, result, (marked, drawn) => {
      const hits = (part, size) =>
        combinations(marked[part], size).map(
          (bet) => bet.filter((ball) => drawn[part].includes(ball)).length,
        );
      const bets = hits('numbers', 5).flatMap((numbers) =>
        hits('extras', extraCount).map((extras) => tiersOfBet(numbers, extras)),
      );
      const expected = {};
      for (const tier of bets.flat().filter(Boolean)) expected[tier] = (expected[tier] ?? 0) + 1;

      expect(countBets(game, marked)).toBe(bets.length);
      expect(tiersWon(game, marked, drawn)).toEqual(expected);
    }),
    { seed: 7, numRuns: 300 },
  );
});

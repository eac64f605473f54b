import fc from 'fast-check';

import { afterStampDuty, lastClaimDay, payoutPlace, splitAmong, toCents } from './payout';

test.each([
  [3.67, 3.67],
  [5000, 5000],
  [20_000, 17_000],
  [154_533.08, 124_626.46],
  [1_000_000, 801_000],
])('€%d pays €%d', (gross, net) => expect(afterStampDuty(gross)).toBe(net));

test('a draw of 2024-12-27 can be claimed until 2025-03-27', () => {
  expect(lastClaimDay('2024-12-27')).toBe('2025-03-27');
});

test.each([
  [150, 'retailer'],
  [150.01, 'transfer'],
  [1999.99, 'transfer'],
  [2000, 'transferWithId'],
  [4999.99, 'transferWithId'],
  [5000, 'gamesDepartment'],
])('€%d is paid by: %s', (euros, place) => expect(payoutPlace(euros)).toBe(place));

test('€100 among seven is four shares of €14.29 and three of €14.28', () => {
  expect(splitAmong(100, 7)).toEqual([
    { people: 4, euros: 14.29 },
    { people: 3, euros: 14.28 },
  ]);
});

test('shares always add up to the cent', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 25e9 }),
      fc.integer({ min: 1, max: 999 }),
      (cents, people) => {
        const each = splitAmong(cents / 100, people).flatMap((share) =>
          Array(share.people).fill(toCents(share.euros)),
        );
        expect(each).toHaveLength(people);
        expect(each.reduce((sum, share) => sum + share)).toBe(cents);
      },
    ),
    { seed: 7 },
  );
});

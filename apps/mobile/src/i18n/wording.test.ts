import { outcomesInDraw } from '@sorte-perto/domain/checkKeys';
import { GAMES } from '@sorte-perto/domain/games';
import { draw, key, prizes } from '@sorte-perto/domain/test/samples';

import enStrings from '../../locales/en.json';
import ptStrings from '../../locales/pt.json';

import { sharedDrawText, spokenKey, tierName } from './drawText';
import { outcomeSummary, sharedWinText } from './outcomeText';
import { wordingFor } from './wording';

const pt = wordingFor('pt');
const en = wordingFor('en');

test('both languages have the same strings, with the same blanks to fill', () => {
  const blanks = (strings) =>
    JSON.parse(JSON.stringify(strings), (_, value) =>
      typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value,
    );
  expect(blanks(ptStrings)).toEqual(blanks(enStrings));
});

test.each([
  [4, '0 m', '0 m'],
  [346, '350 m', '350 m'],
  [994, '990 m', '990 m'],
  [996, '1.0 km', '1,0 km'],
  [12_340, '12.3 km', '12,3 km'],
])('%d metres read %s', (metres, english, portuguese) => {
  expect([en.distance(metres), pt.distance(metres)]).toEqual([english, portuguese]);
});

test('money and plurals are those of Portugal, not of Brazil', () => {
  expect(pt.euros(154_533.08).replace(/\s/g, ' ')).toBe('154 533,08 €');
  expect(en.euros(59_000_000)).toBe('€59,000,000');
  expect(pt.t('keys.bets', { count: 0 })).toBe('0 apostas');
});

test('tiers are named in words', () => {
  const names = (game) => GAMES[game].tiers.map(({ id }) => tierName(pt, game, id));
  expect(names('totoloto')).toEqual([
    '5 números + Número da Sorte',
    '5 números',
    '4 números',
    '3 números',
    '2 números',
    'Número da Sorte',
  ]);
  expect(names('totobola')).toEqual(['Super 14', '1.º prémio', '2.º prémio', '3.º prémio']);
  expect(tierName(en, 'euromillions', '1+2')).toBe('1 number + 2 stars');
});

test('a screen reader hears a key as one sentence', () => {
  expect(spokenKey(en, 'euromillions', draw())).toBe(
    'Numbers: 4, 11, 23, 37 and 45; Stars: 3 and 9',
  );
});

test('R8: an unknown jackpot and an unwon tier are said in words, never as €0', () => {
  expect(sharedDrawText(en, draw({ jackpot: null })).split('\n')).toEqual([
    'EuroMillions · Draw 036/2024',
    'Friday 3 May 2024',
    '4 11 23 37 45 + 3 9',
    "This draw's jackpot: Not available",
    '',
    '5 numbers + 2 stars: No winners',
    '',
    'Only your receipt and the official results count.',
  ]);
});

test("a group's message has the net amount, each share, the place and the deadline", () => {
  const group = key('04 11 23 37 45 + 01 02', { groupSize: 7 });
  const [win] = outcomesInDraw([group], draw({ prizes: prizes({ '5+0': 20_000 }) }));
  expect(sharedWinText(en, win).split('\n').slice(6, 11)).toEqual([
    '5 numbers: €20,000',
    'After stamp duty: €17,000',
    'Group of 7: 1 share of €2,428.58 and 6 shares of €2,428.57',
    'Last day to claim: 1 August 2024',
    expect.stringContaining('Games Department'),
  ]);
});

test('after an extra draw, a losing code is told to wait for its monthly one', () => {
  const code = key('JHG04555', { game: 'milhao', until: '2024-05-31' });
  const outcomes = outcomesInDraw([code], draw({ game: 'milhao', numbers: ['ABC01234'] }));
  expect(outcomeSummary(en, outcomes)).toMatch(/Keep the receipt for Fri 31 May$/);
});

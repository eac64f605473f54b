import { Weekday, type Day } from './days';

/** Games that have results, in the order that screens list them. */
export const GAME_IDS = ['euromillions', 'totoloto', 'milhao', 'joker', 'totobola'] as const;
export type GameId = (typeof GAME_IDS)[number];

/** Placard is sold by retailers and has no draws. */
export const SOLD_GAME_IDS = [...GAME_IDS, 'placard'] as const;
export type SoldGameId = (typeof SOLD_GAME_IDS)[number];

/** `count` different balls, numbered from 1 to `highest`. */
export interface BallSet {
  count: number;
  highest: number;
}

export interface BallsShape {
  kind: 'balls';
  numbers: BallSet;
  extras: BallSet;
  extraKind: 'star' | 'lucky';
}

export type KeyShape =
  | BallsShape
  | { kind: 'code'; letters: number; digits: number }
  | { kind: 'digits'; count: number }
  | { kind: 'signs'; atLeast: number; signs: readonly string[] };

/** Stands for the sign of a cancelled match, which is right for every bet. */
export const CANCELLED_MATCH = '*';

export const SUPER_14_TIER = 'super14';

export interface Tier {
  /** The value of `PrizeTier.tier`. */
  id: string;
  /** What one bet must hit. A bet takes the first tier that fits; a missing count means any. */
  hits?: { numbers?: number; extras?: number };
  /** Returns the stake, on top of any other prize. */
  refund?: true;
}

export type Calendar =
  | { kind: 'weekly'; weekdays: readonly number[] }
  /** The last such weekday of each month, and now and then an extra one. */
  | { kind: 'monthly'; weekdays: readonly number[] }
  /** Skips some weeks, so the calendar alone cannot say that a draw took place. */
  | { kind: 'irregular'; weekdays: readonly number[] }
  | { kind: 'suspended'; weekdays: readonly number[]; since: Day };

export interface Game {
  key: KeyShape;
  /** Best first, as the operator lists them. */
  tiers: readonly Tier[];
  calendar: Calendar;
  /** Whether an unwon first prize is carried to the next draw. */
  rollsOver: boolean;
  /** Euros a bet, where a tier refunds it. */
  stake?: number;
}

const exactly = (numbers: number, extras: number): Tier => ({
  id: `${numbers}+${extras}`,
  hits: { numbers, extras },
});
const numbersOnly = (numbers: number): Tier => ({ id: `${numbers}`, hits: { numbers } });
const ranked = (count: number): Tier[] =>
  Array.from({ length: count }, (_, index) => ({ id: `${index + 1}` }));

export const GAMES: Readonly<Record<GameId, Game>> = {
  euromillions: {
    key: {
      kind: 'balls',
      numbers: { count: 5, highest: 50 },
      extras: { count: 2, highest: 12 },
      extraKind: 'star',
    },
    // prettier-ignore
    tiers: [
      exactly(5, 2), exactly(5, 1), exactly(5, 0), exactly(4, 2), exactly(4, 1),
      exactly(3, 2), exactly(4, 0), exactly(2, 2), exactly(3, 1), exactly(3, 0),
      exactly(1, 2), exactly(2, 1), exactly(2, 0),
    ],
    calendar: { kind: 'weekly', weekdays: [Weekday.tuesday, Weekday.friday] },
    rollsOver: true,
  },
  totoloto: {
    key: {
      kind: 'balls',
      numbers: { count: 5, highest: 49 },
      extras: { count: 1, highest: 13 },
      extraKind: 'lucky',
    },
    tiers: [
      exactly(5, 1),
      ...[5, 4, 3, 2].map(numbersOnly),
      { id: 'lucky', hits: { extras: 1 }, refund: true },
    ],
    calendar: { kind: 'weekly', weekdays: [Weekday.wednesday, Weekday.saturday] },
    rollsOver: true,
    stake: 1,
  },
  milhao: {
    key: { kind: 'code', letters: 3, digits: 5 },
    tiers: ranked(1),
    calendar: { kind: 'monthly', weekdays: [Weekday.friday] },
    rollsOver: false,
  },
  joker: {
    key: { kind: 'digits', count: 7 },
    tiers: ranked(6),
    calendar: { kind: 'suspended', weekdays: [], since: '2017-08-06' },
    rollsOver: true,
  },
  totobola: {
    key: { kind: 'signs', atLeast: 13, signs: ['1', 'X', '2'] },
    tiers: [{ id: SUPER_14_TIER }, ...ranked(3)],
    calendar: { kind: 'irregular', weekdays: [Weekday.sunday] },
    rollsOver: true,
  },
};

export const isGameId = (value: unknown): value is GameId => GAME_IDS.some((id) => id === value);

import { z } from 'zod';

import { GAME_IDS } from './games';

export const gameIdSchema = z.enum(GAME_IDS);

const count = z.int().nonnegative();
const euros = z.number().nonnegative();

export const prizeTierSchema = z.object({
  tier: z.string().describe('A tier id of the table of games, such as 5+2'),
  winners: count.describe('In all countries'),
  amount: euros.describe('Euros for each winner; 0 when the tier is unwon or a refund'),
  winnersPortugal: count.optional().describe('Only where the game is played abroad too'),
  refund: z.boolean().optional().describe('The prize is the stake'),
});
export type PrizeTier = z.infer<typeof prizeTierSchema>;

export const drawSchema = z.object({
  id: z.string(),
  game: gameIdSchema,
  drawDate: z.iso.date(),
  drawNumber: z.string(),
  numbers: z.array(z.string()),
  extras: z.array(z.string()),
  jackpot: euros.nullable().describe("This draw's own first prize"),
  nextJackpot: euros.nullable().describe('The forecast for the next draw'),
  prizes: z.array(prizeTierSchema).describe('Empty until the prizes are published'),
  matches: z.array(z.string()).describe("Totobola's fixtures in key order; empty when unknown"),
  publishedAt: z.iso.datetime(),
  correctedAt: z.iso.datetime().nullable().describe('When the drawn numbers last changed'),
  updatedAt: z.iso.datetime(),
});
export type Draw = z.infer<typeof drawSchema>;

export type DrawnKey = Pick<Draw, 'numbers' | 'extras'>;

/** Balls are stored as two digits, so that they sort and compare as text. */
export const ballText = (ball: number | string): string => String(ball).padStart(2, '0');

/** The 36 of `036/2024`. */
export const ordinalOf = (drawNumber: string): number => parseInt(drawNumber, 10);

export const yearOf = (drawNumber: string): number => Number(drawNumber.slice(-4));

type Dated = Pick<Draw, 'drawDate' | 'drawNumber'>;

/** By date, because draw numbers start again each year. */
export function newestFirst(a: Dated, b: Dated): number {
  if (a.drawDate !== b.drawDate) return a.drawDate < b.drawDate ? 1 : -1;
  return ordinalOf(b.drawNumber) - ordinalOf(a.drawNumber);
}

import { z } from 'zod';

import { addDays, type Day } from './days';
import { gameIdSchema } from './draw';
import { GAME_IDS, GAMES, type GameId } from './games';

export const KEY_LIMITS = { nameLength: 40, markedNumbers: 12, groupSize: 999 } as const;

/** The games whose keys the app can check. */
export const KEY_GAMES = GAME_IDS.filter((game) =>
  ['balls', 'code'].includes(GAMES[game].key.kind),
);

/** What was played over one stretch of days. */
const playSchema = z.object({
  numbers: z.array(z.string()),
  extras: z.array(z.string()),
  from: z.iso.date(),
  until: z.iso.date().nullable(),
  /** Null when the key is not a standing one. */
  weekdays: z.array(z.int()).nullable(),
  groupSize: z.int().positive(),
});
export type Play = z.infer<typeof playSchema>;

export const savedKeySchema = z.object({
  id: z.string(),
  game: gameIdSchema,
  name: z.string(),
  play: playSchema,
  /** What a standing key was before each change, newest first. */
  earlierPlays: z.array(playSchema),
  /** The numbers of the draws whose prize has been collected. */
  collected: z.array(z.string()),
});
export type SavedKey = z.infer<typeof savedKeySchema>;

/** A code as draws store it, from any case or spacing; null if it is not one. */
export function readCode(game: GameId, typed: string): string | null {
  const shape = GAMES[game].key;
  if (shape.kind !== 'code') return null;
  const code = typed.replace(/[\s.-]/g, '').toUpperCase();
  return new RegExp(`^[A-Z]{${shape.letters}}\\d{${shape.digits}}$`).test(code) ? code : null;
}

const termsOf = ({ numbers, extras, weekdays, groupSize }: Play): string =>
  JSON.stringify([numbers, extras, weekdays, groupSize]);

/** Plays `next` from `firstOpenDay` on, and leaves every earlier draw as it was played. */
export function changeStandingKey(key: SavedKey, next: Play, firstOpenDay: Day): SavedKey {
  if (key.play.until === null && termsOf(key.play) === termsOf(next)) return key;
  const { play, earlierPlays } = stopStandingKey(key, firstOpenDay);
  return {
    ...key,
    play: { ...next, from: firstOpenDay, until: null },
    earlierPlays: [play, ...earlierPlays],
  };
}

export function stopStandingKey(key: SavedKey, firstOpenDay: Day): SavedKey {
  return { ...key, play: { ...key.play, until: key.play.until ?? addDays(firstOpenDay, -1) } };
}

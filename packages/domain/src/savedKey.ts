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

const endingBefore = (day: Day, play: Play): Play =>
  play.until !== null && play.until < day ? play : { ...play, until: addDays(day, -1) };

function playFrom(key: SavedKey, play: Play): SavedKey {
  const earlierPlays = [key.play, ...key.earlierPlays]
    .filter(({ from }) => from < play.from)
    .map((earlier) => endingBefore(play.from, earlier));
  return { ...key, play, earlierPlays };
}

/** Plays `next` from its first day on, and leaves every earlier draw as it was played. */
export function changeStandingKey(key: SavedKey, next: Play): SavedKey {
  const { from, until } = key.play;
  if (next.from >= from && termsOf(next) === termsOf(key.play)) return key;
  const staysStopped = until !== null && next.from <= until;
  return playFrom(key, { ...next, until: staysStopped ? until : null });
}

export const stopStandingKey = (key: SavedKey, firstOpenDay: Day): SavedKey => ({
  ...key,
  play: endingBefore(firstOpenDay, key.play),
  earlierPlays: key.earlierPlays.map((play) => endingBefore(firstOpenDay, play)),
});

export const resumeStandingKey = (key: SavedKey, firstOpenDay: Day): SavedKey =>
  playFrom(key, { ...key.play, from: firstOpenDay, until: null });

import { drawDayFrom } from '@sorte-perto/domain/calendar';
import type { Day } from '@sorte-perto/domain/days';
import { gameIdSchema } from '@sorte-perto/domain/draw';
import { GAMES, type GameId } from '@sorte-perto/domain/games';
import {
  changeStandingKey,
  KEY_LIMITS,
  readCode,
  type Play,
  type SavedKey,
} from '@sorte-perto/domain/savedKey';
import { z } from 'zod';

import { uniqueId } from '@/utils/uniqueId';

export const keyFormSchema = z
  .object({
    game: gameIdSchema,
    numbers: z.array(z.string()),
    extras: z.array(z.string()),
    code: z.string(),
    repeat: z.enum(['once', 'standing']),
    /** The draw, the first draw or the day a code was bought. */
    day: z.iso.date(),
    weekdays: z.array(z.int()),
    /** How a change reaches a standing key that has already been through a draw. */
    scope: z.enum(['next', 'past']),
    name: z.string().max(KEY_LIMITS.nameLength),
    groupSize: z.string(),
  })
  .superRefine((form, context) => {
    const shape = GAMES[form.game].key;
    const people = /^\d+$/.test(form.groupSize.trim()) ? Number(form.groupSize) : 0;
    const validity = {
      groupSize: people >= 1 && people <= KEY_LIMITS.groupSize,
      ...(shape.kind === 'balls'
        ? {
            numbers:
              form.numbers.length >= shape.numbers.count &&
              form.numbers.length <= KEY_LIMITS.markedNumbers,
            extras: form.extras.length >= shape.extras.count,
            weekdays: form.repeat === 'once' || form.weekdays.length > 0,
          }
        : { code: readCode(form.game, form.code) !== null }),
    };
    for (const [field, isValid] of Object.entries(validity)) {
      if (!isValid) context.addIssue({ code: 'custom', path: [field] });
    }
  });
export type KeyFormValues = z.infer<typeof keyFormSchema>;

export const isCodeGame = (game: GameId): boolean => GAMES[game].key.kind === 'code';

export interface KeyCalendar {
  today: Day;
  firstOpenDay: (game: GameId) => Day;
}

export const blankForm = (game: GameId, { today, firstOpenDay }: KeyCalendar): KeyFormValues => ({
  game,
  numbers: [],
  extras: [],
  code: '',
  repeat: 'once',
  day: isCodeGame(game) ? today : (drawDayFrom(game, firstOpenDay(game)) ?? today),
  weekdays: [...GAMES[game].calendar.weekdays],
  scope: 'next',
  name: '',
  groupSize: '1',
});

export const formOf = ({ game, name, play }: SavedKey): KeyFormValues => ({
  game,
  numbers: play.numbers,
  extras: play.extras,
  code: play.numbers.join(''),
  repeat: play.weekdays ? 'standing' : 'once',
  day: play.from,
  weekdays: play.weekdays ?? [...GAMES[game].calendar.weekdays],
  // Renaming a stopped key must not start it again.
  scope: play.until ? 'past' : 'next',
  name,
  groupSize: String(play.groupSize),
});

function playOf({ game, day: from, ...form }: KeyFormValues): Play {
  const groupSize = Number(form.groupSize);
  const code = readCode(game, form.code);
  if (code) {
    return {
      numbers: [code],
      extras: [],
      from,
      until: drawDayFrom(game, from),
      weekdays: null,
      groupSize,
    };
  }
  const isStanding = form.repeat === 'standing';
  return {
    numbers: [...form.numbers].sort(),
    extras: [...form.extras].sort(),
    from,
    until: isStanding ? null : from,
    weekdays: isStanding ? [...form.weekdays].sort() : null,
    groupSize,
  };
}

export const newKey = (form: KeyFormValues): SavedKey => ({
  id: uniqueId(),
  game: form.game,
  name: form.name.trim(),
  play: playOf(form),
  earlierPlays: [],
  collected: [],
});

/** Whether it is a standing key with draws behind it, which an edit has to respect. */
export const hasHistory = (
  { game, play, earlierPlays }: SavedKey,
  calendar: KeyCalendar,
): boolean =>
  play.weekdays !== null && (earlierPlays.length > 0 || play.from < calendar.firstOpenDay(game));

export function editedKey(key: SavedKey, form: KeyFormValues, calendar: KeyCalendar): SavedKey {
  const renamed = { ...key, name: form.name.trim() };
  const play = playOf(form);
  if (!hasHistory(key, calendar)) return { ...renamed, play };
  if (form.scope === 'past') return { ...renamed, play: { ...play, until: key.play.until } };
  return changeStandingKey(renamed, play, calendar.firstOpenDay(key.game));
}

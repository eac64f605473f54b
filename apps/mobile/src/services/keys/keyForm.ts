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
    /** The one draw, the first that a standing key or its change is for, or a code's purchase. */
    day: z.iso.date(),
    weekdays: z.array(z.int()),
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

/** No day is chosen for the player: a wrong guess would check the wrong draw. */
export const blankForm = (game: GameId): KeyFormValues => ({
  game,
  numbers: [],
  extras: [],
  code: '',
  repeat: 'once',
  day: '',
  weekdays: [...GAMES[game].calendar.weekdays],
  name: '',
  groupSize: '1',
});

/** Keeps what was typed, and the marks that the new game's slip has too. */
export function withGame(form: KeyFormValues, game: GameId): KeyFormValues {
  const shape = GAMES[game].key;
  const fitting = (part: 'numbers' | 'extras'): string[] =>
    form[part].filter((ball) => shape.kind !== 'balls' || Number(ball) <= shape[part].highest);
  const { day, weekdays } = blankForm(game);
  return { ...form, game, day, weekdays, numbers: fitting('numbers'), extras: fitting('extras') };
}

/** Whether it is a standing key with draws behind it, which an edit has to respect. */
export const hasHistory = ({ play, earlierPlays }: SavedKey, firstOpenDay: Day): boolean =>
  play.weekdays !== null && (earlierPlays.length > 0 || play.from < firstOpenDay);

export function formOf(key: SavedKey, firstOpenDay: Day): KeyFormValues {
  const { game, name, play } = key;
  return {
    game,
    numbers: play.numbers,
    extras: play.extras,
    code: play.numbers.join(''),
    repeat: play.weekdays ? 'standing' : 'once',
    day: hasHistory(key, firstOpenDay) ? (drawDayFrom(game, firstOpenDay) ?? '') : play.from,
    weekdays: play.weekdays ?? blankForm(game).weekdays,
    name,
    groupSize: String(play.groupSize),
  };
}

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

export function editedKey(key: SavedKey, form: KeyFormValues, firstOpenDay: Day): SavedKey {
  const renamed = { ...key, name: form.name.trim() };
  const play = playOf(form);
  return hasHistory(key, firstOpenDay) ? changeStandingKey(renamed, play) : { ...renamed, play };
}

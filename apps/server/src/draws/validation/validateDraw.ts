import { lisbonDay } from '@sorte-perto/domain/days';
import { gameIdSchema, prizeTierSchema } from '@sorte-perto/domain/draw';
import { z } from 'zod';

import { Refusal } from '../../Refusal';
import { findDrawNumber } from '../drawNumber';
import { quoted } from '../quoted';

import { validateKey } from './validateKey';
import { MAX_EUROS, validatePrizes } from './validatePrizes';

const LONGEST_LIST = 30;
const LONGEST_TEXT = 120;

const text = z
  .string()
  .overwrite((given) => given.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(LONGEST_TEXT)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'has characters that cannot be shown');

const euros = z
  .number()
  .min(0)
  .max(MAX_EUROS)
  // 32.125 is more likely 32 125 with a Portuguese thousands mark than a fraction of a cent.
  .refine((sum) => Math.abs(sum * 100 - Math.round(sum * 100)) < 0.001, 'has over two decimals');

/** No game has a jackpot of nothing, so 0 means unknown. */
const jackpot = euros.nullish().transform((sum) => sum || null);
const symbols = z.array(z.union([z.string(), z.int().transform(String)])).max(LONGEST_LIST);
const NOT_A_TIME = 'is not a time like 2024-05-03T21:40:00Z';
const moment = z
  .string()
  .regex(/^(19|20)/, NOT_A_TIME)
  // Databases export a space where ISO 8601 has a T.
  .overwrite((given) => given.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true, error: NOT_A_TIME }))
  .transform((iso) => new Date(iso));

const incomingDrawSchema = z.object({
  id: text.nullish(),
  game: gameIdSchema,
  drawDate: z.iso
    .date({
      abort: true,
      error: ({ input }) => `${quoted(String(input ?? ''))} is not a real date like 2024-05-03`,
    })
    .regex(/^(19|2)/, 'is older than any game'),
  drawNumber: z.string(),
  numbers: symbols,
  extras: symbols.default([]),
  jackpot,
  nextJackpot: jackpot,
  prizes: z
    .array(prizeTierSchema.extend({ tier: text, amount: euros }))
    .max(LONGEST_LIST)
    .default([]),
  matches: z.array(text).max(LONGEST_LIST).default([]),
  publishedAt: moment.nullish(),
  correctedAt: moment.nullish(),
});

/** A draw that may be published: checked, and spelled as it is stored. */
export type ValidDraw = z.output<typeof incomingDrawSchema>;

/** The gate that every draw passes before it is written. A `Refusal` gives the reason. */
export function validateDraw(incoming: unknown, now: Date): ValidDraw {
  const { data: draw, error } = incomingDrawSchema.safeParse(incoming);
  if (error) {
    const problems = error.issues.map(({ path, message }) =>
      path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message,
    );
    throw new Refusal(problems.slice(0, 3).join('; '));
  }

  const { game, drawDate, matches } = draw;
  if (drawDate > lisbonDay(now)) throw new Refusal(`the date ${drawDate} is in the future`);
  const drawNumber = findDrawNumber(game, draw.drawNumber);
  if (!drawNumber) throw new Refusal(`the number ${quoted(draw.drawNumber)} is not like 036/2024`);
  const key = validateKey(game, draw);
  const results = key.numbers.length;
  if (![0, results, results + key.extras.length].includes(matches.length)) {
    throw new Refusal(`${matches.length} matches do not fit ${results} results`);
  }
  return { ...draw, ...key, drawNumber, prizes: validatePrizes(game, draw.prizes) };
}

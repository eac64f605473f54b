import { ballText, type DrawnKey } from '@sorte-perto/domain/draw';
import {
  CANCELLED_MATCH,
  GAMES,
  type BallSet,
  type GameId,
  type KeyShape,
} from '@sorte-perto/domain/games';

import { Refusal } from '../../Refusal';
import { quoted } from '../quoted';

type Shape<Kind> = Extract<KeyShape, { kind: Kind }>;

const EXTRA_NAMES = { star: 'star', lucky: 'lucky number' };

function validBalls(texts: string[], { count, highest }: BallSet, name: string): string[] {
  if (texts.length !== count) {
    throw new Refusal(`expected ${count} ${name}${count > 1 ? 's' : ''}, found ${texts.length}`);
  }
  const balls = texts.map((text) => {
    const ball = /^\d{1,2}$/.test(text) ? Number(text) : 0;
    if (ball >= 1 && ball <= highest) return ballText(ball);
    throw new Refusal(`the ${name} ${quoted(text)} is not between 1 and ${highest}`);
  });
  const repeated = balls.find((ball, index) => balls.indexOf(ball) !== index);
  if (repeated) throw new Refusal(`the ${name} ${repeated} appears twice`);
  return balls.sort();
}

function validCode({ numbers, extras }: DrawnKey, { letters, digits }: Shape<'code'>): DrawnKey {
  const code = numbers.join().replace(/\s/g, '');
  if (extras.length === 0 && new RegExp(`^[A-Z]{${letters}}\\d{${digits}}$`).test(code)) {
    return { numbers: [code], extras };
  }
  const found = quoted(keyText({ numbers, extras }));
  throw new Refusal(`expected one code of ${letters} letters and ${digits} digits, found ${found}`);
}

function validDigits({ numbers, extras }: DrawnKey, { count }: Shape<'digits'>): DrawnKey {
  const digits = numbers.length === 1 ? [...numbers.join()] : numbers;
  if (extras.length === 0 && digits.length === count && digits.every((text) => /^\d$/.test(text))) {
    return { numbers: digits, extras };
  }
  throw new Refusal(`expected ${count} digits, found ${quoted(keyText({ numbers, extras }))}`);
}

function validSigns({ numbers, extras }: DrawnKey, { atLeast, signs }: Shape<'signs'>): DrawnKey {
  if (numbers.length < atLeast) {
    throw new Refusal(`expected at least ${atLeast} results, found ${numbers.length}`);
  }
  if (extras.length > 1) throw new Refusal(`expected one Super 14 result, found ${extras.length}`);
  const all = [...numbers, ...extras];
  const unknown = all.find((sign) => sign !== CANCELLED_MATCH && !signs.includes(sign));
  if (unknown !== undefined) {
    throw new Refusal(`the result ${quoted(unknown)} is not one of ${signs.join(', ')}`);
  }
  // Of fourteen results the last is Super 14, whichever list it came in.
  return all.length === atLeast + 1
    ? { numbers: all.slice(0, atLeast), extras: all.slice(atLeast) }
    : { numbers, extras };
}

export const keyText = ({ numbers, extras }: DrawnKey): string =>
  [...numbers, ...(extras.length > 0 ? ['+', ...extras] : [])].join(' ');

/** For valid keys. One that lacks its Super 14 says less than one that has it, but nothing else. */
export const keysDisagree = (a: DrawnKey, b: DrawnKey): boolean =>
  a.numbers.join() !== b.numbers.join() ||
  (a.extras.length > 0 && b.extras.length > 0 && a.extras.join() !== b.extras.join());

/** The key as it is stored, or a `Refusal` that says what is wrong with it. */
export function validateKey(game: GameId, given: DrawnKey): DrawnKey {
  const tidy = (text: string): string => text.trim().toUpperCase();
  const key = { numbers: given.numbers.map(tidy), extras: given.extras.map(tidy) };
  const shape = GAMES[game].key;
  switch (shape.kind) {
    case 'balls':
      return {
        numbers: validBalls(key.numbers, shape.numbers, 'number'),
        extras: validBalls(key.extras, shape.extras, EXTRA_NAMES[shape.extraKind]),
      };
    case 'code':
      return validCode(key, shape);
    case 'digits':
      return validDigits(key, shape);
    case 'signs':
      return validSigns(key, shape);
  }
}

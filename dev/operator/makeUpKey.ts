import { ballText, type DrawnKey } from '@sorte-perto/domain/draw';
import { GAMES, type BallSet, type GameId } from '@sorte-perto/domain/games';

import type { Chance } from '../shops/chance';

const CODE_LETTERS = [...'BCDFGHJKLMNPQRSTVWXZ'];
const DIGITS = [...'0123456789'];

// prettier-ignore
const CLUBS = [
  'Benfica', 'FC Porto', 'Sporting', 'Sp. Braga', 'V. Guimarães', 'Famalicão', 'Gil Vicente',
  'Moreirense', 'Rio Ave', 'Estoril', 'Casa Pia', 'Arouca', 'Santa Clara', 'Nacional',
  'E. Amadora', 'Alverca', 'Tondela', 'Marítimo', 'Farense', 'Leixões', 'Portimonense',
  'Chaves', 'Vizela', 'Penafiel', 'Feirense', 'U. Leiria', 'Académica', 'P. Ferreira',
];

function takeDifferent<Item>(items: Item[], count: number, chance: Chance): Item[] {
  const drum = [...items];
  return Array.from({ length: count }).flatMap(() =>
    drum.splice(chance.between(0, drum.length - 1), 1),
  );
}

export function makeUpKey(game: GameId, chance: Chance): DrawnKey {
  const repeat = (count: number, symbols: readonly string[]): string[] =>
    Array.from({ length: count }, () => chance.oneOf(symbols));
  const balls = ({ count, highest }: BallSet): string[] => {
    const all = Array.from({ length: highest }, (_, index) => ballText(index + 1));
    return takeDifferent(all, count, chance).sort();
  };

  const shape = GAMES[game].key;
  switch (shape.kind) {
    case 'balls':
      return { numbers: balls(shape.numbers), extras: balls(shape.extras) };
    case 'code': {
      const code = [...repeat(shape.letters, CODE_LETTERS), ...repeat(shape.digits, DIGITS)];
      return { numbers: [code.join('')], extras: [] };
    }
    case 'digits':
      return { numbers: repeat(shape.count, DIGITS), extras: [] };
    case 'signs':
      return { numbers: repeat(shape.atLeast, shape.signs), extras: repeat(1, shape.signs) };
  }
}

export function makeUpMatches(game: GameId, chance: Chance): string[] {
  const shape = GAMES[game].key;
  if (shape.kind !== 'signs') return [];
  const count = shape.atLeast + 1;
  const clubs = takeDifferent(CLUBS, 2 * count, chance);
  return clubs.slice(count).map((away, index) => `${clubs[index]} - ${away}`);
}

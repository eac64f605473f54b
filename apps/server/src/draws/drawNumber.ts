import { ordinalOf, yearOf } from '@sorte-perto/domain/draw';
import { GAMES, type GameId } from '@sorte-perto/domain/games';

/** What identifies a draw, however it arrives. */
export const drawName = ({ game, drawNumber }: { game: string; drawNumber: string }): string =>
  `${game} ${drawNumber}`;

export const highestNumberFirst = (a: string, b: string): number =>
  yearOf(b) - yearOf(a) || ordinalOf(b) - ordinalOf(a);

/** As the operator writes it: three digits for a draw, two for a football contest. */
export function formatDrawNumber(game: GameId, ordinal: number, year: number): string {
  const digits = GAMES[game].key.kind === 'signs' ? 2 : 3;
  return `${String(ordinal).padStart(digits, '0')}/${year}`;
}

/** Neither side may touch a digit or slash, or part of a date would pass for a number. */
const DRAW_NUMBER = /(?<![\d/])0*([1-9]\d{0,2}) ?\/ ?((?:19|20)\d\d)(?![\d/])/;

/** The first draw number in `text`, spelled as it is stored: `36/2024` is `036/2024`. */
export function findDrawNumber(game: GameId, text: string): string | undefined {
  const [, ordinal, year] = DRAW_NUMBER.exec(text) ?? [];
  return ordinal && formatDrawNumber(game, Number(ordinal), Number(year));
}

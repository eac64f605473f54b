import type { PrizeTier } from '@sorte-perto/domain/draw';
import { GAMES, type GameId } from '@sorte-perto/domain/games';

import type { MadeUpDraw } from './madeUpDraws';

/** Written out apart from the server's own list, so that a slip in either shows in the tests. */
export const SITE_GAMES: { game: GameId; page: string; title: string }[] = [
  { game: 'euromillions', page: 'euroMilhoes', title: 'Euromilhões' },
  { game: 'milhao', page: 'm1lhao', title: 'M1lhão' },
  { game: 'totoloto', page: 'totolotoNew', title: 'Totoloto' },
  { game: 'totobola', page: 'bolaNormal', title: 'Totobola' },
];

// The operator groups thousands with dots, as German does. Portuguese formatting uses spaces.
const COUNTS = new Intl.NumberFormat('de');
const CENTS = new Intl.NumberFormat('de', { minimumFractionDigits: 2 });
const WEEKDAYS = new Intl.DateTimeFormat('pt-PT', { weekday: 'long', timeZone: 'UTC' });

export const countWording = (count: number): string => COUNTS.format(count);

export const eurosWording = (sum: number): string => `&euro; ${CENTS.format(sum)}`;

export const drawWord = (game: GameId): string => (game === 'totobola' ? 'Concurso' : 'Sorteio');

export const drawLabel = ({ drawNumber, drawDate }: MadeUpDraw): string =>
  `${drawNumber} - ${WEEKDAYS.format(new Date(drawDate))}`;

export function keyWording({ game, numbers, extras }: MadeUpDraw): string {
  if (game === 'milhao') return numbers.join().replace(/\d/, ' $&');
  if (game === 'totobola') return `${numbers.join('')} ${extras.join('')}`;
  return `${numbers.map(Number).join(' ')} + ${extras.map(Number).join(' ')}`;
}

const plural = (count: number, word: string): string => `${count} ${word}${count === 1 ? '' : 's'}`;

/** The cells before a prize row's figures. */
export function tierLabels(game: GameId, { tier }: PrizeTier): string[] {
  if (tier === 'lucky') return ['Nº da Sorte', 'Nº da Sorte'];
  if (tier === 'super14') return ['Super 14', '14 Resultados'];
  if (game === 'totobola') return [`${tier}.º Prémio`, `${14 - Number(tier)} Resultados`];

  const { tiers } = GAMES[game];
  const place = tiers.findIndex(({ id }) => id === tier);
  const rank = `${place + 1}.º Prémio`;
  const { numbers, extras } = tiers[place]?.hits ?? {};
  if (numbers === undefined) return [rank];
  if (extras === undefined) return [rank, plural(numbers, 'Número')];
  const extraHits = game === 'totoloto' ? 'Nº da Sorte' : plural(extras, 'Estrela');
  return [rank, `${plural(numbers, 'Número')} + ${extraHits}`];
}

import type { DrawnKey, PrizeTier } from '@sorte-perto/domain/draw';
import { GAMES, SUPER_14_TIER } from '@sorte-perto/domain/games';

import { Refusal } from '../../Refusal';
import { quoted } from '../quoted';
import { looksLikeTier, spelledTier } from '../validation/tierSpellings';

import { hasFigure, readCount, readEuros, withoutMarks } from './figures';
import { isWhole, rowsOf, textOf, type Page, type Row } from './markup';
import type { Source } from './sources';

/** A rank and the hits. */
const MOST_LABELS = 2;
/** A label, the winners and the amount. */
const FEWEST_CELLS = 3;

/** Goes by structure and labels, since the table's classes differ from game to game. */
function isPrizeRow({ element, cells }: Row): boolean {
  const [label = '', ...rest] = cells;
  if (cells.length < FEWEST_CELLS || !rest.some(hasFigure)) return false;
  return element.is('div.stripped ul, .colums, .columns') || looksLikeTier(withoutMarks(label));
}

function readPrizeRow({ game, countsPortugal }: Source, { element, cells }: Row): PrizeTier {
  if (!isWhole(element)) throw new Refusal('the page is cut short in its prize table');
  const labels = [...cells];
  const amountCell = labels.pop() ?? '';
  const winners = readCount(labels.pop() ?? '');
  const winnersPortugal = countsPortugal && readCount(labels.pop() ?? '');

  const spelled = labels.flatMap((label) => spelledTier(game, withoutMarks(label)) ?? []);
  const [tier] = spelled;
  if (!tier || labels.length > MOST_LABELS || spelled.some((other) => other !== tier)) {
    throw new Refusal(`it is unclear which tier ${quoted(labels.join(' | '))} is`);
  }
  // Validation refuses the 0 of a tier that has winners and should pay money.
  const amount = hasFigure(amountCell) ? readEuros(amountCell) : 0;
  return { tier, winners, winnersPortugal, amount };
}

/** Every tier, or none while the table is not published. Anything between is a `Refusal`. */
export function readPrizeTable(source: Source, page: Page, key: DrawnKey): PrizeTier[] {
  const lists = page('ul').not('div.keyMiddle.left > ul').not(page('#code_m1').parents());
  const rows = rowsOf(page, lists).filter(isPrizeRow);
  if (rows.length === 0 && !hasFigure(lists.filter('div.stripped ul').text())) return [];

  const prizes = rows.map((row) => readPrizeRow(source, row));
  const found = new Set(prizes.map(({ tier }) => tier));
  const lacksItsResult = (id: string): boolean => id === SUPER_14_TIER && key.extras.length === 0;
  if ([...found].some(lacksItsResult)) throw new Refusal('Super 14 has a prize but no result');
  const missing = GAMES[source.game].tiers
    .map(({ id }) => id)
    .filter((id) => !found.has(id) && !lacksItsResult(id));
  if (missing.length > 0) throw new Refusal(`the prize table lacks ${missing.join(', ')}`);

  // Only a football contest can end with no winner at all. Elsewhere the zeros are yet to be filled.
  const isBlank = prizes.every(({ winners }) => winners === 0);
  return isBlank && GAMES[source.game].key.kind !== 'signs' ? [] : prizes;
}

/** The next draw's first prize. A page whose jackpot was won may not give it. */
export function readForecast(page: Page): number | null {
  const cells = page('li.stronger');
  const labelAt = cells.toArray().findIndex((cell) => /previs/i.test(textOf(page(cell))));
  const figure = cells.eq(labelAt + 1);
  if (labelAt < 0 || !isWhole(figure) || !hasFigure(textOf(figure))) return null;
  return readEuros(textOf(figure));
}

import { Refusal } from '../../Refusal';
import { quoted } from '../quoted';

import { isCutShort, isWhole, rowsOf, type Page, type Row } from './markup';
import type { PageKey } from './readKeys';

const REGULAR_MATCHES = 13;
const SIGN = /^[1X2]$/i;
const SUPER_14 = /\(?(?:jogo )?\b(?:super|s) ?14\b\)?/i;
const PLACE = /^(?:jogo )?(\d{1,2})(?!\d)/i;
const EDGE_PUNCTUATION = /^[\s.):ºª–-]+|[\s:–-]+$/g;

interface Match {
  place?: number;
  fixture: string;
  sign: string;
}

const endsInSign = ({ cells }: Row): boolean => SIGN.test(cells.findLast(Boolean) ?? '');

/** Headings have neither a number nor a result. */
const isMatchRow = (row: Row): boolean => endsInSign(row) || PLACE.test(row.cells[0] ?? '');

function readMatch({ element, cells }: Row): Match {
  if (!isWhole(element)) throw new Refusal('the page is cut short in its matches');
  const labels = cells.filter(Boolean);
  const sign = labels.pop() ?? '';
  // A row that offers 1, X and 2 marks its result in some way that is not known.
  if (!SIGN.test(sign) || labels.slice(1).some((cell) => SIGN.test(cell))) {
    throw new Refusal(`the match ${quoted(cells.join(' | '))} has no clear result`);
  }

  const label = labels.join(' ');
  const [, number] = PLACE.exec(label) ?? [];
  return {
    place: SUPER_14.test(label) ? REGULAR_MATCHES + 1 : number ? Number(number) : undefined,
    fixture: label.replace(PLACE, '').replace(SUPER_14, '').replace(EDGE_PUNCTUATION, ''),
    sign,
  };
}

/**
 * Totobola's key. Nobody has reported how its Super 14 row looks, so that is the row after the
 * thirteenth, or a row labelled Super 14 anywhere outside the prize table.
 */
export function readMatches(page: Page): PageKey {
  const inKey = page('div.keyMiddle.left ul');
  const elsewhere = rowsOf(page, page('ul').not(inKey).not('div.stripped ul'));
  const matches = [
    ...rowsOf(page, inKey).filter(isMatchRow),
    ...elsewhere.filter((row) => endsInSign(row) && SUPER_14.test(row.cells.join(' '))),
  ].map(readMatch);

  if (matches.length === 0) throw new Refusal('the page has no matches');
  if (matches.length <= REGULAR_MATCHES && isCutShort(page)) {
    throw new Refusal('the page is cut short before Super 14');
  }
  // Only Super 14 may go without a number: elsewhere a lost row would shift every later result.
  if (matches.some(({ place = REGULAR_MATCHES + 1 }, index) => place !== index + 1)) {
    throw new Refusal('the matches are not numbered in order from 1');
  }

  const signs = matches.map(({ sign }) => sign);
  const fixtures = matches.map(({ fixture }) => fixture);
  return {
    numbers: signs.slice(0, REGULAR_MATCHES),
    extras: signs.slice(REGULAR_MATCHES),
    matches: fixtures.slice(0, REGULAR_MATCHES).every(Boolean) ? fixtures.filter(Boolean) : [],
  };
}

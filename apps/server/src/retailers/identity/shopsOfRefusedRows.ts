import { groupBy } from '../groupBy';
import type { Clues, Shop } from '../shop';

import { readAddress } from './addresses';
import { readName } from './names';
import { compareWords, soundKey, wordsOf, type Word } from './words';

/** When more missing shops than this share a clue, all are kept without a closer look. */
const MOST_SHOPS_COMPARED = 100;

/** The words of the name, the address, the postcode and the phone. */
function evidenceOf({ name, address, postcode, phone }: Omit<Clues, 'sourceId'>): Word[][] {
  const { street, door } = readAddress(address);
  const numbers = [postcode.replace('-', ''), phone ?? ''].map(wordsOf);
  return [readName(name).words, [...street, ...door], ...numbers];
}

const keysOf = (evidence: Word[][]): string[] =>
  evidence.flatMap((words, kind) => (words.length ? `${kind} ${soundKey(words)}` : []));

/** Two clues must agree, or the only one that the row has. Phones change, so one never counts against. */
function fits(row: Word[][], shop: Word[][]): boolean {
  const agreeing = row.filter((words, kind) => {
    const { shared, added } = compareWords(words, shop[kind] ?? []);
    return shared.length && added;
  });
  const lastingClues = row.slice(0, -1).filter((words) => words.length);
  return agreeing.length >= Math.min(2, lastingClues.length);
}

/**
 * Which of the shops missing from the list a refused row may stand for. It errs towards keeping: a
 * shop kept by mistake goes once the row is mended.
 */
export function shopsOfRefusedRows(refused: Clues[], missing: Shop[]): Set<string> {
  const ids = new Set<string>();
  if (!refused.length || !missing.length) return ids;
  const shops = missing.map((shop) => ({ id: shop.id, evidence: evidenceOf(shop) }));
  const byClue = groupBy(shops, ({ evidence }) => keysOf(evidence));

  for (const clues of refused) {
    const row = evidenceOf(clues);
    for (const key of keysOf(row)) {
      const sharing = byClue.get(key) ?? [];
      const isCrowd = sharing.length > MOST_SHOPS_COMPARED;
      for (const { id, evidence } of sharing) if (isCrowd || fits(row, evidence)) ids.add(id);
      if (isCrowd) byClue.delete(key);
    }
  }
  return ids;
}

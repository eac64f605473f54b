import { groupBy } from '../groupBy';
import type { Clues, Shop } from '../shop';

import { readAddress, type Address } from './addresses';
import { readName } from './names';
import { compareWords, soundKey, type Word } from './words';

/** Up to here, every refused row is compared with every missing shop. */
const MOST_COMPARISONS = 500_000;
/** Past it, only with those that share a clue word for word. A larger crowd is kept whole. */
const MOST_SHOPS_WITH_CLUE = 25;

interface Evidence extends Address, Pick<Clues, 'postcode' | 'phone'> {
  name: Word[];
  address: Word[];
}

function evidenceOf({ name, address, postcode, phone }: Omit<Clues, 'sourceId'>): Evidence {
  const { street, door } = readAddress(address);
  return {
    name: readName(name).words,
    address: [...street, ...door],
    street,
    door,
    postcode,
    phone,
  };
}

const keysOf = ({ name, address, postcode, phone }: Evidence): string[] =>
  [soundKey(name), soundKey(address), postcode, phone ?? ''].filter(Boolean);

const overlap = (a: Word[], b: Word[]): boolean => compareWords(a, b).shared.length > 0;

function isWithin(a: Word[], b: Word[]): boolean {
  const { shared, added } = compareWords(a, b);
  return shared.length > 0 && added !== undefined;
}

/** Two clues must agree, or the only one that the row has. */
function fits(row: Evidence, shop: Evidence): boolean {
  const isNextDoor = !compareWords(row.door, shop.door).added;
  const agreeing = [
    isWithin(row.name, shop.name),
    !isNextDoor && (overlap(row.street, shop.street) || isWithin(row.address, shop.address)),
    row.postcode === shop.postcode,
    row.phone && row.phone === shop.phone,
  ];
  // Phones change, so one can only count in a shop's favour.
  const lastingClues = [row.name, row.address, row.postcode].filter((clue) => clue.length);
  return agreeing.filter(Boolean).length >= (lastingClues.length > 1 ? 2 : 1);
}

/**
 * Which of the shops missing from the list a refused row may stand for. It errs towards keeping: a
 * shop kept by mistake goes once the row is mended.
 */
export function shopsOfRefusedRows(refused: Clues[], missing: Shop[]): Set<string> {
  const ids = new Set<string>();
  if (!refused.length || !missing.length) return ids;
  const shops = missing.map((shop) => ({ id: shop.id, ...evidenceOf(shop) }));
  const rows = refused.map(evidenceOf);
  if (rows.length * shops.length <= MOST_COMPARISONS) {
    return new Set(shops.filter((shop) => rows.some((row) => fits(row, shop))).map(({ id }) => id));
  }

  const byClue = groupBy(shops, keysOf);
  for (const row of rows) {
    for (const key of keysOf(row)) {
      const sharing = byClue.get(key) ?? [];
      const isCrowd = sharing.length > MOST_SHOPS_WITH_CLUE;
      for (const shop of sharing) if (isCrowd || fits(row, shop)) ids.add(shop.id);
      if (isCrowd) byClue.delete(key);
    }
  }
  return ids;
}

import { hash } from 'node:crypto';

import { foldedWords } from '@sorte-perto/domain/fold';

import type { Shop } from '../shop';

/** 48 bits: short for phones to store, and two of 50,000 clash once in 200,000 lists. */
const ID_LENGTH = 12;

const folded = (text: string): string => foldedWords(text).join(' ') || text;

/** Equal for rows that differ only in case, accents and punctuation. */
export const wordingKeyOf = (shop: Pick<Shop, 'name' | 'address' | 'postcode'>): string =>
  [folded(shop.name), folded(shop.address), shop.postcode].join('|');

/**
 * A new shop's id. Changing this recipe, or the key's, would give a rebuilt database other ids and
 * cost players their favourites.
 */
export function deriveId(wordingKey: string, taken: ReadonlySet<string>): string {
  for (let attempt = 0; ; attempt++) {
    const seed = attempt ? `${wordingKey}|${attempt}` : wordingKey;
    const id = hash('sha256', seed).slice(0, ID_LENGTH);
    if (!taken.has(id)) return id;
  }
}

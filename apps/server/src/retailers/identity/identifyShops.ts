import type { ListedShop, RefusedRow, Remark, Shop, StoredShops } from '../shop';

import { claimSourceIds, storedIdFinder } from './claimSourceIds';
import { recogniseShops } from './recogniseShops';
import { shopsOfRefusedRows } from './shopsOfRefusedRows';
import { deriveId, wordingKeyOf } from './wordingKey';

export interface Identified {
  shops: Shop[];
  /** Active shops that no row stands for, whether accepted or refused. */
  gone: Shop[];
  /** Rows refused because another shop has their id. */
  idClashes: RefusedRow[];
  /** Rows of a stored shop that now carry the id of another, as row numbers do after a sort. */
  renumbered: Remark[];
}

function findRenumbered(ids: Map<ListedShop, string>, stored: StoredShops): Remark[] {
  const renamed = [...ids].filter(([{ details, wordingKey }, id]) => {
    const holder = stored.get(id);
    return holder && holder.name !== details.name && wordingKeyOf(holder) !== wordingKey;
  });
  if (!renamed.length) return [];
  const idByWording = new Map([...stored.values()].map((shop) => [wordingKeyOf(shop), shop.id]));
  return renamed.flatMap(([{ where, wordingKey }, id]) => {
    const formerId = idByWording.get(wordingKey);
    return formerId
      ? { where, reason: `had id ${formerId}, and now has another shop's, ${id}` }
      : [];
  });
}

export function identifyShops(
  listed: ListedShop[],
  refused: RefusedRow[],
  stored: StoredShops,
): Identified {
  const storedIdOf = storedIdFinder(stored, listed);
  const withId = listed.filter(({ sourceId }) => sourceId);
  const withoutId = listed.filter(({ sourceId }) => !sourceId);

  const claims = claimSourceIds(withId, stored, storedIdOf);
  const refusedIds = refused.map(({ clues }) => storedIdOf(clues.sourceId));
  const claimed = new Set([...claims.ids.values(), ...refusedIds]);
  const unclaimed = [...stored.values()].filter(({ id }) => !claimed.has(id));
  const recognised = recogniseShops(withoutId, unclaimed);

  const taken = new Set([...stored.keys(), ...claimed]);
  const accepted = listed.filter((row) => !row.sourceId || claims.ids.has(row));
  const shops = accepted.map((row) => {
    const id = claims.ids.get(row) ?? recognised.get(row) ?? deriveId(row.wordingKey, taken);
    taken.add(id);
    return { id, ...row.details };
  });

  const found = new Set(recognised.values());
  const missing = unclaimed.filter(({ id, active }) => active && !found.has(id));
  const clues = [...refused, ...claims.refused]
    .map((row) => row.clues)
    .filter(({ sourceId }) => !stored.has(storedIdOf(sourceId)));
  const spared = shopsOfRefusedRows(clues, missing);
  return {
    shops,
    gone: missing.filter(({ id }) => !spared.has(id)),
    idClashes: claims.refused,
    renumbered: findRenumbered(claims.ids, stored),
  };
}

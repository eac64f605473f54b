import { groupBy } from '../groupBy';
import type { ListedShop, RefusedRow, Shop, StoredShops } from '../shop';

import { likeness, profileOf } from './likeness';

const withoutLeadingZeros = (id: string): string => id.replace(/^0+(?=\d+$)/, '');

/** Gives the stored form of a source's id: a spreadsheet turns "00123" into 123, and back. */
export function storedIdFinder(stored: StoredShops, rows: ListedShop[]): (id: string) => string {
  const listedIds = new Set(rows.map(({ sourceId }) => sourceId));
  const unlisted = [...stored.keys()].filter((id) => !listedIds.has(id));
  const byNumber = new Map(unlisted.map((id) => [withoutLeadingZeros(id), id]));
  return (id) => (stored.has(id) ? id : (byNumber.get(withoutLeadingZeros(id)) ?? id));
}

/** Of different shops under one id, the one that has it now, or else the first. */
function rightfulOwner(
  rivals: [ListedShop, ...ListedShop[]],
  holder: Shop | undefined,
): ListedShop {
  if (rivals.length === 1 || !holder) return rivals[0];
  const held = profileOf(holder);
  const score = ({ details }: ListedShop): number => likeness(profileOf(details), held);
  return rivals.reduce((best, rival) => (score(rival) > score(best) ? rival : best));
}

export function claimSourceIds(
  rows: ListedShop[],
  stored: StoredShops,
  storedIdOf: (sourceId: string) => string,
): { ids: Map<ListedShop, string>; refused: RefusedRow[] } {
  const ids = new Map<ListedShop, string>();
  const refused: RefusedRow[] = [];
  for (const [id, rivals] of groupBy(rows, ({ sourceId }) => storedIdOf(sourceId))) {
    const owner = rightfulOwner(rivals, stored.get(id));
    ids.set(owner, id);
    for (const { where, details } of rivals.filter((rival) => rival !== owner)) {
      const reason = `id ${id} belongs to another shop, on ${owner.where}`;
      refused.push({ where, reason, clues: { ...details, sourceId: '' } });
    }
  }
  return { ids, refused };
}

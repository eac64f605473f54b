import { comparePlain } from '@sorte-perto/domain/fold';

import { groupBy } from '../groupBy';
import type { ListedShop, Shop } from '../shop';

import { likeness, profileOf, type Profile } from './likeness';
import { wordingKeyOf } from './wordingKey';
import { isNumber, soundKey } from './words';

/** A trait that more shops share singles out none, and comparing them all takes quadratic time. */
const MOST_SHOPS_WITH_TRAIT = 25;

interface Pairing {
  row: ListedShop;
  id: string;
  score: number;
}

/** Whatever is reworded, a shop keeps some of these. Only shops that share one are compared. */
function traitsOf({ details, name, address }: Profile): string[] {
  const { municipalityCode: town, postcode, phone } = details;
  const door = soundKey(address.door.filter(({ text }) => isNumber(text)));
  const initials = name.words.map(({ sound }) => sound[0]).join('');
  const named = `${town} name ${soundKey(name.words)}`;
  const street = soundKey(address.street);
  return [
    town,
    postcode,
    named,
    `${named} at ${door}`,
    `${named} in ${street}`,
    `${town} street ${street} at ${door}`,
    `${town} initials ${initials} at ${door}`,
    ...(phone ? [`${town} phone ${phone}`] : []),
  ];
}

function findPairings(rows: ListedShop[], profiles: Profile<Shop>[]): Pairing[] {
  const byWording = groupBy(profiles, ({ wordingKey }) => wordingKey);
  const byTrait = groupBy(profiles, traitsOf);
  return rows.flatMap((row) => {
    const profile = profileOf(row.details, row.wordingKey);
    const similar = traitsOf(profile)
      .map((trait) => byTrait.get(trait) ?? [])
      .filter((group) => group.length <= MOST_SHOPS_WITH_TRAIT);
    const alike: Profile<Shop>[] = byWording.get(row.wordingKey) ?? [];
    return [...new Set(alike.concat(...similar))]
      .map((shop) => ({ row, id: shop.details.id, score: likeness(profile, shop) }))
      .filter(({ score }) => score > 0);
  });
}

/** Content settles ties, so the order of the rows never counts. */
const surestFirst = (a: Pairing, b: Pairing): number =>
  b.score - a.score || comparePlain(a.id, b.id) || comparePlain(a.row.wordingKey, b.row.wordingKey);

/** The id of the stored shop that each row is, for those that are one. No id is given twice. */
export function recogniseShops(rows: ListedShop[], stored: Shop[]): Map<ListedShop, string> {
  const ids = new Map<ListedShop, string>();
  if (!rows.length || !stored.length) return ids;

  // Nearly every row is worded as it was last week, and needs no closer look.
  const storedByWording = groupBy(stored, wordingKeyOf);
  for (const [wordingKey, alike] of groupBy(rows, (row) => row.wordingKey)) {
    const shops = storedByWording.get(wordingKey);
    if (alike.length === 1 && shops?.length === 1) ids.set(alike[0], shops[0].id);
  }

  const reworded = rows.filter((row) => !ids.has(row));
  if (!reworded.length) return ids;

  const taken = new Set(ids.values());
  const unmatched = [...storedByWording].flatMap(([wordingKey, shops]) =>
    shops.filter(({ id }) => !taken.has(id)).map((shop) => profileOf(shop, wordingKey)),
  );
  for (const { row, id } of findPairings(reworded, unmatched).sort(surestFirst)) {
    if (ids.has(row) || taken.has(id)) continue;
    ids.set(row, id);
    taken.add(id);
  }
  return ids;
}

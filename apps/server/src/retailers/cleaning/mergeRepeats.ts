import { comparePlain } from '@sorte-perto/domain/fold';
import { SOLD_GAME_IDS } from '@sorte-perto/domain/games';
import { PRECISIONS } from '@sorte-perto/domain/retailer';

import { municipalityOfPostcode } from '../../geography/postcodePrefixes';
import { groupBy } from '../groupBy';
import { mayShareVillage } from '../identity/whereabouts';
import type { ListedShop } from '../shop';

type Repeats = [ListedShop, ...ListedShop[]];

/** Sorts the most trustworthy row first. Content settles ties, so the rows' order never counts. */
function rank({ details }: ListedShop): string {
  const postal = municipalityOfPostcode(details.postcode, details.locality);
  const isDisputed = postal?.code !== details.municipalityCode;
  return JSON.stringify([PRECISIONS.indexOf(details.precision), Number(isDisputed), details]);
}

const bestFirst = (rows: ListedShop[]): ListedShop[] =>
  [...groupBy(rows, rank)].sort(([a], [b]) => comparePlain(a, b)).map(([, [row]]) => row);

/** Under a four-digit postcode, each village can have its "Café Central, Largo da Igreja". */
function splitByVillage(rows: ListedShop[]): Repeats[] {
  const shops: Repeats[] = [];
  for (const row of rows) {
    const shop = shops.find(
      ([first]) => row.sourceId || mayShareVillage(first.details, row.details),
    );
    if (shop) shop.push(row);
    else shops.push([row]);
  }
  return shops;
}

function merge(rows: Repeats): ListedShop {
  const [best] = rows;
  const phone = rows.find(({ details }) => details.phone)?.details.phone ?? null;
  const games = SOLD_GAME_IDS.filter((id) =>
    rows.some(({ details }) => details.games.includes(id)),
  );
  const active = rows.some(({ details }) => details.active);
  return { ...best, details: { ...best.details, phone, games, active } };
}

/** Rows with the same wording are one shop, unless the source gives them different ids. */
export function mergeRepeats(rows: ListedShop[]): ListedShop[] {
  return [...groupBy(rows, (row) => row.wordingKey).values()].flatMap((alike) => {
    if (alike.length === 1) return alike;
    const [anyId = ''] = alike.flatMap((row) => row.sourceId || []).sort();
    const withIds = alike.map((row) => ({ ...row, sourceId: row.sourceId || anyId }));
    return [...groupBy(withIds, (row) => row.sourceId).values()]
      .flatMap((repeats) => splitByVillage(bestFirst(repeats)))
      .map(merge);
  });
}

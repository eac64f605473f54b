import { identifyShops } from '../identity/identifyShops';
import type { PreparedList } from '../prepareList';
import type { RefusedRow, Remark, Shop, StoredShops } from '../shop';

export interface Change {
  before: Shop;
  after: Shop;
  fields: (keyof Shop)[];
}

export interface RefreshPlan {
  /** Every shop of the list, under its id. */
  shops: Shop[];
  added: Shop[];
  /** With the shops that have returned to the list. */
  changed: Change[];
  deactivated: Shop[];
  unchanged: Shop[];
  activeBefore: number;
  idClashes: RefusedRow[];
  renumbered: Remark[];
}

function differingFields(before: Shop, after: Shop): (keyof Shop)[] {
  const sameGames =
    before.games.length === after.games.length &&
    before.games.every((game) => after.games.includes(game));
  return (Object.keys(after) as (keyof Shop)[]).filter((field) =>
    field === 'games' ? !sameGames : before[field] !== after[field],
  );
}

export function planRefresh(list: PreparedList, stored: StoredShops): RefreshPlan {
  const { gone, ...identified } = identifyShops(list.listed, list.refused, stored);
  const unread = new Set(list.failedPages.map((page) => page.municipalityCode));
  const plan: RefreshPlan = {
    ...identified,
    added: [],
    changed: [],
    deactivated: gone
      .filter((shop) => !unread.has(shop.municipalityCode))
      .map((shop) => ({ ...shop, active: false })),
    unchanged: [],
    activeBefore: [...stored.values()].filter((shop) => shop.active).length,
  };

  for (const after of plan.shops) {
    const before = stored.get(after.id);
    const fields = before ? differingFields(before, after) : [];
    if (!before) plan.added.push(after);
    else if (before.active && !after.active) plan.deactivated.push(after);
    else if (fields.length) plan.changed.push({ before, after, fields });
    else plan.unchanged.push(after);
  }
  return plan;
}

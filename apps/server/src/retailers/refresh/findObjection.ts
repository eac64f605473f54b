import type { RefreshPlan } from './planRefresh';

/** More closures than this in one refresh mean a cut-off or wrong list. */
const MOST_REMOVED_SHARE = 0.1;
/** So many can be chance, however short the list. */
const A_HANDFUL = 5;

/** Why the refresh needs a person's consent, if it does. */
export function findObjection(plan: RefreshPlan): string | undefined {
  const { shops, deactivated, renumbered, activeBefore } = plan;
  if (!shops.length) return 'the list is empty of usable shops';
  if (deactivated.length > Math.max(A_HANDFUL, activeBefore * MOST_REMOVED_SHARE)) {
    return `it would deactivate ${deactivated.length} of the ${activeBefore} active shops`;
  }
  if (renumbered.length > A_HANDFUL) {
    return `${renumbered.length} ids, and players' favourites with them, would pass to other shops (if the id column only numbers the rows, remove it)`;
  }
  return undefined;
}

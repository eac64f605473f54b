import type { Database } from '../../database/connect';
import { sendNotice } from '../../database/notice';
import { stampedWrite } from '../../database/stampedWrite';
import { upsertRows } from '../../database/upsertRows';
import type { PreparedList } from '../prepareList';
import { retailers } from '../tables';

import { findObjection } from './findObjection';
import { planRefresh, type RefreshPlan } from './planRefresh';
import { readStoredShops } from './storedShops';

export interface RefreshOptions {
  dryRun?: boolean;
  allowRemovals?: boolean;
  onProgress?: (step: string) => void;
}

export interface Refresh {
  plan: RefreshPlan;
  /** Why nothing of the plan was written. */
  objection?: string;
}

/** Plans under the writers' lock, so that of two runs at once the second sees the first's work. */
export function refreshShops(
  db: Database,
  list: PreparedList,
  { dryRun, allowRemovals, onProgress }: RefreshOptions,
): Promise<Refresh> {
  return stampedWrite(db, retailers, async (tx, updatedAt) => {
    onProgress?.(`Comparing ${list.listed.length} shops with the database`);
    const plan = planRefresh(list, await readStoredShops(tx));
    const objection = allowRemovals ? undefined : findObjection(plan);
    const writes = [...plan.added, ...plan.changed.map(({ after }) => after), ...plan.deactivated];
    if (writes.length && !objection && !dryRun) {
      onProgress?.(`Writing ${writes.length} shops`);
      await upsertRows(tx, retailers, writes, updatedAt);
      await sendNotice(tx, { subject: 'retailers' });
    }
    return { plan, objection };
  });
}

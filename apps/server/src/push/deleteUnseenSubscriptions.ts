import { addDays, lisbonDay } from '@sorte-perto/domain/days';
import { lt } from 'drizzle-orm';

import type { Database } from '../database/connect';

import { pushSubscriptions } from './tables';

const KEPT_UNSEEN_DAYS = 365;

/** Forgets phones that have not called for a year, and says how many. */
export async function deleteUnseenSubscriptions(db: Database, now: Date): Promise<number> {
  const oldestKept = addDays(lisbonDay(now), -KEPT_UNSEEN_DAYS);
  const { rowCount } = await db
    .delete(pushSubscriptions)
    .where(lt(pushSubscriptions.lastSeenOn, oldestKept));
  return rowCount ?? 0;
}

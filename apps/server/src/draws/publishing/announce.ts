import { daysBetween, lisbonDay } from '@sorte-perto/domain/days';
import { newestFirst } from '@sorte-perto/domain/draw';
import { and, eq, gte } from 'drizzle-orm';

import type { Transaction } from '../../database/connect';
import { pushMessages } from '../../push/tables';
import { draws, type DrawRow } from '../tables';

/** An older draw is history, not news. */
const NEWS_DAYS = 7;

/**
 * Records a message when one of a game's draws that were just added is now its newest, and is
 * news. Says whether it did.
 */
export async function announce(tx: Transaction, added: DrawRow[], now: Date): Promise<boolean> {
  const [draw] = added.toSorted(newestFirst);
  if (!draw || daysBetween(draw.drawDate, lisbonDay(now)) > NEWS_DAYS) return false;

  const rivals = await tx
    .select({ drawDate: draws.drawDate, drawNumber: draws.drawNumber })
    .from(draws)
    .where(and(eq(draws.game, draw.game), gte(draws.drawDate, draw.drawDate)));
  if (rivals.some((rival) => newestFirst(rival, draw) < 0)) return false;

  await tx.insert(pushMessages).values({ drawId: draw.id });
  return true;
}

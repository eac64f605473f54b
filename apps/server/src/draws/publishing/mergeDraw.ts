import type { PrizeTier } from '@sorte-perto/domain/draw';

import type { DrawRow } from '../tables';
import type { ValidDraw } from '../validation/validateDraw';
import { keysDisagree } from '../validation/validateKey';
import { inTierOrder } from '../validation/validatePrizes';

import { firstPrizePaid } from './jackpots';

function mergePrizes(stored: DrawRow, incoming: PrizeTier[]): PrizeTier[] {
  const byTier = new Map(stored.prizes.map((prize) => [prize.tier, prize]));
  for (const prize of incoming) {
    const known = byTier.get(prize.tier);
    // The known count for Portugal holds only while the total is the same.
    byTier.set(prize.tier, known?.winners === prize.winners ? { ...known, ...prize } : prize);
  }
  return inTierOrder(stored.game, [...byTier.values()]);
}

/** A forecast made while the jackpot seemed unwon counts on a rollover that will not happen. */
const standingForecast = (stored: DrawRow, incoming: ValidDraw): number | null =>
  firstPrizePaid(incoming) && !firstPrizePaid(stored) ? null : stored.nextJackpot;

/** What `incoming` says replaces what is stored. What it leaves out is kept. */
export function mergeDraw(stored: DrawRow, incoming: ValidDraw, now: Date): DrawRow {
  return {
    ...stored,
    drawDate: incoming.drawDate,
    numbers: incoming.numbers,
    extras: incoming.extras.length > 0 ? incoming.extras : stored.extras,
    nextJackpot: incoming.nextJackpot ?? standingForecast(stored, incoming),
    prizes: mergePrizes(stored, incoming.prizes),
    matches: incoming.matches.length >= stored.matches.length ? incoming.matches : stored.matches,
    correctedAt: keysDisagree(stored, incoming) ? now : stored.correctedAt,
  };
}

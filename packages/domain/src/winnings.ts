import type { TierWin } from './bets';
import type { Draw } from './draw';
import { GAMES, type Tier } from './games';
import { afterStampDuty, toCents } from './payout';

export interface WinningLine extends TierWin {
  /** Euros for each bet; null while the draw gives no amount for the tier. */
  each: number | null;
}

export interface Winnings {
  lines: WinningLine[];
  /** Null unless every line has its amount. */
  total: { gross: number; net: number } | null;
}

function amountOf(tier: Tier, draw: Draw): number | null {
  const prize = draw.prizes.find((row) => row.tier === tier.id);
  if (prize?.winners === 0) return null;
  return (tier.refund ? GAMES[draw.game].stake : prize?.amount) || null;
}

export function priceWins(wins: TierWin[], draw: Draw): Winnings {
  const lines = wins.map(({ tier, bets }) => ({ tier, bets, each: amountOf(tier, draw) }));
  let grossCents = 0;
  let netCents = 0;
  for (const { bets, each } of lines) {
    if (each === null) return { lines, total: null };
    grossCents += bets * toCents(each);
    // Each winning bet is a prize of its own, with its own duty-free part.
    netCents += bets * toCents(afterStampDuty(each));
  }
  return { lines, total: { gross: grossCents / 100, net: netCents / 100 } };
}

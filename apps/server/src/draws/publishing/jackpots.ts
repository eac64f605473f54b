import { drawDayUpTo } from '@sorte-perto/domain/calendar';
import { addDays } from '@sorte-perto/domain/days';
import { newestFirst, ordinalOf, yearOf } from '@sorte-perto/domain/draw';
import { GAMES } from '@sorte-perto/domain/games';
import { toCents } from '@sorte-perto/domain/payout';

import { drawName, formatDrawNumber } from '../drawNumber';
import type { DrawRow } from '../tables';

export type DrawsByName = ReadonlyMap<string, DrawRow>;

export function firstPrizePaid({ game, prizes }: Pick<DrawRow, 'game' | 'prizes'>): number | null {
  const [best] = prizes;
  if (!best?.winners || best.tier !== GAMES[game].tiers[0]?.id) return null;
  return toCents(best.winners * best.amount) / 100;
}

function drawDirectlyBefore(draw: DrawRow, known: DrawsByName): DrawRow | undefined {
  const { game } = draw;
  const ordinal = ordinalOf(draw.drawNumber);
  const year = yearOf(draw.drawNumber);
  if (ordinal > 1) {
    return known.get(drawName({ game, drawNumber: formatDrawNumber(game, ordinal - 1, year) }));
  }
  // A number does not show that it was its year's last, so the calendar must leave no gap.
  const [last] = [...known.values()]
    .filter((other) => other.game === game && yearOf(other.drawNumber) === year - 1)
    .sort(newestFirst);
  const dayBefore = drawDayUpTo(game, addDays(draw.drawDate, -1));
  return last && dayBefore && last.drawDate >= dayBefore ? last : undefined;
}

/** The first prize as paid, else what an import stated, else the previous draw's forecast. */
export const jackpotOf = (draw: DrawRow, known: DrawsByName, stated?: number): number | null =>
  firstPrizePaid(draw) ?? stated ?? drawDirectlyBefore(draw, known)?.nextJackpot ?? null;

/** Stored jackpots that neither a prize nor a forecast explains: an import stated them. */
export function statedJackpots(stored: DrawsByName): Map<string, number> {
  const stated = new Map<string, number>();
  for (const [name, draw] of stored) {
    if (draw.jackpot && draw.jackpot !== jackpotOf(draw, stored)) stated.set(name, draw.jackpot);
  }
  return stated;
}

import type { DrawnKey } from './draw';
import { GAMES, type GameId, type Tier } from './games';

/** The binomial coefficient. */
function choose(from: number, count: number): number {
  if (count < 0 || count > from) return 0;
  let ways = 1;
  for (let taken = 1; taken <= count; taken++) ways = (ways * (from - count + taken)) / taken;
  return ways;
}

/** How many single bets the marked numbers stand for; 0 while too few are marked. */
export function countBets(game: GameId, marked: DrawnKey): number {
  const shape = GAMES[game].key;
  if (shape.kind !== 'balls') return 1;
  return (
    choose(marked.numbers.length, shape.numbers.count) *
    choose(marked.extras.length, shape.extras.count)
  );
}

function countHits(marked: string[], drawn: string[]): number {
  let hits = 0;
  for (const value of drawn) if (marked.includes(value)) hits++;
  return hits;
}

export interface TierWin {
  tier: Tier;
  bets: number;
}

/** The best tier that one bet reaches, and any refund on top of it. */
function tiersOfOneBet(game: GameId, numbers: number, extras: number): Tier[] {
  const reached = GAMES[game].tiers.filter(
    ({ hits }) => (hits?.numbers ?? numbers) === numbers && (hits?.extras ?? extras) === extras,
  );
  return reached.filter((tier, rank) => rank === 0 || tier.refund);
}

function tiersForHits(
  game: GameId,
  marked: DrawnKey,
  numberHits: number,
  extraHits: number,
): TierWin[] {
  const { key: shape, tiers } = GAMES[game];
  if (shape.kind !== 'balls') return numberHits ? tiers.map((tier) => ({ tier, bets: 1 })) : [];

  const betsByTier = new Map<Tier, number>();
  for (let numbers = 0; numbers <= numberHits; numbers++) {
    for (let extras = 0; extras <= extraHits; extras++) {
      const bets =
        choose(numberHits, numbers) *
        choose(marked.numbers.length - numberHits, shape.numbers.count - numbers) *
        choose(extraHits, extras) *
        choose(marked.extras.length - extraHits, shape.extras.count - extras);
      for (const tier of tiersOfOneBet(game, numbers, extras)) {
        betsByTier.set(tier, (betsByTier.get(tier) ?? 0) + bets);
      }
    }
  }
  return tiers.map((tier) => ({ tier, bets: betsByTier.get(tier) ?? 0 })).filter((win) => win.bets);
}

/**
 * Gives the tiers that `marked` wins in a draw, best first. Bets are counted, never listed, and
 * the count is reused for every draw with as many hits.
 */
export function createTierCounter(game: GameId, marked: DrawnKey): (drawn: DrawnKey) => TierWin[] {
  const byHits: TierWin[][][] = [];
  return (drawn) => {
    const numbers = countHits(marked.numbers, drawn.numbers);
    const extras = countHits(marked.extras, drawn.extras);
    return ((byHits[numbers] ??= [])[extras] ??= tiersForHits(game, marked, numbers, extras));
  };
}

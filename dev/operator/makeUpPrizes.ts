import type { PrizeTier } from '@sorte-perto/domain/draw';
import { GAMES, type GameId } from '@sorte-perto/domain/games';

import type { Chance } from '../shops/chance';

type Typical = [winners: number, amount: number];

/** For each tier after the first. */
// prettier-ignore
const TYPICAL_PRIZES: Record<GameId, Typical[]> = {
  euromillions: [
    [3, 220_000], [7, 26_000], [42, 1200], [850, 120], [1900, 55], [1950, 40], [27_000, 13],
    [38_000, 10], [85_000, 9], [140_000, 6], [520_000, 5], [1_150_000, 4],
  ],
  totoloto: [[0.6, 22_000], [100, 300], [4800, 6], [72_000, 2.2], [90_000, 0]],
  milhao: [],
  joker: [[1, 50_000], [8, 5000], [80, 500], [800, 50], [8000, 5]],
  totobola: [[2, 9000], [45, 400], [520, 35]],
};

/** Portugal's share of the EuroMillions bets. */
const PORTUGUESE_SHARE = 0.09;

export function makeUpPrizes(game: GameId, firstTier: Typical, chance: Chance): PrizeTier[] {
  const lowerTiers = TYPICAL_PRIZES[game].map(([winners, amount]): Typical => {
    const crowding = 0.75 + chance.fraction() / 2;
    return [Math.round(winners * crowding), Math.round((100 * amount) / crowding) / 100];
  });
  return GAMES[game].tiers.map(({ id, refund }, index) => {
    const [winners, amount] = lowerTiers[index - 1] ?? firstTier;
    return {
      tier: id,
      winners,
      amount: winners > 0 ? amount : 0,
      ...(game === 'euromillions' && { winnersPortugal: Math.round(winners * PORTUGUESE_SHARE) }),
      ...(refund && { refund }),
    };
  });
}

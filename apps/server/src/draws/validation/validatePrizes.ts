import type { PrizeTier } from '@sorte-perto/domain/draw';
import { GAMES, type GameId } from '@sorte-perto/domain/games';

import { Refusal } from '../../Refusal';
import { quoted } from '../quoted';

import { spelledTier } from './tierSpellings';

/** Far above the EuroMillions cap of €250 million: a larger sum is a misprint. */
export const MAX_EUROS = 10_000_000_000;

function validTier(game: GameId, given: PrizeTier): PrizeTier {
  const { winners, winnersPortugal } = given;
  const refusal = (problem: string): Refusal =>
    new Refusal(`the tier ${quoted(given.tier)} ${problem}`);

  const { tiers, calendar } = GAMES[game];
  const id = spelledTier(game, given.tier);
  const tier = tiers.find((known) => known.id === id);
  // A suspended game has no page that would show what its tiers are called.
  if (!tier && calendar.kind !== 'suspended') {
    throw refusal(`is not one of ${tiers.map((known) => known.id).join(', ')}`);
  }

  const refund = tier ? tier.refund : given.refund;
  const paysMoney = winners > 0 && !refund;
  const amount = paysMoney ? given.amount : 0;
  if (paysMoney && amount === 0) throw refusal('has winners but no amount');
  if (tier === tiers[0] && winners * amount > MAX_EUROS) throw refusal('pays an impossible sum');
  if ((winnersPortugal ?? 0) > winners) throw refusal('has more winners in Portugal than in all');

  const prize: PrizeTier = { tier: tier?.id ?? given.tier, winners, amount };
  if (winnersPortugal !== undefined) prize.winnersPortugal = winnersPortugal;
  if (refund) prize.refund = true;
  return prize;
}

/** Tiers that the table of games lacks come last, in the order given. */
export function inTierOrder(game: GameId, prizes: PrizeTier[]): PrizeTier[] {
  const ids = GAMES[game].tiers.map(({ id }) => id);
  const place = ({ tier }: PrizeTier): number =>
    ids.includes(tier) ? ids.indexOf(tier) : ids.length;
  return prizes.toSorted((a, b) => place(a) - place(b));
}

/** The tiers as they are stored, or a `Refusal` that names the wrong one. */
export function validatePrizes(game: GameId, given: PrizeTier[]): PrizeTier[] {
  const prizes = given.map((prize) => validTier(game, prize));
  const ids = prizes.map(({ tier }) => tier);
  const repeated = ids.find((id, index) => ids.indexOf(id) !== index);
  if (repeated) throw new Refusal(`the tier ${quoted(repeated)} appears twice`);
  return inTierOrder(game, prizes);
}

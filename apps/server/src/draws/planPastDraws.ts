import { lastClaimDay } from '@sorte-perto/domain/payout';

import { highestNumberFirst } from './drawNumber';
import type { ListedDraw, ResultPage } from './operator/readResultPage';
import type { StoredDraw } from './standing';

/** The page lists 30. Should it ever list thousands, they are fetched over many runs. */
const MOST_PAST_DRAWS = 120;

interface PastDraws {
  /** Missing or without prizes, newest first. */
  wanted: ListedDraw[];
  /** Whole already, and read again in case the operator has corrected it. */
  recheck?: ListedDraw;
}

/** The listed draws that are worth a request. Each `turn` rechecks the next older draw. */
export function planPastDraws(page: ResultPage, stored: StoredDraw[], turn: number): PastDraws {
  const past = page.listed
    .filter(({ drawNumber }) => drawNumber !== page.drawNumber)
    .sort((a, b) => highestNumberFirst(a.drawNumber, b.drawNumber));
  const whole = stored.filter(({ hasPrizes }) => hasPrizes);
  const newestDay = stored[0]?.drawDate ?? '';
  const claimable = whole.filter(({ drawDate }) => lastClaimDay(drawDate) >= newestDay);
  const isAmong = (draws: StoredDraw[], listed: ListedDraw): boolean =>
    draws.some(({ drawNumber }) => drawNumber === listed.drawNumber);

  const round = past.filter((listed) => isAmong(claimable, listed));
  return {
    wanted: past.filter((listed) => !isAmong(whole, listed)).slice(0, MOST_PAST_DRAWS),
    recheck: round.length > 0 ? round[turn % round.length] : undefined,
  };
}

import { addDays, lisbonDay, lisbonMoment, weekdayOf, type Day } from './days';
import { GAMES, type GameId } from './games';

const HISTORY_DAYS = 52 * 7;
/** No calendar leaves more than five weeks between draws. */
const LONGEST_GAP_DAYS = 35;
/** Lisbon hour by which bets have closed on a draw day. */
const CLOSING_HOUR = 20;
/** Lisbon hour by which keys are usually online on a draw day. */
export const RESULTS_HOUR = 22;
/** Lisbon hour, the day after a draw, from which a missing result is overdue. */
const OVERDUE_HOUR = 6;

/** The oldest draw date that is still served and kept. */
export const historyStart = (now: Date): Day => addDays(lisbonDay(now), -HISTORY_DAYS);

export function isDrawDay(game: GameId, day: Day): boolean {
  const { kind, weekdays } = GAMES[game].calendar;
  if (!weekdays.includes(weekdayOf(day))) return false;
  return kind !== 'monthly' || addDays(day, 7).slice(0, 7) !== day.slice(0, 7);
}

function closestDrawDay(game: GameId, from: Day, step: 1 | -1): Day | null {
  for (let distance = 0; distance <= LONGEST_GAP_DAYS; distance++) {
    const day = addDays(from, distance * step);
    if (isDrawDay(game, day)) return day;
  }
  return null;
}

/** The first draw day on or after `day`; null for a suspended game. */
export const drawDayFrom = (game: GameId, day: Day): Day | null => closestDrawDay(game, day, 1);

/** The last draw day on or before `day`; null for a suspended game. */
export const drawDayUpTo = (game: GameId, day: Day): Day | null => closestDrawDay(game, day, -1);

/** The latest draw whose result should be known by now and is newer than `newestKnown`. */
export function overdueDrawDay(game: GameId, newestKnown: Day | null, now: Date): Day | null {
  if (GAMES[game].calendar.kind === 'irregular') return null;
  const today = lisbonDay(now);
  const due = drawDayUpTo(game, addDays(today, now < lisbonMoment(today, OVERDUE_HOUR) ? -2 : -1));
  return due !== null && due > (newestKnown ?? '') ? due : null;
}

/** The last day whose draw, if it has one, can no longer be played. */
export function lastClosedDay(now: Date): Day {
  const today = lisbonDay(now);
  return now < lisbonMoment(today, CLOSING_HOUR) ? addDays(today, -1) : today;
}

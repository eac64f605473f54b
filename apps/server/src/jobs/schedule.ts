import { drawDayUpTo, isDrawDay } from '@sorte-perto/domain/calendar';
import {
  addDays,
  daysBetween,
  lisbonDay,
  lisbonMoment,
  Weekday,
  weekdayOf,
  type Day,
} from '@sorte-perto/domain/days';
import { GAMES } from '@sorte-perto/domain/games';

import type { Standing } from '../draws/standing';

// A job is due when it has not run since its latest slot began. So one run makes up for any
// number of slots that were missed.

const HALF_HOUR_MS = 30 * 60_000;
/** Lisbon hour of the daily results run. Late prizes are usually out by then. */
const DAILY_RESULTS_HOUR = 11;
/** Lisbon hour of the jobs that should not disturb anybody. */
export const QUIET_HOUR = 5;
/** How long after a draw its missing result or prizes are asked for every half hour. */
export const CHASE_DAYS = 3;

function lastDayAt(hour: number, now: Date): Day {
  const today = lisbonDay(now);
  return lisbonMoment(today, hour) <= now ? today : addDays(today, -1);
}

/** The days since which a result or its prizes have been outstanding. */
function outstandingSince({ game, newest, withoutPrizes, awaited }: Standing, today: Day): Day[] {
  const days = withoutPrizes.map(({ drawDate }) => drawDate);
  if (awaited) days.push(lisbonDay(awaited.firstSeenAt));
  const expected = GAMES[game].calendar.kind === 'irregular' ? null : drawDayUpTo(game, today);
  if (expected && expected > (newest?.drawDate ?? '')) days.push(expected);
  return days;
}

export function resultsSlot(standing: Standing, now: Date): Date {
  const today = lisbonDay(now);
  const isUrgent =
    isDrawDay(standing.game, today) ||
    outstandingSince(standing, today).some((day) => daysBetween(day, today) <= CHASE_DAYS);
  return isUrgent
    ? new Date(now.getTime() - (now.getTime() % HALF_HOUR_MS))
    : lisbonMoment(lastDayAt(DAILY_RESULTS_HOUR, now), DAILY_RESULTS_HOUR);
}

export function retailersSlot(now: Date): Date {
  const day = lastDayAt(QUIET_HOUR, now);
  const sinceMonday = (weekdayOf(day) - Weekday.monday + 7) % 7;
  return lisbonMoment(addDays(day, -sinceMonday), QUIET_HOUR);
}

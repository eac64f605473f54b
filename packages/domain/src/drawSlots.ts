import { historyStart, isDrawDay, lastClosedDay } from './calendar';
import { addDays, lisbonDay, weekdayOf, type Day } from './days';
import { ordinalOf, yearOf, type Draw } from './draw';
import { comparePlain } from './fold';
import { GAMES, type GameId } from './games';

/** Far enough to hold the next monthly draw. */
const DAYS_AHEAD = 42;

/** A draw that is stored, or that the calendar expects. */
export interface DrawSlot {
  day: Day;
  weekday: number;
  draw: Draw | null;
  closed: boolean;
}

function calendarDays(game: GameId, first: Day, last: Day): Day[] {
  return GAMES[game].calendar.weekdays.flatMap((weekday) => {
    const days: Day[] = [];
    const start = addDays(first, (weekday - weekdayOf(first) + 7) % 7);
    for (let day = start; day <= last; day = addDays(day, 7)) days.push(day);
    return days.filter((day) => isDrawDay(game, day));
  });
}

/** From six weeks ahead back to the start of history. `draws` come newest first. */
export function drawSlots(game: GameId, draws: readonly Draw[], now: Date): DrawSlot[] {
  const stored = draws.filter((draw) => draw.game === game);
  const storedDays = new Set(stored.map((draw) => draw.drawDate));
  const lastClosed = lastClosedDay(now);
  const expected = calendarDays(game, historyStart(now), addDays(lisbonDay(now), DAYS_AHEAD));
  const slot = (day: Day, draw: Draw | null): DrawSlot => ({
    day,
    weekday: weekdayOf(day),
    draw,
    closed: draw !== null || day <= lastClosed,
  });
  return [
    ...stored.map((draw) => slot(draw.drawDate, draw)),
    ...expected.filter((day) => !storedDays.has(day)).map((day) => slot(day, null)),
  ].sort((a, b) => comparePlain(b.day, a.day));
}

/** The first day that a change to a key can still affect. */
export function firstOpenDay(game: GameId, draws: readonly Draw[], now: Date): Day {
  const newestStored = draws.find((draw) => draw.game === game)?.drawDate ?? '';
  const lastClosed = lastClosedDay(now);
  return addDays(newestStored > lastClosed ? newestStored : lastClosed, 1);
}

/** No calendar has an extra draw, so only a gap in the numbering shows that one is missing. */
export function lacksExtraDraw(slots: DrawSlot[], from: Day, until: Day): boolean {
  return slots.some(({ draw: later }, index) => {
    const earlier = slots[index + 1]?.draw;
    if (!later || !earlier || later.drawDate <= from || earlier.drawDate >= until) return false;
    const isSameYear = yearOf(later.drawNumber) === yearOf(earlier.drawNumber);
    return ordinalOf(later.drawNumber) > (isSameYear ? ordinalOf(earlier.drawNumber) : 0) + 1;
  });
}

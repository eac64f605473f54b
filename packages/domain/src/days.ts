/**
 * A calendar day as `YYYY-MM-DD`. Days stay strings, which sort by date and mean the same in every
 * time zone; a `Date` at midnight is the day before in the Azores.
 */
export type Day = string;

export const Weekday = {
  sunday: 0,
  monday: 1,
  tuesday: 2,
  wednesday: 3,
  thursday: 4,
  friday: 5,
  saturday: 6,
} as const;

export const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const utcDay = (time: number): Day => new Date(time).toISOString().slice(0, 10);

export const addDays = (day: Day, count: number): Day => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

/** Clocks change at 01:00 UTC on the last Sunday of March and of October. */
function clockChange(year: string, month: '03' | '10'): number {
  const lastDay = `${year}-${month}-31`;
  return Date.parse(lastDay) - weekdayOf(lastDay) * DAY_MS + HOUR_MS;
}

/** By rule, because time-zone libraries need polyfills on Hermes. */
function lisbonOffset(time: number): number {
  const year = utcDay(time).slice(0, 4);
  return time >= clockChange(year, '03') && time < clockChange(year, '10') ? HOUR_MS : 0;
}

export const lisbonDay = (moment: Date): Day =>
  utcDay(moment.getTime() + lisbonOffset(moment.getTime()));

/** The moment when Lisbon's clocks show `hour` on `day`. */
export function lisbonMoment(day: Day, hour: number): Date {
  const wallClock = Date.parse(day) + hour * HOUR_MS;
  return new Date(wallClock - lisbonOffset(wallClock));
}

import fc from 'fast-check';

import { drawDayFrom, drawDayUpTo, historyStart, overdueDrawDay } from './calendar';
import { lisbonDay, lisbonMoment } from './days';

test("Lisbon's day agrees with the time-zone database", () => {
  const reference = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Lisbon' });
  const moments = fc.date({ min: new Date('2000'), max: new Date('2037'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (moment) => {
      expect(lisbonDay(moment)).toBe(reference.format(moment));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a Lisbon hour follows summer time', () => {
  expect(lisbonMoment('2026-03-28', 22).toISOString()).toBe('2026-03-28T22:00:00.000Z');
  expect(lisbonMoment('2026-03-29', 22).toISOString()).toBe('2026-03-29T21:00:00.000Z');
});

test('draw days follow each calendar', () => {
  expect(drawDayFrom('euromillions', '2026-10-17')).toBe('2026-10-20');
  expect(drawDayUpTo('totoloto', '2026-10-16')).toBe('2026-10-14');
  expect(drawDayFrom('milhao', '2026-04-25')).toBe('2026-05-29');
  expect(drawDayFrom('joker', '2026-04-25')).toBeNull();
});

test('a missing result is overdue from the next morning', () => {
  const overdue = (now) => overdueDrawDay('euromillions', '2026-10-13', new Date(now));
  expect(overdue('2026-10-16T23:30:00Z')).toBeNull();
  expect(overdue('2026-10-17T07:00:00Z')).toBe('2026-10-16');
});

test('the calendar never makes Joker or Totobola overdue', () => {
  expect(overdueDrawDay('joker', null, new Date('2026-10-17'))).toBeNull();
  expect(overdueDrawDay('totobola', '2026-01-04', new Date('2026-10-17'))).toBeNull();
});

test('history goes back 52 weeks', () => {
  expect(historyStart(new Date('2027-01-07T12:00:00Z'))).toBe('2026-01-08');
});

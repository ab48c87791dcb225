import fc from 'fast-check';
import { expect, test } from 'vitest';
import { observedHolidays, scheduleCalendar, shippedHolidays, standardSchedules } from '../../src/calendar';
import { cutiBersamaTaken, leaveDaysIn, standardLeaveTypes, sumDays, unbrokenSince } from '../../src/leave';
import { addDays } from '../../src/time';
import { calendar, chargesOf, span } from './office';

const { annual, longRest } = standardLeaveTypes;
const cost = (asked, policy = annual) => sumDays(chargesOf(asked, policy));

test('leave across New Year and two holidays costs two days of each year', () => {
  expect(chargesOf(span('2026-12-30', '2027-01-06'))).toEqual([
    { date: '2026-12-30', days: 2 },
    { date: '2027-01-04', days: 2 },
  ]);
});

test('a half day placed on a holiday is ignored', () => {
  const withHalfOn = (date) => cost(span('2027-01-04', '2027-01-06', [{ date, part: 'firstHalf' }]));
  expect(withHalfOn('2027-01-05')).toBe(2);
  expect(withHalfOn('2027-01-06')).toBe(1.5);
});

test.each([
  { week: 5, observesCutiBersama: true, days: 4, working: '10 - 3 holidays - 3 cuti bersama' },
  { week: 5, observesCutiBersama: false, days: 7, working: '10 - 3 holidays' },
  { week: 6, observesCutiBersama: true, days: 5, working: '11 - 3 holidays - 3 cuti bersama' },
])('two weeks over Idul Fitri 2027 cost $working (UU 27/2026 Pasal 118(6))', ({ week, days, ...company }) => {
  const asked = span('2027-03-08', '2027-03-19');
  const own = scheduleCalendar(standardSchedules[week], asked, observedHolidays(shippedHolidays, company));
  expect(leaveDaysIn(asked, own, annual)).toHaveLength(days);
});

test('a cuti bersama under the old law is charged to whoever it freed from a shift, and never twice', () => {
  const may = { from: '2026-05-01', to: '2026-12-31' };
  const takenWith = (...leave) => cutiBersamaTaken(calendar, may, leave);
  const around = { from: '2026-05-13', to: '2026-05-18', days: [] };
  expect(cost(span('2026-05-28'))).toBe(0);
  expect(takenWith({ ...around, isAnnual: true })).toEqual(['2026-05-15', '2026-05-28']);
  expect(takenWith({ ...around, isAnnual: true, days: [{ date: '2026-05-15' }] })).toEqual(['2026-05-28']);
  expect(takenWith({ ...around, isAnnual: false })).toEqual(['2026-05-28']);
});

test('long rest counts weekends and holidays (UU 27/2026 Pasal 118(2)c)', () => {
  expect(cost(span('2027-03-01', '2027-03-30'), longRest)).toBe(30);
});

test('a calendar that stops short is an error, not cheaper leave', () => {
  expect(() => cost(span('2027-12-30', '2028-01-01'))).toThrow(RangeError);
});

test('splitting leave in two never changes its cost', () => {
  fc.assert(
    fc.property(fc.nat(600), fc.nat(40), fc.nat(40), (start, first, second) => {
      const day = (offset) => addDays('2026-01-01', start + offset);
      const end = day(first + 1 + second);
      expect(cost(span(day(0), day(first))) + cost(span(day(first + 1), end))).toBe(cost(span(day(0), end)));
    }),
  );
});

test('sick notes with only a weekend between them are one absence, and a day at work starts another', () => {
  const notes = [span('2026-11-02', '2026-11-06'), span('2026-11-09', '2026-11-13'), span('2026-11-17', '2026-11-20')];
  expect(unbrokenSince('2026-11-11', notes, calendar)).toBe('2026-11-02');
  expect(unbrokenSince('2026-11-19', notes, calendar)).toBe('2026-11-17');
});

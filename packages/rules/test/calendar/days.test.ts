import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  A_MONDAY,
  defaultSchedule,
  overtimeDayKind,
  scheduleCalendar,
  shiftOn,
  shippedHolidays,
  standardSchedules,
  workingMinutes,
} from '../../src/calendar';
import { sumBy } from '../../src/lists';
import { addDays, rangeOfPeriod } from '../../src/time';
import { afternoon, morning, night, rotation } from './shifts';

const dayOn = (schedule, date, holidays = shippedHolidays) =>
  scheduleCalendar(schedule, { from: date, to: date }, holidays)[0];

test.each([5, 6])('the standard %i-day week is 40 hours (UU 27/2026 Pasal 115)', (days) => {
  const shifts = standardSchedules[days].cycle.filter(Boolean);
  expect(shifts).toHaveLength(days);
  expect(sumBy(shifts, workingMinutes)).toBe(40 * 60);
});

test('November 2026 has 21 working days from Monday to Friday', () => {
  const november = scheduleCalendar(defaultSchedule, rangeOfPeriod('2026-11'), shippedHolidays);
  expect(november.filter((day) => day.scheduled)).toHaveLength(21);
});

test('a shift from 23.00 to 07.00 with an hour off is seven hours of work', () => {
  expect(workingMinutes(night)).toBe(420);
});

test('a rotation repeats before and after its anchor', () => {
  const cycle = [morning, afternoon, night, null];
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 500 }), fc.nat(3), (rounds, step) => {
      expect(shiftOn(rotation('2026-11-09', cycle), addDays('2026-11-09', rounds * 4 + step))).toBe(cycle[step]);
    }),
  );
});

test('a holiday cancels the shift, unless the work never stops', () => {
  expect(dayOn(defaultSchedule, '2027-01-05')).toMatchObject({ scheduled: false, shift: { start: '08:00' } });
  expect(dayOn({ ...defaultSchedule, worksOnHolidays: true }, '2027-01-05').scheduled).toBe(true);
});

test.each([
  { day: 'an ordinary Friday', date: '2027-01-08', week: 5, kind: 'workday' },
  { day: 'Saturday', date: '2027-01-09', week: 5, kind: 'restDay' },
  { day: 'Saturday', date: '2027-01-09', week: 6, kind: 'workday' },
  { day: 'Isra Mikraj on a Tuesday', date: '2027-01-05', week: 6, kind: 'holiday' },
  { day: 'Imlek on a Saturday', date: '2027-02-06', week: 5, kind: 'holiday' },
  { day: 'Imlek on a Saturday', date: '2027-02-06', week: 6, kind: 'holidayOnShortestDay' },
  { day: 'Easter Sunday', date: '2027-03-28', week: 6, kind: 'holiday' },
  { day: 'cuti bersama', date: '2027-02-05', week: 5, kind: 'workday' },
])('for overtime, $day in a $week-day week is $kind (UU 27/2026 Pasal 125)', ({ date, week, kind }) => {
  expect(overtimeDayKind(dayOn(standardSchedules[week], date))).toBe(kind);
});

test('six equal days have no shortest one', () => {
  const even = rotation(A_MONDAY, [...Array(6).fill(morning), null]);
  expect(overtimeDayKind(dayOn(even, '2027-02-06'))).toBe('holiday');
});

test("a regional holiday earns holiday overtime even on a company's own day off", () => {
  const holidays = ['company', 'regional'].map((kind) => ({ date: '2027-01-08', kind }));
  expect(overtimeDayKind(dayOn(defaultSchedule, '2027-01-08', holidays))).toBe('holiday');
});

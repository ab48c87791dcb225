import { expect, test } from 'vitest';
import { observedHolidays, shippedHolidays, thrHolidayIn, workingDayOnOrAfter } from '../../src/calendar';

test.each([
  { year: 2025, national: 17, cutiBersama: 11 },
  { year: 2026, national: 17, cutiBersama: 8 },
  { year: 2027, national: 18, cutiBersama: 8 },
])('$year has $national national holidays and $cutiBersama days of cuti bersama', ({ year, national, cutiBersama }) => {
  const ofYear = shippedHolidays.filter(({ date }) => date.startsWith(String(year)));
  expect(observedHolidays(ofYear, { observesCutiBersama: false })).toHaveLength(national);
  expect(observedHolidays(ofYear, { observesCutiBersama: true })).toHaveLength(national + cutiBersama);
});

test.each([
  ['islam', '2027-03-10'],
  ['protestan', '2027-12-25'],
  ['katolik', '2027-12-25'],
  ['hindu', '2027-03-08'],
  ['buddha', '2027-05-20'],
  ['konghucu', '2027-02-06'],
])('THR for %s is counted up to %s (Permenaker 6/2016 Pasal 1)', (religion, date) => {
  expect(thrHolidayIn(shippedHolidays, 2027, religion).date).toBe(date);
});

test('a year with no decree has no THR holiday, rather than a guessed one', () => {
  expect(thrHolidayIn(shippedHolidays, 2040, 'islam')).toBeNull();
});

test('a deadline on Idul Fitri moves past its cuti bersama and the weekend', () => {
  expect(workingDayOnOrAfter('2027-03-10', shippedHolidays)).toBe('2027-03-16');
  expect(workingDayOnOrAfter('2027-03-16', shippedHolidays)).toBe('2027-03-16');
});

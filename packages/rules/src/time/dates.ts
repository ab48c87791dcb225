// Plain day arithmetic: a payroll run makes millions of these calls, and date libraries are ten times slower.

/** `YYYY-MM-DD`, a day on the wall calendar. Compare with `<` and `===`. */
export type LocalDate = string & { readonly unit?: 'localDate' };

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** The ends of a range that is open on that side. */
export const DAWN: LocalDate = '1900-01-01';
export const FOREVER: LocalDate = '9999-12-31';

const DAY_MS = 86_400_000;

const twoDigits = (count: number) => (count < 10 ? `0${count}` : `${count}`);

/** A month or day out of range rolls over, so day 0 is the last of the month before. */
export function dateOf(year: number, month: number, day: number): LocalDate {
  const isInEveryYear = month >= 1 && month <= 12 && day >= 1 && day <= 28;
  if (isInEveryYear && year >= 1000) return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export const yearOf = (dateOrPeriod: string): number => Number(dateOrPeriod.slice(0, 4));
export const monthOf = (dateOrPeriod: string): number => Number(dateOrPeriod.slice(5, 7));
export const dayOf = (date: LocalDate): number => Number(date.slice(8, 10));

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOf(yearOf(date), monthOf(date), dayOf(date) + days);
}

/** Stops at the end of a shorter month: 31 January plus one month is the last day of February. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  const [year, month] = [yearOf(date), monthOf(date) + months];
  return earlier(dateOf(year, month, dayOf(date)), dateOf(year, month + 1, 0));
}

/** Zero for the same day; negative when `to` comes first. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export const earlier = (a: LocalDate, b: LocalDate): LocalDate => (a < b ? a : b);
export const later = (a: LocalDate, b: LocalDate): LocalDate => (a > b ? a : b);

export function datesIn({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));
}

/** A `to` of null has no end. */
export function covers(range: { from: LocalDate; to: LocalDate | null }, date: LocalDate): boolean {
  return range.from <= date && (range.to === null || date <= range.to);
}

export function overlapOf(a: DateRange, b: DateRange): DateRange | null {
  const overlap = { from: later(a.from, b.from), to: earlier(a.to, b.to) };
  return overlap.from <= overlap.to ? overlap : null;
}

export function rangeOfYear(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

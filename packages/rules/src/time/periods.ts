import { dateOf, monthOf, yearOf, type DateRange, type LocalDate } from './dates';

/** `YYYY-MM`, a calendar month. */
export type Period = string & { readonly unit?: 'period' };

export function periodOf(date: LocalDate): Period {
  return date.slice(0, 7);
}

export function rangeOfPeriod(period: Period): DateRange {
  return { from: `${period}-01`, to: dateOf(yearOf(period), monthOf(period) + 1, 0) };
}

export function addPeriods(period: Period, months: number): Period {
  return periodOf(dateOf(yearOf(period), monthOf(period) + months, 1));
}

/** Both ends are included; empty when `to` comes first. */
export function periodsBetween(from: Period, to: Period): Period[] {
  const length = (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from) + 1;
  return Array.from({ length }, (_, offset) => addPeriods(from, offset));
}

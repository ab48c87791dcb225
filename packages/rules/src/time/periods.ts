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
  const count = yearOf(period) * 12 + monthOf(period) - 1 + months;
  return `${Math.floor(count / 12)}-${String((count % 12) + 1).padStart(2, '0')}`;
}

/** Both ends are included; empty when `to` comes first. */
export function periodsBetween(from: Period, to: Period): Period[] {
  const length = (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from) + 1;
  const periods: Period[] = [];
  while (periods.length < length) periods.push(addPeriods(from, periods.length));
  return periods;
}

import type { Calendar } from '../calendar';
import { addDays, addMonths, datesIn, daysBetween, overlapOf, type DateRange, type LocalDate } from '../time';
import { partOn, type LeaveSpan } from './days';

/** The two halves of one day do not overlap. */
export function spansOverlap(a: LeaveSpan, b: LeaveSpan): boolean {
  const shared = overlapOf(a, b);
  if (!shared) return false;
  return datesIn(shared).some((date) => {
    const [first, second] = [partOn(a, date), partOn(b, date)];
    return first === second || first === 'whole' || second === 'whole';
  });
}

/** The last day of leave that is measured in months. Half a month is fifteen days. */
export function lastDayOfMonths(from: LocalDate, months: number): LocalDate {
  const extraDays = Math.round((months % 1) * 30);
  return addDays(addMonths(from, Math.floor(months)), extraDays - 1);
}

/**
 * When the absence that holds `date` began, for pay that steps down. One request continues another if only days off
 * lie between them, as far as `calendar` shows.
 */
export function unbrokenSince(date: LocalDate, spans: readonly DateRange[], calendar: Calendar): LocalDate {
  const before = spans.find(({ from, to }) => from < date && onlyDaysOffBetween(to, date, calendar));
  return before ? unbrokenSince(before.from, spans, calendar) : date;
}

function onlyDaysOffBetween(after: LocalDate, before: LocalDate, calendar: Calendar): boolean {
  const daysOff = calendar.filter(({ date, scheduled }) => after < date && date < before && !scheduled);
  return daysOff.length >= daysBetween(after, before) - 1;
}

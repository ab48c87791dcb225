import { prorationMethodLabels, type ProrationMethod } from '../compensation/settings';
import { ruleOn, type Law } from '../law';
import { exact, formatDecimal, formatRupiah, roundHalfUp, type Explained, type Rupiah } from '../money';
import { inEachLanguage, type Phrase } from '../text';
import { covers, daysBetween, formatDateRange, type DateRange, type LocalDate, type Minutes } from '../time';
import type { DaysPerWeek } from './wage';

export { prorationMethods, type ProrationMethod } from '../compensation/settings';

/** A monthly amount, and the days of one month on which it holds. */
export interface MonthlySpan extends DateRange {
  monthly: Rupiah;
}

/** Units are days, or minutes when the method is hours. */
export interface Proration {
  method: ProrationMethod;
  parts: (MonthlySpan & { units: number })[];
  unitsInMonth: number;
}

export interface ProrationWorking extends Proration {
  kind: 'proration';
}

export interface MonthToProrate {
  method: ProrationMethod;
  month: DateRange;
  /** A holiday on a scheduled day is among them, so it is paid. */
  scheduledDates: readonly LocalDate[];
  daysPerWeek: DaysPerWeek;
}

// UU 27/2026 Pasal 115.
const WORKING_WEEK: Minutes = 40 * 60;

export function measureSpans(spans: readonly MonthlySpan[], basis: MonthToProrate, law: Law): Proration {
  const { method, month } = basis;
  const whole = unitsIn(month, basis);
  // A month with an empty roster has no working days to divide by.
  if (whole === 0) return measureSpans(spans, { ...basis, method: 'calendarDays' }, law);
  const parts = spans.map((span) => ({ ...span, units: unitsIn(span, basis) }));
  return { method, parts, unitsInMonth: method === 'hours' ? minutesToDivideBy(spans, basis, law) : whole };
}

/** The legal month of 173 hours, except that a whole month never pays less than in full, nor part of one more. */
function minutesToDivideBy(spans: readonly MonthlySpan[], basis: MonthToProrate, law: Law): Minutes {
  const { month, scheduledDates } = basis;
  const paidDates = scheduledDates.filter((date) => spans.some((span) => covers(span, date)));
  const paid = unitsIn(month, { ...basis, scheduledDates: paidDates });
  return paid === unitsIn(month, basis) ? paid : Math.max(paid, ruleOn(law, 'hoursPerMonth', month.to).value * 60);
}

function unitsIn(range: DateRange, { method, scheduledDates, daysPerWeek }: MonthToProrate): number {
  if (method === 'calendarDays') return daysBetween(range.from, range.to) + 1;
  const days = scheduledDaysIn(range, scheduledDates);
  return method === 'hours' ? days * (WORKING_WEEK / daysPerWeek) : days;
}

export function scheduledDaysIn(range: DateRange, scheduledDates: readonly LocalDate[]): number {
  return scheduledDates.filter((date) => covers(range, date)).length;
}

export function prorate(proration: Proration): Explained<ProrationWorking> {
  const total = proration.parts.reduce((sum, { monthly, units }) => sum.plus(exact(monthly).times(units)), exact(0));
  return { amount: roundHalfUp(total.dividedBy(proration.unitsInMonth)), working: { kind: 'proration', ...proration } };
}

export function explainProration({ method, parts, unitsInMonth }: ProrationWorking): Phrase[] {
  const count = (units: number) => formatDecimal(method === 'hours' ? units / 60 : units);
  return parts.map((part) =>
    inEachLanguage((language) => {
      const share = `${count(part.units)[language]} / ${count(unitsInMonth)[language]}`;
      const unit = prorationMethodLabels[method][language].toLowerCase();
      return `${formatDateRange(part)[language]}: ${share} ${unit} × ${formatRupiah(part.monthly)}`;
    }),
  );
}

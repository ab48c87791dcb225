import type { Calendar } from '../calendar';
import { groupBy, sumBy } from '../lists';
import type { Phrase } from '../text';
import { covers, daysBetween, earlier, yearOf, type DateRange, type LocalDate } from '../time';
import type { LeaveDays, LeavePolicy } from './types';

/** Halves of the shift rather than morning and afternoon, so that they suit a night shift too. */
export const dayHalves = ['firstHalf', 'secondHalf'] as const;
export type DayHalf = (typeof dayHalves)[number];
export type DayPart = DayHalf | 'whole';

export const dayPartLabels: Record<DayPart, Phrase> = {
  whole: { id: 'Sehari penuh', en: 'Whole day' },
  firstHalf: { id: 'Setengah hari, awal jam kerja', en: 'First half of the day' },
  secondHalf: { id: 'Setengah hari, akhir jam kerja', en: 'Second half of the day' },
};

/** The dates that someone asks for. */
export interface LeaveSpan extends DateRange {
  /** A mark on a day that costs nothing is ignored. */
  halfDays?: readonly { date: LocalDate; part: DayHalf }[];
}

/** A date that counts as leave. */
export interface LeaveDay {
  date: LocalDate;
  part: DayPart;
}

/** What one request costs in one calendar year. */
export interface LeaveCharge {
  /** Its first day of leave in that year. */
  date: LocalDate;
  days: LeaveDays;
}

/** The dates of a span that count as leave, by the person's own calendar. */
export function leaveDaysIn(
  span: LeaveSpan,
  calendar: Calendar,
  { counting }: Pick<LeavePolicy, 'counting'>,
): LeaveDay[] {
  const days = calendar.filter(({ date }) => covers(span, date));
  if (days.length <= daysBetween(span.from, span.to)) throw new RangeError('The calendar does not cover the leave');
  return days
    .filter(({ scheduled }) => scheduled || counting === 'calendarDays')
    .map(({ date }) => ({ date, part: partOn(span, date) }));
}

export function partOn({ halfDays }: LeaveSpan, date: LocalDate): DayPart {
  return halfDays?.find((half) => half.date === date)?.part ?? 'whole';
}

export function countLeaveDays(days: readonly Pick<LeaveDay, 'part'>[]): LeaveDays {
  return sumBy(days, ({ part }) => (part === 'whole' ? 1 : 0.5));
}

export function chargesByYear(days: readonly LeaveDay[]): LeaveCharge[] {
  return [...groupBy(days, ({ date }) => yearOf(date)).values()].map((daysOfYear) => ({
    date: daysOfYear.map(({ date }) => date).reduce(earlier),
    days: countLeaveDays(daysOfYear),
  }));
}

import type { DaysPerWeek } from '../employment';
import { ruleOn, type Law } from '../law';
import { groupBy, sumBy } from '../lists';
import { addDays, weekdayOf, type LocalDate, type Minutes } from '../time';
import { bandsOf, type OvertimeDay } from './days';

/** A warning only: hours that were worked are paid all the same. */
export interface OvertimeBreach {
  code: 'overtimeOverDailyLimit' | 'overtimeOverWeeklyLimit';
  /** The day, or the Monday of the week. */
  date: LocalDate;
  minutes: Minutes;
  limit: Minutes;
}

export function overtimeBreaches(days: readonly OvertimeDay[], daysPerWeek: DaysPerWeek, law: Law): OvertimeBreach[] {
  return [...days.flatMap((day) => dailyBreach(day, daysPerWeek, law)), ...weeklyBreaches(days, law)];
}

// A day off has no limit of its own, but the law prices only so many of its hours.
function dailyBreach(day: OvertimeDay, daysPerWeek: DaysPerWeek, law: Law): OvertimeBreach[] {
  const { date, kind, minutes } = day;
  const hours =
    kind === 'workday'
      ? ruleOn(law, 'overtimeLimits', date).value.hoursPerDay
      : bandsOf(day, daysPerWeek, law).at(-1)?.upToHour;
  const limit = (hours ?? Infinity) * 60;
  return minutes > limit ? [{ code: 'overtimeOverDailyLimit', date, minutes, limit }] : [];
}

// Rest days and holidays stay out of the count: PP 35/2021 Pasal 26(2).
function weeklyBreaches(days: readonly OvertimeDay[], law: Law): OvertimeBreach[] {
  const workdays = days.filter((day) => day.kind === 'workday');
  const weeks = groupBy(workdays, ({ date }) => addDays(date, 1 - weekdayOf(date)));
  return [...weeks].flatMap(([monday, week]) => {
    const minutes = sumBy(week, (day) => day.minutes);
    const limit = ruleOn(law, 'overtimeLimits', monday).value.hoursPerWeek * 60;
    return minutes > limit ? [{ code: 'overtimeOverWeeklyLimit', date: monday, minutes, limit }] : [];
  });
}

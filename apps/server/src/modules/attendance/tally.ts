import { dayBitOf, tallyAttendance, type AttendanceTally, type DayBits } from '@cloud-hr/rules/attendance';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import {
  datesIn,
  FOREVER,
  overlapOf,
  periodOf,
  rangeOfPeriod,
  type DateRange,
  type LocalDate,
} from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { loadFacts, type Plans } from './facts';
import { monthsOf, ofPeopleDuring } from './times';

export interface Tally extends AttendanceTally {
  /** Flagged clocks that nobody has accepted or rejected yet. They count as attendance meanwhile. */
  unreviewedClocks: number;
}

interface ClockedMonth {
  employeeId: string;
  month: LocalDate;
  days: DayBits;
  unreviewed: number;
  rejected: number;
}

async function findClockedDays({ db, now, today }: Scope, employeeIds: readonly string[], window: DateRange) {
  const inWindow = ofPeopleDuring(employeeIds, window);
  // A run is checked again as of when it was calculated, and that day's later clocks must not unsettle it.
  const wasKnown = (column: string) => sql`(date < ${today} or ${sql.ref(column)} <= ${now})`;
  const beforeToday = sql`~(-1 << least(greatest(${today} - month, 0), 31))`;
  const fromToday = overlapOf(window, { from: today, to: FOREVER });
  const { rows } = await sql<ClockedMonth>`
    select employee_id, month, bit_or(days) as days, count(*) filter (where review = 'pending') as unreviewed,
      count(*) filter (where review = 'rejected') as rejected
    from (
      select employee_id, month, clocked & ${beforeToday}, null from clock_months where ${monthsOf(employeeIds, window)}
      union all
      select employee_id, month_of(date), day_bit(day_of(date)), null from clock_records
      where ${fromToday ? ofPeopleDuring(employeeIds, fromToday) : false} and ${wasKnown('receivedAt')}
        and review is distinct from 'rejected'
      union all
      select employee_id, month_of(date), day_bit(day_of(date)), null from attendance_corrections
      where ${inWindow} and ${wasKnown('recordedAt')}
      union all
      select employee_id, month_of(date), 0, review from clock_records
      where ${inWindow} and ${wasKnown('receivedAt')} and review in ('pending', 'rejected')
    ) clocked (employee_id, month, days, review)
    group by employee_id, month`.execute(db);
  return groupBy(rows, ({ employeeId }) => employeeId);
}

/** What payroll needs of each person's attendance, by employee id, in a fixed number of queries. Checks no access. */
export async function tallyAttendanceOf(
  scope: Scope,
  employeeIds: readonly string[],
  window: DateRange,
  plans: Plans,
): Promise<Map<string, Tally>> {
  const facts = await loadFacts(scope, employeeIds, window, plans);
  const clocked = await findClockedDays(scope, employeeIds, window);
  const daysOfMonth = groupBy(
    datesIn(window).map((date) => ({ date, bit: dayBitOf(date) })),
    ({ date }) => rangeOfPeriod(periodOf(date)).from,
  );
  return new Map(
    [...facts].map(([id, own]) => {
      const months = clocked.get(id) ?? [];
      const clockedDates: LocalDate[] = [];
      for (const { month, days } of months)
        for (const { date, bit } of daysOfMonth.get(month) ?? []) if (days & bit) clockedDates.push(date);
      const total = (clocks: 'unreviewed' | 'rejected') => sumBy(months, (month) => month[clocks]);
      return [id, { unreviewedClocks: total('unreviewed'), ...tallyAttendance(own, clockedDates, total('rejected')) }];
    }),
  );
}

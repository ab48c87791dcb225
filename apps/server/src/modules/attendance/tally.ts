import { tallyAttendance, type AttendanceTally } from '@cloud-hr/rules/attendance';
import { indexBy } from '@cloud-hr/rules/lists';
import { datesIn, type DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { loadFacts, type Plans } from './facts';
import { ofPeopleDuring } from './times';

export interface Tally extends AttendanceTally {
  /** Flagged clocks that nobody has accepted or rejected yet. They count as attendance meanwhile. */
  unreviewedClocks: number;
}

/** One row a person, with a bit for each day of the window, so that no record leaves the database. */
async function findClockedDays({ db, now, today }: Scope, employeeIds: readonly string[], { from, to }: DateRange) {
  const inWindow = ofPeopleDuring(employeeIds, { from, to });
  // A run is checked again as of when it was calculated, and that day's later clocks must not unsettle it.
  const wasKnown = (column: string) => sql`(date < ${today} or ${sql.ref(column)} <= ${now})`;
  const noDays = '0'.repeat(datesIn({ from, to }).length);
  const { rows } = await sql<{ employeeId: string; days: string; unreviewed: number }>`
    select employee_id, bit_or(set_bit(${noDays}::varbit, date - ${from}::date, 1)) as days,
      count(*) filter (where review = 'pending') as unreviewed
    from (
      select employee_id, date, review from clock_records
      where ${inWindow} and ${wasKnown('receivedAt')} and review is distinct from 'rejected'
      union all
      select employee_id, date, null from attendance_corrections where ${inWindow} and ${wasKnown('recordedAt')}
    ) clocked
    group by employee_id`.execute(db);
  return indexBy(rows, ({ employeeId }) => employeeId);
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
  const dates = datesIn(window);
  return new Map(
    [...facts].map(([id, own]) => {
      const { days = '', unreviewed = 0 } = clocked.get(id) ?? {};
      const clockedDates = dates.filter((_, index) => days[index] === '1');
      return [id, { ...tallyAttendance(own, clockedDates), unreviewedClocks: unreviewed }];
    }),
  );
}

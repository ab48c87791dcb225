import { correctedClocks, type Correction, type DayClocks } from '@cloud-hr/rules/attendance';
import { employeeIdsOf, groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import { addDays, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

export interface EmployeeDay {
  employeeId: string;
  date: LocalDate;
}

/** A clock can belong to a shift of the day before or after, so those days are loaded too. */
export const widened = ({ from, to }: DateRange, days: number): DateRange => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

export function ofPeopleDuring(employeeIds: readonly string[], { from, to }: DateRange): RawBuilder<boolean> {
  return sql`${isAnyOf('employeeId', employeeIds)} and date between ${from} and ${to}`;
}

/** The first in and last out of each matching day. A later clock-in reopens the day. */
export async function findDayClocks({ db }: Scope, matching: RawBuilder<boolean>) {
  const { rows } = await sql<DayClocks & EmployeeDay>`
    select employee_id, date, min(at) filter (where kind = 'in') as first_in,
      case when max(at) filter (where kind = 'out') = max(at) then max(at) end as last_out
    from clock_records
    where ${matching} and review is distinct from 'rejected'
    group by employee_id, date`.execute(db);
  return rows;
}

export function findCorrections({ db }: Scope, matching: RawBuilder<boolean>): Promise<(Correction & EmployeeDay)[]> {
  return db
    .selectFrom('attendanceCorrections')
    .select(['employeeId', 'date', 'firstIn', 'lastOut', 'by'])
    .where(matching)
    .orderBy('sequence')
    .execute();
}

export const keyOf = ({ employeeId, date }: EmployeeDay) => employeeId + date;

/** Loads the clocked times of just these days, corrections included, in two queries. Checks no access. */
export async function clockedTimesOn(
  scope: Scope,
  days: readonly EmployeeDay[],
): Promise<(day: EmployeeDay) => DayClocks> {
  const matching = sql<boolean>`${isAnyOf('employeeId', unique(employeeIdsOf(days)))}
    and ${isAnyOf('date', unique(days.map(({ date }) => date)))}
    and employee_id::text || date::text = any(${days.map(keyOf)})`;
  const recorded = indexBy(await findDayClocks(scope, matching), keyOf);
  const corrections = groupBy(await findCorrections(scope, matching), keyOf);
  return (day) => correctedClocks(day.date, recorded.get(keyOf(day)), corrections.get(keyOf(day)) ?? []);
}

import { correctedClocks, toDayClocks, type Correction, type DayClocks, type Stay } from '@cloud-hr/rules/attendance';
import { employeeIdsOf, groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import { addDays, periodOf, periodsBetween, rangeOfPeriod, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf, isChosen, type Chosen } from '#platform/database';

export interface EmployeeDay {
  employeeId: string;
  date: LocalDate;
}

/** A clock can belong to a shift of the day before or after, so those days are loaded too. */
export const widened = ({ from, to }: DateRange, days: number): DateRange => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

export function ofPeopleDuring(employeeIds: Chosen, { from, to }: DateRange): RawBuilder<boolean> {
  return sql`${isChosen('employeeId', employeeIds)} and date between ${from} and ${to}`;
}

/** A condition on `clock_months`. */
export function monthsOf(employeeIds: Chosen, { from, to }: DateRange): RawBuilder<boolean> {
  const months = periodsBetween(periodOf(from), periodOf(to)).map((period) => rangeOfPeriod(period).from);
  return sql`month in (${sql.join(months)}) and ${isChosen('employeeId', employeeIds)}`;
}

/** Selects the `Stay` on a day of the month from one person's `clock_months`. A later clock-in reopens the day. */
export const endsOf = (day: RawBuilder<unknown>) => sql`min(first_in[${day}]) as first_in,
  case when max(last_in[${day}]) > max(last_out[${day}]) then null else max(last_out[${day}]) end as last_out`;

async function readClocks({ db }: Scope, stays: RawBuilder<Stay & EmployeeDay>): Promise<(DayClocks & EmployeeDay)[]> {
  return (await stays.execute(db)).rows.map((row) => ({ employeeId: row.employeeId, ...toDayClocks(row.date, row) }));
}

/** The first in and last out of each day that has a clock. */
export function findDayClocks(scope: Scope, employeeIds: readonly string[], range: DateRange) {
  return readClocks(
    scope,
    sql`
    select employee_id, month + day - 1 as date, ${endsOf(sql`day`)}
    from clock_months, generate_series(greatest(${range.from} - month + 1, 1), least(${range.to} - month + 1, 31)) day
    where ${monthsOf(employeeIds, range)} and clocked & day_bit(day) <> 0
    group by employee_id, month, day`,
  );
}

export function findClocksOn(scope: Scope, days: readonly EmployeeDay[]) {
  return readClocks(
    scope,
    sql`
    select * from unnest(${employeeIdsOf(days)}::uuid[], ${days.map(({ date }) => date)}::date[]) wanted (employee_id, date),
      lateral (select ${endsOf(sql`date - month + 1`)} from clock_months
        where month = month_of(date) and employee_id = wanted.employee_id) ends`,
  );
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
  const recorded = indexBy(await findClocksOn(scope, days), keyOf);
  const corrections = groupBy(await findCorrections(scope, matching), keyOf);
  return (day) => correctedClocks(day.date, recorded.get(keyOf(day)), corrections.get(keyOf(day)) ?? []);
}

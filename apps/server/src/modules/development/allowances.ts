import { groupBy } from '@cloud-hr/rules/lists';
import type { RecurringAmount } from '@cloud-hr/rules/payroll';
import type { DateRange, LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/** A column of `assessments`. Acting never runs into the days on which the person holds that position for good. */
export const lastActingDay = sql<LocalDate>`least(due_date, (
  select min(valid_from) - 1 from employee_terms held
  where held.employee_id = assessments.employee_id and held.position_id = assessments.position_id
    and valid_to >= starts_on))`;

/** The monthly acting allowances that touch a range, by employee id, in date order. Checks no access. */
export async function actingAllowances(
  { db }: Scope,
  employeeIds: readonly string[],
  { from, to }: DateRange,
): Promise<Map<string, RecurringAmount[]>> {
  const { rows } = await sql<RecurringAmount & { employeeId: string }>`
    select employee_id, 'actingAllowance' as component_id, starts_on as "from", ${lastActingDay} as "to",
      allowance as amount
    from assessments
    where ${isAnyOf('employeeId', employeeIds)} and allowance > 0 and starts_on <= ${to}
      and ${lastActingDay} >= greatest(starts_on, ${from})
    order by starts_on`.execute(db);
  return groupBy(rows, ({ employeeId }) => employeeId);
}

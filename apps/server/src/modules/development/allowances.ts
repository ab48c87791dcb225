import { groupBy } from '@cloud-hr/rules/lists';
import type { RecurringAmount } from '@cloud-hr/rules/payroll';
import type { DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/** The monthly acting allowances that touch a range, by employee id, in date order. Checks no access. */
export async function actingAllowances(
  { db }: Scope,
  employeeIds: readonly string[],
  { from, to }: DateRange,
): Promise<Map<string, RecurringAmount[]>> {
  const { rows } = await sql<RecurringAmount & { employeeId: string }>`
    select employee_id, 'actingAllowance' as component_id, starts_on as "from", due_date as "to", allowance as amount
    from assessments
    where ${isAnyOf('employeeId', employeeIds)} and allowance > 0 and starts_on <= ${to} and due_date >= ${from}
    order by starts_on`.execute(db);
  return groupBy(rows, ({ employeeId }) => employeeId);
}

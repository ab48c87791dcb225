import type { DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employedDuring, findEmployeeIds } from '#modules/employees';
import type { Scope } from '#pipeline';
import { inOnePass, isChosen } from '#platform/database';
import { amountSpans } from './reading';

/**
 * Those who join in a month and have no amount, not even a nil one, for an allowance that three in four of the earlier
 * staff have, in the company or in their position. An amount that was set for many reached only the people of that day.
 */
export async function findJoinersLeftOut(scope: Scope, month: DateRange): Promise<string[]> {
  const joiners = await findEmployeeIds(scope, [sql`join_date between ${month.from} and ${month.to}`]);
  if (joiners.length === 0) return [];
  const allowances = sql`component_id in (select id from pay_components where kind = 'earning')`;
  const leftOut = sql<{ id: string }>`
    with staff as (
      select id, position_id, join_date < ${month.from} as is_earlier
      from employees join employee_terms on employee_id = id and ${month.to} between valid_from and valid_to
      where ${employedDuring(month)} and worker_type <> 'nonEmployee'
    ), heads as (
      select position_id, count(*) as people from staff where is_earlier group by rollup (position_id)
    ), holders as (
      select component_id, position_id, count(*) as people
      from ${amountSpans(allowances)} spans join staff on id = employee_id
      where is_earlier and ${month.to} between valid_from and valid_to and amount is distinct from 0
      group by component_id, rollup (position_id)
    )
    select distinct id from staff, holders, heads
    where heads.position_id is not distinct from holders.position_id and 4 * holders.people >= 3 * heads.people
      and coalesce(holders.position_id = staff.position_id, true) and not is_earlier
      and (id, component_id) not in (
        select employee_id, component_id from recurring_amounts where ${isChosen('employeeId', joiners)})`;
  return (await inOnePass(scope.db, leftOut)).map(({ id }) => id);
}

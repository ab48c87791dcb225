import type { Rupiah } from '@cloud-hr/rules/money';
import { wageComponentIds } from '@cloud-hr/rules/payroll';
import { addPeriods } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { lockedSlipsOf } from './history';
import type { RunTerms } from './terms';

/**
 * The wages of each daily worker's last twelve months, on whose average their THR rests (Permenaker 6/2016 Pasal 3).
 * Back pay counts in the month that it is for. A month whose days began before they joined is left out, as the share
 * of a year already leaves it out.
 */
export async function readDailyEarnings({ db }: Scope, { run, facts }: RunTerms, ids: readonly string[]) {
  if (ids.length === 0) return new Map<string, Rupiah[]>();
  const [first, last] = [addPeriods(run.period, -12), addPeriods(run.period, -1)];
  const { rows } = await sql<{ employeeId: string; wages: Rupiah[] }>`
    select employee_id, jsonb_agg(wage order by period collate "C") as wages from (
      select employee_id, period, sum(wage) as wage from (
        select employee_id, part.* from payslips, lateral (
          select period, 0, basis -> 'window' ->> 'from' where kind = 'regular'
          union all
          select coalesce(line -> 'working' ->> 'period', period),
            (line -> 'amount')::bigint * case line ->> 'section' when 'deduction' then -1 else 1 end, null
          from jsonb_array_elements(lines) line where line ->> 'componentId' = any(${wageComponentIds(facts)})
        ) part (period, wage, first_day)
        where ${lockedSlipsOf(ids)} and payslips.period >= ${first}
        union all
        select employee_id, period, salary, null from opening_months where ${isAnyOf('employeeId', ids)}
      ) parts
      where period between ${first} and ${last}
      group by employee_id, period
      having coalesce(min(first_day), period || '-01')::date >= (select join_date from employees where id = employee_id)
    ) months group by 1`.execute(db);
  return new Map(rows.map(({ employeeId, wages }) => [employeeId, wages]));
}

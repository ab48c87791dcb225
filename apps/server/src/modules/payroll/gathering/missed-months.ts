import { groupBy } from '@cloud-hr/rules/lists';
import { settlesMonth, type ExitFacts } from '@cloud-hr/rules/payroll';
import { addPeriods } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import type { Run } from '../tables';
import type { RunTerms } from './terms';

/** In months. Someone who joined longer ago and is entered only now has more likely been paid by another system. */
const LATE_ENTRY_REACH = 3;

/** Holds for a payslip that pays the month's salary, as its own month or as a missed one. */
export const paysSalaryOf = (period: RawBuilder<unknown>) =>
  sql<boolean>`(kind = 'regular' and period = ${period} or strpos(missed_months, ${period}) > 0)`;

export interface MissedMonth extends Pick<Run, 'period' | 'mode'>, ExitFacts {
  employeeId: string;
  runId: string;
}

/**
 * The months that were locked before these people were entered, and that this run is to pay, by employee id.
 * A correction for one person also pays the month that it names, however long ago they joined.
 */
export async function findMissedMonths({ db }: Scope, { run, lockedMonths }: RunTerms, ids: readonly string[]) {
  const recent = lockedMonths.filter((month) => !run.isTrial && month >= addPeriods(run.period, -LATE_ENTRY_REACH));
  const named = run.kind === 'correction' && run.employeeId ? run.period : null;
  const { rows } = await sql<MissedMonth>`
    select person.id as employee_id, tax_treatment, earlier_treatments, exit_period,
      locked.id as run_id, locked.period, mode
    from (
      select id, tax_treatment, earlier_treatments,
        to_char(join_date, 'YYYY-MM') as join_period, to_char(end_date, 'YYYY-MM') as exit_period
      from employees
      where ${isAnyOf('id', ids)} and (${named !== null} or to_char(join_date, 'YYYY-MM') = any(${recent})) offset 0
    ) person
    join payroll_runs locked on locked.period between join_period and least(exit_period, ${run.period})
    where status = 'locked' and kind = 'regular' and locked.employee_id is null
      and (join_period = any(${recent}) or locked.period = ${named})
      and not exists (
        select from locked_payslips where employee_id = person.id and ${paysSalaryOf(sql`locked.period`)} offset 0)
      and not exists (
        select from payroll_runs where employee_id = person.id and kind = 'regular' and period = locked.period offset 0)
      and not exists (select from opening_months where employee_id = person.id and period >= locked.period offset 0)
    order by locked.period`.execute(db);
  return groupBy(
    rows.filter((month) => settlesMonth(run, month, lockedMonths)),
    ({ employeeId }) => employeeId,
  );
}

import { payrollRefusals } from '@cloud-hr/contract/payroll';
import { idsOf } from '@cloud-hr/rules/lists';
import { periodOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employeeDeleting, employeesChanged, exitWithdrawn } from '#modules/employees';
import { isAnyOf } from '#platform/database';
import { holdOpenRun, returnToDraft, takePayrollTurn } from './run-records';

/** Salaries are dated and the pay basis is not, so changing it would read a month's salary as a day's, or the reverse. */
export const keepPayBasis = employeesChanged.listen(async ({ db }, { employeeIds }) => {
  const changed = await db
    .selectFrom('employees')
    .select('fullName as name')
    .where(isAnyOf('id', employeeIds))
    .where(
      sql<boolean>`pay_basis <> (
        select basis ->> 'payBasis' from locked_payslips where employee_id = employees.id and kind = 'regular' limit 1)`,
    )
    .executeTakeFirst();
  if (changed) throw payrollRefusals.payBasisFixed(changed);
});

export const keepPaidExit = exitWithdrawn.listen(async ({ db }, { employeeId, lastDay }) => {
  const period = periodOf(lastDay);
  const lastPay = db
    .selectFrom('lockedPayslips')
    .select('id')
    .where(({ and }) => and({ employeeId, period }))
    .where('kind', 'in', ['regular', 'correction'])
    .where(sql<string>`recipient ->> 'exitPeriod'`, '=', period);
  if (await lastPay.executeTakeFirst()) throw payrollRefusals.lastPayLocked();
});

/** Only a locked payslip keeps someone who was entered by mistake from being deleted. */
export const dropPreviews = employeeDeleting.listen(async (scope, { employeeId }) => {
  const { db } = scope;
  await takePayrollTurn(scope);
  const open = await db.selectFrom('payrollRuns').select('id').where('status', '<>', 'locked').execute();
  const previews = db
    .deleteFrom('payslips')
    .where('employeeId', '=', employeeId)
    .where(isAnyOf('runId', idsOf(open)));
  for (const { runId } of await previews.returning('runId').execute())
    await returnToDraft(scope, await holdOpenRun(scope, runId));
});

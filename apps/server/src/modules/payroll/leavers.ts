import { payrollRefusals } from '@cloud-hr/contract/payroll';
import { unique } from '@cloud-hr/rules/lists';
import { FOREVER, periodOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employeeDeleting, exitWithdrawn } from '#modules/employees';
import { settlementsOwed } from '#modules/trips';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { clearDrift, readRechecks } from './gathering/rechecks';
import type { RunTerms } from './gathering/terms';
import { holdOpenRun, returnToDraft, takePayrollTurn } from './run-records';
import { arrearsOf } from './slip-rows';

/** Those who left before the month and have a changed payslip or an unpaid claim. No monthly run will reach them. */
export async function findLeaversOwed(scope: Scope, terms: RunTerms): Promise<string[]> {
  const leavers = await scope.db.selectFrom('employees').select('id').where('endDate', '<', terms.month.from).execute();
  if (leavers.length === 0) return [];
  const ids = leavers.map(({ id }) => id);
  const { rechecks, drift } = await readRechecks(scope, terms, ids);
  const changed = [...rechecks].flatMap(([id, own]) => {
    const { lines, warnings } = arrearsOf(own, terms.law);
    return lines.length + warnings.length > 0 ? [id] : [];
  });
  const harmless = drift.filter(({ employeeId }) => !changed.includes(employeeId));
  await clearDrift(scope, harmless);
  return unique([...changed, ...(await settlementsOwed(scope, ids, FOREVER)).keys()]);
}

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
    .where(
      isAnyOf(
        'runId',
        open.map(({ id }) => id),
      ),
    );
  for (const { runId } of await previews.returning('runId').execute())
    await returnToDraft(scope, await holdOpenRun(scope, runId));
});

import { refusals } from '@cloud-hr/contract/core';
import type { PayLine } from '@cloud-hr/rules/payroll';
import { sql } from 'kysely';
import { recordLeavePayouts } from '#modules/leave';
import { recordInstalments } from '#modules/loans';
import { markSettlementsPaid, recordRecoveries } from '#modules/trips';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import type { Run } from './tables';

/** Tells the loan, claim, advance and leave accounts what the run has settled. */
export async function postToAccounts(scope: Scope, run: Run, employeeIds: readonly string[]): Promise<void> {
  if (employeeIds.length === 0) return;
  const { rows } = await sql<{ employeeId: string; line: PayLine }>`
    select employee_id, line
    from payslips, jsonb_path_query(lines, '$[*] ? (exists (@.refId) || @.componentId == "leavePayout")') line
    where run_id = ${run.id} and ${isAnyOf('employeeId', employeeIds)}`.execute(scope.db);
  const instalments = rows.flatMap(({ line: { refId, componentId, amount } }) =>
    refId && componentId === 'loan' ? [{ loanId: refId, amount }] : [],
  );
  const requestIds = rows.flatMap(({ line: { refId, componentId } }) =>
    refId && componentId !== 'loan' ? [refId] : [],
  );
  const recoveries = rows.flatMap(({ line: { refId, working, amount } }) =>
    refId && working.kind === 'advance' ? [{ id: refId, amount }] : [],
  );
  const payouts = rows.flatMap(({ employeeId, line: { working } }) =>
    (working.kind === 'arrears' ? working.causes : [working]).flatMap((cause) =>
      cause.kind === 'leavePayout' ? [{ employeeId, days: cause.days }] : [],
    ),
  );
  await recordInstalments(scope, run, instalments);
  await markSettlementsPaid(scope, requestIds, run.period);
  await recordRecoveries(scope, recoveries);
  // Until it was marked just now, a claim or a trip could still be reversed.
  const reversed = scope.db
    .selectFrom('requests')
    .select('id')
    .where(isAnyOf('id', requestIds))
    .where('status', '<>', 'approved');
  if (await reversed.executeTakeFirst()) throw refusals.collided();
  await recordLeavePayouts(scope, payouts);
}

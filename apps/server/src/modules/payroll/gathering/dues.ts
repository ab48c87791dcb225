import { attendanceWindowOf } from '@cloud-hr/rules/compensation';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { readLoanBalances } from '#modules/loans';
import { pendingRequests } from '#modules/requests';
import { advancesOwed, settlementsOwed } from '#modules/trips';
import type { Scope } from '#pipeline';
import type { PaidPerson } from './people';
import type { RunTerms } from './terms';

/**
 * Loans, claims and advances cannot be entered by hand, so monthly pay settles them in either mode. No later month
 * comes for a leaver, so a correction settles theirs.
 */
export async function readDues(scope: Scope, { run, month, settings }: RunTerms, people: readonly PaidPerson[]) {
  if (run.kind === 'thr' || run.kind === 'bonus') return {};
  const isMonthly = run.kind === 'regular';
  const leavers = people.filter(({ endDate }) => endDate && endDate <= month.to);
  const borrowers = isMonthly ? people : leavers.filter(({ leavingReason }) => leavingReason !== 'groupTransfer');
  const [ids, leaverIds] = [idsOf(isMonthly ? people : leavers), idsOf(leavers)];
  const days = { from: attendanceWindowOf(settings, run.period).from, to: month.to };
  return {
    loans: await readLoanBalances(scope, run.period, idsOf(borrowers)),
    settlements: await settlementsOwed(scope, ids, month.to, leaverIds),
    advances: await advancesOwed(scope, ids, month.to, leaverIds),
    pending: groupBy(
      isMonthly && run.mode === 'auto' ? await pendingRequests(scope, ids, days) : [],
      (row) => row.employeeId,
    ),
  };
}

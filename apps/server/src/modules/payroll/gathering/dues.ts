import { attendanceWindowOf } from '@cloud-hr/rules/compensation';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import { readLoanBalances } from '#modules/loans';
import { pendingRequests } from '#modules/requests';
import { openAdvances, settlementsOwed } from '#modules/trips';
import type { Scope } from '#pipeline';
import type { PaidPerson } from './people';
import type { RunTerms } from './terms';

/**
 * Loans, claims and undecided requests belong to automatic monthly pay. But no later month comes for a leaver, so a
 * manual run still takes their loans, and a correction their loans and claims.
 */
export async function readDues(scope: Scope, { run, month, settings }: RunTerms, people: readonly PaidPerson[]) {
  if (run.kind === 'thr' || run.kind === 'bonus') return {};
  const loansOf = (some: readonly PaidPerson[]) => readLoanBalances(scope, run.period, idsOf(some));
  const leavers = people.filter(({ endDate }) => endDate && endDate <= month.to);
  const advances = await openAdvances(scope, idsOf(leavers));
  if (run.kind === 'correction') {
    const loans = await loansOf(leavers.filter(({ leavingReason }) => leavingReason !== 'groupTransfer'));
    return { advances, loans, settlements: await settlementsOwed(scope, idsOf(leavers), FOREVER) };
  }
  if (run.mode === 'manual') return { advances, loans: await loansOf(leavers) };
  const pending = await pendingRequests(scope, { from: attendanceWindowOf(settings, run.period).from, to: month.to });
  return {
    advances,
    loans: await loansOf(people),
    settlements: await settlementsOwed(scope, idsOf(people), month.to),
    pending: groupBy(pending, (row) => row.employeeId),
  };
}

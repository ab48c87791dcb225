import { attendanceWindowOf } from '@cloud-hr/rules/compensation';
import { groupBy } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import { readLoanBalances } from '#modules/loans';
import { pendingRequests } from '#modules/requests';
import { settlementsOwed } from '#modules/trips';
import type { Scope } from '#pipeline';
import type { PaidPerson } from './people';
import type { RunTerms } from './terms';

/**
 * Loans, claims and undecided requests belong to automatic monthly pay. But no later month comes for a leaver, so a
 * manual run still takes their loans, and a correction their claims.
 */
export async function readDues(scope: Scope, { run, month, settings }: RunTerms, people: readonly PaidPerson[]) {
  const leavers = people.filter(({ endDate }) => endDate && endDate <= month.to).map(({ id }) => id);
  if (run.kind === 'correction') return { settlements: await settlementsOwed(scope, leavers, FOREVER) };
  if (run.kind !== 'regular') return {};
  if (run.mode === 'manual') return { loans: await readLoanBalances(scope, run.period, leavers) };
  const ids = people.map(({ id }) => id);
  const pending = await pendingRequests(scope, { from: attendanceWindowOf(settings, run.period).from, to: month.to });
  return {
    loans: await readLoanBalances(scope, run.period, ids),
    settlements: await settlementsOwed(scope, ids, month.to),
    pending: groupBy(pending, (row) => row.employeeId),
  };
}

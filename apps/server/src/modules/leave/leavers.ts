import { chargesByYear, daysUsableOn, takenEntry, reversalOf, type LeaveDays } from '@cloud-hr/rules/leave';
import { employeeIdsOf, groupBy, indexBy } from '@cloud-hr/rules/lists';
import type { Scope } from '#pipeline';
import { adding, asOf, leaveTypesOf, loadAccounts, saveAccounts, type Account } from './accounts';
import { leaveOf } from './booked';
import { recountLeave } from './recounting';

/** The accounts as if leave that was approved for after the last day, and so is never taken, had been given back. */
async function withoutLeaveAfterExit(scope: Scope, accounts: readonly Account[]): Promise<Account[]> {
  const beyond = await leaveOf(scope, {
    statuses: ['approved'],
    employeeIds: employeeIdsOf(accounts),
  })
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .whereRef('requests.toDate', '>', 'employees.endDate')
    .execute();
  const byAccount = groupBy(beyond, ({ employeeId, leaveTypeId }) => employeeId + leaveTypeId);
  return accounts.map((account) => {
    const { employeeId, leaveTypeId, lastDay } = account;
    const unused = (byAccount.get(employeeId + leaveTypeId) ?? []).flatMap(({ days }) =>
      chargesByYear(days.filter(({ date }) => lastDay !== null && date > lastDay)),
    );
    return adding(account, unused.map(takenEntry).map(reversalOf));
  });
}

const annualType = (scope: Scope) => leaveTypesOf(scope).where('isAnnual', '=', true);

/** The days owed to each leaver on their last day. It stays the same once paid, so that their last pay can be recalculated. */
export async function unusedAnnualLeave(scope: Scope, employeeIds: readonly string[]): Promise<Map<string, LeaveDays>> {
  if (employeeIds.length === 0) return new Map();
  const accounts = await loadAccounts(scope, employeeIds, await annualType(scope).execute());
  const owed = (await withoutLeaveAfterExit(scope, accounts)).map((account) => {
    const lastDay = account.lastDay ?? scope.today;
    // The payout is set aside only afterwards, so that nothing is charged to days that have been paid.
    const current = asOf({ ...account, pending: [] }, lastDay);
    const unpaid = { ...current, entries: current.entries.filter(({ kind }) => kind !== 'paidOut') };
    return [account.employeeId, Math.max(daysUsableOn(unpaid, lastDay), 0)] as const;
  });
  return new Map(owed);
}

/** Call when a run is locked, so that days which were paid out cannot also be taken. */
export async function recordLeavePayouts(
  scope: Scope,
  payouts: readonly { employeeId: string; days: LeaveDays }[],
): Promise<void> {
  if (payouts.length === 0) return;
  const paid = indexBy(payouts, ({ employeeId }) => employeeId);
  await recountLeave(scope, [...paid.keys()]);
  const accounts = await loadAccounts(scope, [...paid.keys()], await annualType(scope).forNoKeyUpdate().execute());
  const settled = accounts.map((saved) => {
    const date = saved.lastDay ?? scope.today;
    const account = asOf(saved, date);
    const days = Math.min(paid.get(account.employeeId)?.days ?? 0, daysUsableOn(account, date));
    return days > 0 ? adding(account, [{ kind: 'paidOut', date, days: -days }]) : account;
  });
  await saveAccounts(scope, settled);
}

import { chargesByYear, replacedByLongRest, reversalOf, takenEntry, type LeaveEntry } from '@cloud-hr/rules/leave';
import { yearOf } from '@cloud-hr/rules/time';
import { requestClosed } from '#modules/requests';
import { findOne } from '#pipeline';
import { adding, asOf, holdLeaveOf, loadAccounts, saveAccounts, type Account } from './accounts';

function givingBackReplaced({ entries }: Account, requestId: string): LeaveEntry[] {
  return entries
    .filter((entry) => entry.requestId === requestId)
    .map(({ kind, date, days }) => ({ kind, date, days: -days }));
}

/** A pending request only holds its days, so only an approval or its reversal reaches the ledger. */
export const chargeDecidedLeave = requestClosed.listen(
  async (scope, { id, subject, employeeId, fromDate, outcome }) => {
    if (subject !== 'leave' || !employeeId || (outcome !== 'approved' && outcome !== 'reversed')) return;
    const accounts = await loadAccounts(scope, [employeeId], await holdLeaveOf(scope, employeeId));
    const { leaveTypeId, days } = await findOne(
      scope.db.selectFrom('leaveRequests').selectAll().where('requestId', '=', id),
    );
    const own = accounts.find((account) => account.leaveTypeId === leaveTypeId);
    if (!own) return;
    const write = (account: Account, entries: LeaveEntry[]) =>
      saveAccounts(scope, [
        adding(
          account,
          entries.map((entry) => ({ ...entry, requestId: id })),
        ),
      ]);

    const taken = chargesByYear(days).map(takenEntry);
    await write(own, outcome === 'approved' ? taken : taken.map(reversalOf));

    const annual = own.type.standardCode === 'longRest' && accounts.find(({ type }) => type.isAnnual);
    if (!annual || annual === own) return;
    const current = asOf(annual, scope.today, yearOf(fromDate));
    await write(
      current,
      outcome === 'approved' ? replacedByLongRest(current, fromDate) : givingBackReplaced(current, id),
    );
  },
);

import { refusals } from '@cloud-hr/contract/core';
import { leave, leaveRefusals } from '@cloud-hr/contract/leave';
import {
  daysUsableOn,
  entryToReach,
  formatLeaveDays,
  leaveBalance,
  openedOn,
  undoCarrySince,
  type LeaveDays,
} from '@cloud-hr/rules/leave';
import { employeeIdsOf, indexBy, unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { earlier, later, rangeOfYear, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import { audit, implement, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import {
  adding,
  asOf,
  checkBookable,
  holdLeaveOf,
  leaveTypesOf,
  loadAccounts,
  saveAccounts,
  type Account,
  type LedgerLine,
} from './accounts';

function checkBearable(account: Account, { date, days }: LedgerLine): void {
  const { available } = leaveBalance(account, yearOf(date));
  if (available + days < 0) throw leaveRefusals.belowZero({ available });
}

/** Adds a line that a person decided on, and notes the change for the audit log. */
function enter(scope: Scope, account: Account, line: LedgerLine): Account {
  checkBearable(account, line);
  const year = yearOf(line.date);
  const { remaining } = leaveBalance(account, year);
  audit(scope, {
    subject: joinWordings([account.type.name, String(year), line.note]),
    employeeId: account.employeeId,
    changes: [
      {
        field: { id: 'Sisa', en: 'Remaining' },
        from: formatLeaveDays(remaining),
        to: formatLeaveDays(remaining + line.days),
      },
    ],
  });
  return adding(account, [{ ...line, authorName: scope.actor.name }]);
}

/** An opening balance is the figure on its date. Later cuti bersama, carry-overs and expiries come on top of it. */
function beforeOpening({ today }: Scope, saved: Account, date: LocalDate): Account {
  const cutiBersama = saved.cutiBersama?.filter((day) => day <= date);
  const account = asOf({ ...saved, cutiBersama }, earlier(today, date), yearOf(date));
  return adding(account, undoCarrySince(account, date));
}

/** Gives the days that a person can use on a date: the figure that an opening balance replaces. */
export async function usableDaysFinder(scope: Scope, date: LocalDate) {
  checkBookable(scope, yearOf(date));
  const accounts = await loadAccounts(scope, null, await leaveTypesOf(scope).execute());
  const byOwner = indexBy(accounts, ({ employeeId, leaveTypeId }) => employeeId + leaveTypeId);
  return (employeeId: string, leaveTypeId: string): LeaveDays => {
    const saved = byOwner.get(employeeId + leaveTypeId);
    return saved ? daysUsableOn({ ...beforeOpening(scope, saved, date), pending: [] }, date) : 0;
  };
}

/** Makes these the days that each person has left on a date. Setting the same figures again adds nothing. */
export async function setOpeningBalances(
  scope: Scope,
  balances: readonly { employeeId: string; leaveTypeId: string; days: LeaveDays }[],
  date: LocalDate,
): Promise<void> {
  checkBookable(scope, yearOf(date));
  const wanted = indexBy(balances, ({ employeeId, leaveTypeId }) => employeeId + leaveTypeId);
  const types = await leaveTypesOf(scope)
    .where(isAnyOf('id', unique(balances.map(({ leaveTypeId }) => leaveTypeId))))
    .forNoKeyUpdate()
    .execute();
  const accounts = await loadAccounts(scope, unique(employeeIdsOf(balances)), types);
  const opened = accounts.flatMap((saved) => {
    const opening = wanted.get(saved.employeeId + saved.leaveTypeId);
    if (!opening) return [];
    const account = beforeOpening(scope, saved, date);
    const entry = entryToReach(account, opening.days, { kind: 'opening', date });
    // A figure that changes nothing is entered too, since its date closes what came before.
    return entry.days === 0 && openedOn(saved) >= date ? saved : enter(scope, account, entry);
  });
  if (opened.length < wanted.size) throw refusals.notFound();
  await saveAccounts(scope, opened);
}

export const adjustingHandlers = implement(leave, {
  async adjust(scope, { employeeId, leaveTypeId, year, days, reason }) {
    checkBookable(scope, year);
    const types = await holdLeaveOf(scope, employeeId);
    const [saved] = await loadAccounts(
      scope,
      [employeeId],
      types.filter(({ id }) => id === leaveTypeId),
    );
    if (!saved) throw refusals.notFound();
    const account = asOf(saved, scope.today, year);
    const { from, to } = rangeOfYear(year);
    const line = { kind: 'adjusted', date: earlier(later(scope.today, from), to), days, note: reason } as const;
    await saveAccounts(scope, [enter(scope, account, line)]);
  },
});

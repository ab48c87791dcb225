import { daysUsableOn } from '@cloud-hr/rules/leave';
import { addDays, type LocalDate } from '@cloud-hr/rules/time';
import { employeeTransferred, transferWithdrawn } from '#modules/employees';
import { defineDailyJob, enterAs, openCompany, type Scope } from '#pipeline';
import { adding, asOf, holdLeaveOf, loadAccounts, saveAccounts, type Account } from './accounts';
import { recountLeave } from './recounting';
import type { LeaveTypeRow } from './tables';
import { isSameName } from './types';

interface Transfer {
  fromEmployeeId: string;
  toEmployeeId: string;
  effectiveDate: LocalDate;
  inNewCompany<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
}

function isCounterpart(a: LeaveTypeRow, b: LeaveTypeRow): boolean {
  if (a.isAnnual && b.isAnnual) return true;
  return (a.standardCode !== null && a.standardCode === b.standardCode) || isSameName(a.name, b.name);
}

const holdAccounts = async (scope: Scope, employeeId: string) =>
  loadAccounts(scope, [employeeId], await holdLeaveOf(scope, employeeId));

/**
 * The first move takes the place of the new company's grant for that year, with the days that the person would have had
 * by staying. A later one only adds days that have come free since, as when a pending request is rejected.
 */
function moveBalance(left: Account, joined: Account, date: LocalDate): [Account, Account] | null {
  const isFirst = !left.entries.some((entry) => entry.kind === 'transferred' && entry.date === date);
  const from = isFirst ? asOf({ ...left, lastDay: null }, date) : left;
  const days = Math.max(daysUsableOn(from, date), 0);
  if (!isFirst && days === 0) return null;
  const to = asOf(joined, date);
  const granted = isFirst ? daysUsableOn(asOf({ ...joined, entries: [], pending: [] }, date), date) : 0;
  return [
    adding(from, [{ kind: 'transferred', date, days: -days }]),
    adding(to, [{ kind: 'transferred', date, days: Math.max(days - granted, -daysUsableOn(to, date)) }]),
  ];
}

async function carryBalances(scope: Scope, { fromEmployeeId, toEmployeeId, effectiveDate, inNewCompany }: Transfer) {
  await recountLeave(scope, [fromEmployeeId], effectiveDate);
  const left = await holdAccounts(scope, fromEmployeeId);
  const emptied = await inNewCompany(async (there) => {
    const moves = (await holdAccounts(there, toEmployeeId)).flatMap((joined) => {
      const place = left.findIndex(({ type }) => isCounterpart(type, joined.type));
      const [counterpart] = place < 0 ? [] : left.splice(place, 1);
      const move = counterpart && moveBalance(counterpart, joined, effectiveDate);
      return move ? [move] : [];
    });
    await saveAccounts(
      there,
      moves.map(([, to]) => to),
    );
    return moves.map(([from]) => from);
  });
  await saveAccounts(scope, emptied);
}

/** Until a future transfer takes effect the days stay here, where they can still be taken. */
export const carryOnTransfer = employeeTransferred.listen(async (scope, transfer) => {
  if (transfer.effectiveDate <= scope.today) await carryBalances(scope, transfer);
});

/** Long enough for open requests to be decided, and for the new company to set up its leave types. */
const FOLLOW_DAYS = 92;

export const carryTransfersDue = defineDailyJob('leave.carryTransfers', async (scope) => {
  const exits = await scope.db
    .selectFrom('movements')
    .select(['employeeId', 'otherCompanyId', 'otherEmployeeId', 'effectiveDate as lastDay'])
    .where('leavingReason', '=', 'groupTransfer')
    .where('effectiveDate', '<', scope.today)
    .where('effectiveDate', '>=', addDays(scope.today, -FOLLOW_DAYS))
    .execute();
  for (const { employeeId, otherCompanyId, otherEmployeeId, lastDay } of exits) {
    if (!otherCompanyId || !otherEmployeeId) continue;
    await carryBalances(scope, {
      fromEmployeeId: employeeId,
      toEmployeeId: otherEmployeeId,
      effectiveDate: addDays(lastDay, 1),
      async inNewCompany(work) {
        const result = await work(await enterAs(scope, otherCompanyId, scope.actor));
        await openCompany(scope.db, scope.companyId);
        return result;
      },
    });
  }
});

/** The transfer never happened, so neither did the move. The new company's entries go with its employment. */
export const takeBackOnWithdrawal = transferWithdrawn.listen(async (scope, { fromEmployeeId, effectiveDate }) => {
  await holdLeaveOf(scope, fromEmployeeId);
  await scope.db
    .deleteFrom('leaveEntries')
    .where(({ and }) => and({ employeeId: fromEmployeeId, kind: 'transferred', date: effectiveDate }))
    .execute();
});

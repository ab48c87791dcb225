import {
  daysUsableOn,
  entriesOf,
  sumDays,
  unspentCarried,
  type LeaveDays,
  type LeaveEntry,
} from '@cloud-hr/rules/leave';
import { yearOf, type LocalDate } from '@cloud-hr/rules/time';
import { transferInEffect } from '#modules/employees';
import type { Scope } from '#pipeline';
import { adding, asOf, holdLeaveOf, loadAccounts, saveAccounts, type Account } from './accounts';
import { recountLeave } from './recounting';
import type { LeaveTypeRow } from './tables';
import { isSameName } from './types';

function isCounterpart(a: LeaveTypeRow, b: LeaveTypeRow): boolean {
  if (a.isAnnual && b.isAnnual) return true;
  return (a.standardCode !== null && a.standardCode === b.standardCode) || isSameName(a.name, b.name);
}

const holdAccounts = async (scope: Scope, employeeId: string) =>
  loadAccounts(scope, [employeeId], await holdLeaveOf(scope, employeeId));

/** Of the days that move, those that were carried over from last year. They lapse when they would have. */
function carriedAmong(days: LeaveDays, from: Account, to: Account, date: LocalDate): LeaveEntry[] {
  const carried = unspentCarried(from, yearOf(date));
  if (!carried || carried.lastDay < date) return [];
  const moving = Math.min(days, carried.days - sumDays(entriesOf(to, 'carriedIn', yearOf(date))));
  return moving > 0 ? [{ kind: 'carriedIn', date, days: moving, usableThrough: carried.lastDay }] : [];
}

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
  const granted = isFirst
    ? daysUsableOn(asOf({ ...joined, entries: [], pending: [], cutiBersama: [] }, date), date)
    : 0;
  const gained = Math.max(days - granted, -daysUsableOn(to, date));
  const carried = carriedAmong(days, from, to, date);
  return [
    adding(from, [{ kind: 'transferred', date, days: -days }]),
    adding(to, [{ kind: 'transferred', date, days: gained - sumDays(carried) }, ...carried]),
  ];
}

/** Until a future transfer takes effect the days stay here, where they can still be taken. */
export const carryBalances = transferInEffect.listen(async (scope, transfer) => {
  const { fromEmployeeId, toEmployeeId, effectiveDate, inNewCompany } = transfer;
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
});

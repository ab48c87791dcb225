import { covers, dateOf, rangeOfYear, yearOf, type LocalDate } from '../time';
import { balanceWhere, entriesOf, leaveBalance, sumDays, type LeaveAccount, type LeaveEntry } from './ledger';
import type { CarryOver } from './types';

/** Moves what is left of a finished year into the next. Days over the limit stay, for leave that is entered late. */
export function carryOverDue(account: LeaveAccount, year: number, today: LocalDate): LeaveEntry[] {
  const carryOver = carryOverOf(account);
  if (!carryOver || yearOf(today) <= year) return [];
  const room = carryOver.maxDays - sumDays(entriesOf(account, 'carriedIn', year + 1));
  const days = Math.min(room, leaveBalance(account, year).available);
  if (days <= 0) return [];
  return [
    { kind: 'carriedOut', date: rangeOfYear(year).to, days: -days },
    { kind: 'carriedIn', date: rangeOfYear(year + 1).from, days },
  ];
}

/** Carried days are spent first, on any leave that starts by their last day. The rest lapse after it. */
export function expiryDue(account: LeaveAccount, year: number, today: LocalDate): LeaveEntry[] {
  const carryOver = carryOverOf(account);
  if (!carryOver) return [];
  const usable = { ...rangeOfYear(year), to: dateOf(year, carryOver.usableThroughMonth + 1, 0) };
  if (today <= usable.to) return [];
  const carried = sumDays([...entriesOf(account, 'carriedIn', year), ...entriesOf(account, 'expired', year)]);
  const { used, pending } = balanceWhere(account, (date) => covers(usable, date));
  const days = Math.min(carried - used - pending, leaveBalance(account, year).available);
  return days > 0 ? [{ kind: 'expired', date: usable.to, days: -days }] : [];
}

function carryOverOf({ quota }: LeaveAccount): CarryOver | null {
  return quota.kind === 'yearly' ? quota.carryOver : null;
}

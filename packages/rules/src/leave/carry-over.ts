import { covers, dateOf, rangeOfYear, yearOf, type LocalDate } from '../time';
import { balanceWhere, entriesOf, leaveBalance, sumDays, type LeaveAccount, type LeaveEntry } from './ledger';
import type { CarryOver, LeaveDays } from './types';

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

/** The carried days not yet spent, and their last day. They go first, on any leave that starts by then. */
export function unspentCarried(account: LeaveAccount, year: number): { days: LeaveDays; lastDay: LocalDate } | null {
  const carriedIn = entriesOf(account, 'carriedIn', year);
  const carryOver = carryOverOf(account);
  const lastDay =
    carriedIn.find(({ usableThrough }) => usableThrough)?.usableThrough ??
    (carryOver && dateOf(year, carryOver.usableThroughMonth + 1, 0));
  if (!lastDay) return null;
  const { used, pending } = balanceWhere(account, (date) => covers({ ...rangeOfYear(year), to: lastDay }, date));
  return { days: sumDays([...carriedIn, ...entriesOf(account, 'expired', year)]) - used - pending, lastDay };
}

export function expiryDue(account: LeaveAccount, year: number, today: LocalDate): LeaveEntry[] {
  const carried = unspentCarried(account, year);
  if (!carried || today <= carried.lastDay) return [];
  const days = Math.min(carried.days, leaveBalance(account, year).available);
  return days > 0 ? [{ kind: 'expired', date: carried.lastDay, days: -days }] : [];
}

function carryOverOf({ quota }: LeaveAccount): CarryOver | null {
  return quota.kind === 'yearly' ? quota.carryOver : null;
}

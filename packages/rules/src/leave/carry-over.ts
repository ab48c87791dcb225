import { groupBy } from '../lists';
import { covers, dateOf, rangeOfYear, yearOf, type LocalDate } from '../time';
import { balanceWhere, entriesOf, leaveBalance, openedOn, sumDays, type LeaveAccount, type LeaveEntry } from './ledger';
import type { CarryOver, LeaveDays } from './types';

/** Moves what is left of a finished year into the next. Days over the limit stay, for leave that is entered late. */
export function carryOverDue(account: LeaveAccount, year: number, today: LocalDate): LeaveEntry[] {
  const carryOver = carryOverOf(account);
  if (!carryOver || yearOf(today) <= year || yearOf(openedOn(account)) > year) return [];
  const room = carryOver.maxDays - sumDays(entriesOf(account, 'carriedIn', year + 1));
  const days = Math.min(room, leaveBalance(account, year).available);
  if (days <= 0) return [];
  return [
    { kind: 'carriedOut', date: rangeOfYear(year).to, days: -days },
    { kind: 'carriedIn', date: rangeOfYear(year + 1).from, days },
  ];
}

/**
 * The carried days not yet spent, and their last day. They go first: on any leave that starts by then, and to an opening
 * balance that is lower than the ledger was.
 */
export function unspentCarried(account: LeaveAccount, year: number): { days: LeaveDays; lastDay: LocalDate } | null {
  const carriedIn = entriesOf(account, 'carriedIn', year);
  const carryOver = carryOverOf(account);
  const lastDay =
    carriedIn.find(({ usableThrough }) => usableThrough)?.usableThrough ??
    (carryOver && dateOf(year, carryOver.usableThroughMonth + 1, 0));
  if (!lastDay) return null;
  const isInTime = (date: LocalDate) => covers({ ...rangeOfYear(year), to: lastDay }, date);
  const { used, pending } = balanceWhere(account, isInTime);
  const opening = sumDays(entriesOf(account, 'opening', year).filter(({ date }) => isInTime(date)));
  const spent = used + pending + Math.max(-opening, 0);
  return { days: sumDays([...carriedIn, ...entriesOf(account, 'expired', year)]) - spent, lastDay };
}

export function expiryDue(account: LeaveAccount, year: number, today: LocalDate): LeaveEntry[] {
  const carried = unspentCarried(account, year);
  if (!carried || today <= carried.lastDay) return [];
  const days = Math.min(carried.days, leaveBalance(account, year).available);
  return days > 0 ? [{ kind: 'expired', date: carried.lastDay, days: -days }] : [];
}

/**
 * Takes back what has been carried over or has lapsed since a date, so that it falls due again from that date's opening
 * balance. What a later opening balance, a transfer or a payout has settled stays.
 */
export function undoCarrySince({ entries }: LeaveAccount, day: LocalDate): LeaveEntry[] {
  const settles = ({ kind }: LeaveEntry) => kind === 'opening' || kind === 'transferred' || kind === 'paidOut';
  if (entries.some((entry) => settles(entry) && entry.date > day)) return [];
  // Days go at the end of their date, and come at its start.
  const since = entries.filter(({ kind, date }) =>
    kind === 'carriedIn' ? date > day : (kind === 'carriedOut' || kind === 'expired') && date >= day,
  );
  const alike = [...groupBy(since, ({ kind, date }) => kind + date).values()];
  return alike.flatMap((group) => {
    const [first] = group;
    const days = -sumDays(group);
    return first && days !== 0 ? { kind: first.kind, date: first.date, days } : [];
  });
}

function carryOverOf({ quota }: LeaveAccount): CarryOver | null {
  return quota.kind === 'yearly' ? quota.carryOver : null;
}

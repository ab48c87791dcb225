import type { LeaveBalance } from '@cloud-hr/contract/leave';
import { sumDays, type LeaveEntryKind } from '@cloud-hr/rules/leave';
import type { LocalDate } from '@cloud-hr/rules/time';

/** Where a year's days went. The ledger keeps a past year's unused days for late entries, but to their owner they lapsed. */
export function figuresOf({ quota, used, pending, available, entries, lostAtYearEnd }: LeaveBalance, today: LocalDate) {
  const gone = (how: LeaveEntryKind) => -sumDays(entries.filter(({ kind }) => kind === how));
  const [carriedOut, expired, paidOut] = [gone('carriedOut'), gone('expired'), gone('paidOut')];
  const lapsed = lostAtYearEnd && lostAtYearEnd.lastDay < today ? lostAtYearEnd.days : 0;
  return {
    quota: quota + carriedOut + expired + paidOut,
    used,
    carriedOut: carriedOut || null,
    expired: expired + lapsed || null,
    paidOut: paidOut || null,
    pending,
    available: available - lapsed,
  };
}

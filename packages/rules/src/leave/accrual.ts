import { yearOf, type LocalDate } from '../time';
import { carryOverDue, expiryDue } from './carry-over';
import { cutiBersamaDue } from './cuti-bersama';
import type { LeaveCharge } from './days';
import { missingGrants, nextGrantDate } from './grants';
import { balanceWhere, countsInYear, leaveBalance, withEntries, type LeaveAccount, type LeaveEntry } from './ledger';
import type { LeaveDays } from './types';

/**
 * The grants, cuti bersama, expiries and carry-overs that the ledger lacks by today. Append them before reading a
 * balance; asking again then gives none. To book leave in a year that has not begun, name it in `throughYear`. For a
 * leaver, today is their last day. Charges about to be made are held back from a carry-over or an expiry.
 */
export function entriesDue(
  account: LeaveAccount,
  today: LocalDate,
  throughYear = yearOf(today),
  charges: readonly LeaveCharge[] = [],
): LeaveEntry[] {
  const firstYear = Math.min(account.keptFromYear ?? yearOf(today), ...account.entries.map(({ date }) => yearOf(date)));
  const pending = [...account.pending, ...charges];
  let current = account;
  for (let year = firstYear; year <= throughYear; year++) {
    current = withEntries(current, missingGrants(current, year));
    current = withEntries(current, cutiBersamaDue(current, year));
    current = withEntries(current, expiryDue({ ...current, pending }, year, today));
    current = withEntries(current, carryOverDue({ ...current, pending }, year, today));
  }
  return current.entries.slice(account.entries.length);
}

/**
 * What leave starting on `date` may draw on, and what a leaver is owed that day: the available days, without a grant
 * that comes later or carried days that will have lapsed.
 */
export function daysUsableOn(account: LeaveAccount, date: LocalDate): LeaveDays {
  const year = yearOf(date);
  const byThen = withEntries(account, expiryDue(account, year, date));
  const { available } = leaveBalance(byThen, year);
  const grantDate = grantAwaitedOn(account, date);
  if (grantDate === null) return available;
  const untilGrant = balanceWhere(byThen, (day) => day < grantDate && countsInYear(account.quota, day, year));
  return Math.min(available, untilGrant.available);
}

/**
 * Makes `days` usable on a date: a figure from an old system or a sister company, or zero for a leaver.
 * A grant that is still to come is left alone.
 */
export function entryToReach(
  account: LeaveAccount,
  days: LeaveDays,
  { kind, date }: { kind: 'opening' | 'transferred' | 'paidOut'; date: LocalDate },
): LeaveEntry {
  return { kind, date, days: days - daysUsableOn({ ...account, pending: [] }, date) };
}

/** The date of a grant that the year's balance shows but that cannot be used yet. */
export function grantAwaitedOn({ entries, quota }: LeaveAccount, date: LocalDate): LocalDate | null {
  const grantDates = entries.filter(({ kind }) => kind === 'granted').map((grant) => grant.date);
  return grantDates.sort().find((day) => day > date && countsInYear(quota, day, yearOf(date))) ?? null;
}

/** For someone who has nothing at all in this year: the day, in a later one, on which their first days come. */
export function firstGrantAfter(account: LeaveAccount, year: number): LocalDate | null {
  return leaveBalance(account, year).quota === 0 ? nextGrantDate(account, year) : null;
}

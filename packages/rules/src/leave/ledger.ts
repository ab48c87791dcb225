import { sumBy } from '../lists';
import type { Phrase } from '../text';
import { DAWN, later, yearOf, type LocalDate } from '../time';
import type { LeaveCharge } from './days';
import type { BalanceQuota, LeaveDays } from './types';

export const leaveEntryKinds = [
  'granted',
  'regranted',
  'opening',
  'carriedIn',
  'carriedOut',
  'expired',
  'taken',
  'reversed',
  'cutiBersama',
  'adjusted',
  'replacedByLongRest',
  'transferred',
  'paidOut',
] as const;
export type LeaveEntryKind = (typeof leaveEntryKinds)[number];

export const leaveEntryKindLabels: Record<LeaveEntryKind, Phrase> = {
  granted: { id: 'Hak cuti', en: 'Entitlement' },
  regranted: { id: 'Perubahan hak cuti', en: 'Change of entitlement' },
  opening: { id: 'Penyesuaian saldo awal', en: 'Opening adjustment' },
  carriedIn: { id: 'Sisa tahun lalu', en: 'Carried over from last year' },
  carriedOut: { id: 'Dibawa ke tahun berikutnya', en: 'Carried over to next year' },
  expired: { id: 'Hangus', en: 'Expired' },
  taken: { id: 'Diambil', en: 'Taken' },
  reversed: { id: 'Cuti dibatalkan', en: 'Leave reversed' },
  cutiBersama: { id: 'Cuti bersama', en: 'Collective leave' },
  adjusted: { id: 'Penyesuaian', en: 'Adjustment' },
  replacedByLongRest: { id: 'Diganti istirahat panjang', en: 'Replaced by long rest' },
  transferred: { id: 'Pindah dalam grup', en: 'Transfer within the group' },
  paidOut: { id: 'Diuangkan', en: 'Paid out' },
};

/** A line of a ledger that is only ever added to. */
export interface LeaveEntry {
  kind: LeaveEntryKind;
  /** The day it takes effect, which picks its year. For leave taken or reversed, that is the charge's date. */
  date: LocalDate;
  /** Negative when it lowers the balance. */
  days: LeaveDays;
  /** Carried days that came from a sister company keep the last day that they had there. */
  usableThrough?: LocalDate | null;
}

/** One person's standing in one type of leave. */
export interface LeaveAccount {
  quota: BalanceQuota;
  /** The start of unbroken service, which a transfer within the group keeps. */
  serviceFrom: LocalDate;
  /** The first year that the ledger answers for. An earlier one gets no grant, as nobody knows what was taken in it. */
  keptFromYear?: number;
  /** The last day before a rehire. The earlier employment had the grants up to it, even where service runs on. */
  grantedThrough?: LocalDate | null;
  /** The last day of employment. Nothing is granted after it. */
  lastDay?: LocalDate | null;
  /** The cuti bersama that cost this person a day each. Only annual leave has any. */
  cutiBersama?: readonly LocalDate[];
  /** The whole ledger, of every year. */
  entries: readonly LeaveEntry[];
  /** The charges of requests that await a decision. */
  pending: readonly LeaveCharge[];
}

export interface LeaveBalance {
  /** Everything but leave and cuti bersama taken: the grant, what was carried or expired, and adjustments. */
  quota: LeaveDays;
  used: LeaveDays;
  /** `quota` less `used`. */
  remaining: LeaveDays;
  pending: LeaveDays;
  /** `remaining` less `pending`. */
  available: LeaveDays;
}

/** A long-service balance runs on from year to year, so every year shows the same. */
export function leaveBalance(account: LeaveAccount, year: number): LeaveBalance {
  return balanceWhere(account, (date) => countsInYear(account.quota, date, year));
}

export function countsInYear(quota: BalanceQuota, date: LocalDate, year: number): boolean {
  return quota.kind === 'longService' || yearOf(date) === year;
}

const usingKinds: readonly LeaveEntryKind[] = ['taken', 'reversed', 'cutiBersama'];

export function balanceWhere(account: LeaveAccount, counts: (date: LocalDate) => boolean): LeaveBalance {
  const entries = account.entries.filter(({ date }) => counts(date));
  const quota = sumDays(entries.filter(({ kind }) => !usingKinds.includes(kind)));
  const remaining = sumDays(entries);
  const pending = sumDays(account.pending.filter(({ date }) => counts(date)));
  return { quota, used: quota - remaining, remaining, pending, available: remaining - pending };
}

export function entriesOf(account: LeaveAccount, kind: LeaveEntryKind, year: number): LeaveEntry[] {
  return account.entries.filter((entry) => entry.kind === kind && yearOf(entry.date) === year);
}

export function grantedIn(account: LeaveAccount, year: number): LeaveEntry[] {
  return [...entriesOf(account, 'granted', year), ...entriesOf(account, 'regranted', year)];
}

/** The date of the latest opening balance, which already allows for all that came before it. */
export function openedOn({ entries }: LeaveAccount): LocalDate {
  return entries.flatMap(({ kind, date }) => (kind === 'opening' ? date : [])).reduce(later, DAWN);
}

/** Entries for these changes to a year: those that add days first, then as much of the rest as its balance bears. */
export function bearable(
  account: LeaveAccount,
  year: number,
  kind: LeaveEntryKind,
  changes: readonly Pick<LeaveEntry, 'date' | 'days'>[],
): LeaveEntry[] {
  let { available } = leaveBalance(account, year);
  return [...changes]
    .sort((a, b) => b.days - a.days)
    .flatMap(({ date, days: change }) => {
      const days = Math.max(change, -available);
      available += days;
      return days === 0 ? [] : [{ kind, date, days }];
    });
}

export function withEntries(account: LeaveAccount, added: readonly LeaveEntry[]): LeaveAccount {
  return { ...account, entries: [...account.entries, ...added] };
}

export function sumDays(lines: readonly { days: LeaveDays }[]): LeaveDays {
  return sumBy(lines, ({ days }) => days);
}

export function takenEntry({ date, days }: LeaveCharge): LeaveEntry {
  return { kind: 'taken', date, days: -days };
}

/** It keeps the date, so the days go back to the year that they came from. */
export function reversalOf({ kind, date, days }: LeaveEntry): LeaveEntry {
  return { kind: kind === 'taken' ? 'reversed' : 'adjusted', date, days: -days };
}

/** Long rest replaces that year's annual leave (UU 27/2026 Pasal 118(2)-(4)). Days already booked are left alone. */
export function replacedByLongRest(annual: LeaveAccount, restFrom: LocalDate): LeaveEntry[] {
  const year = yearOf(restFrom);
  const yearsOwn = sumDays([...grantedIn(annual, year), ...entriesOf(annual, 'replacedByLongRest', year)]);
  const days = Math.min(yearsOwn, leaveBalance(annual, year).available);
  return days > 0 ? [{ kind: 'replacedByLongRest', date: restFrom, days: -days }] : [];
}

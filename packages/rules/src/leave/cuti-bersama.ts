import type { Calendar } from '../calendar';
import type { Dated } from '../law';
import { unique } from '../lists';
import { covers, DAWN, yearOf, type DateRange, type LocalDate } from '../time';
import type { LeaveDay } from './days';
import { bearable, entriesOf, grantedIn, openedOn, sumDays, type LeaveAccount, type LeaveEntry } from './ledger';

const chargedToAnnualLeave: readonly Dated<boolean>[] = [
  { from: DAWN, to: '2026-10-27', value: true, source: 'SKB 3 Menteri, libur nasional dan cuti bersama' },
  { from: '2026-10-28', to: null, value: false, source: 'UU 27/2026 Pasal 118(6)' },
];

export function cutiBersamaCostsAnnualLeave(date: LocalDate): boolean {
  return chargedToAnnualLeave.some((row) => row.value && covers(row, date));
}

interface OwnLeave extends DateRange {
  isAnnual: boolean;
  /** The dates that the request itself was charged for. */
  days: readonly LeaveDay[];
}

/**
 * The cuti bersama that cost one person annual leave: those that freed them from a shift. Someone who was away on another
 * kind of leave gained nothing by it, and a day that a request has paid for is not charged again.
 */
export function cutiBersamaTaken(calendar: Calendar, employment: DateRange, leave: readonly OwnLeave[]): LocalDate[] {
  const isInLeave = (date: LocalDate) =>
    leave.some((own) => (own.isAnnual ? own.days.some((day) => day.date === date) : covers(own, date)));
  return calendar
    .filter(({ holiday, shift, scheduled }) => holiday?.kind === 'cutiBersama' && shift !== null && !scheduled)
    .map(({ date }) => date)
    .filter((date) => cutiBersamaCostsAnnualLeave(date) && covers(employment, date) && !isInLeave(date));
}

/**
 * Brings a year's charges into line with the cuti bersama taken, as far as the balance can bear them. A day before the
 * person had any leave is free, and an opening balance already allows for the days up to its date.
 */
export function cutiBersamaDue(account: LeaveAccount, year: number): LeaveEntry[] {
  const taken = (account.cutiBersama ?? []).filter((date) => yearOf(date) === year);
  const charged = entriesOf(account, 'cutiBersama', year);
  if (taken.length + charged.length === 0) return [];

  const isEntitledOn = (day: LocalDate) => sumDays(grantedIn(account, year).filter(({ date }) => date <= day)) > 0;
  const owedOn = (day: LocalDate) => (taken.includes(day) && isEntitledOn(day) ? -1 : 0);
  const changes = unique([...taken, ...charged.map(({ date }) => date)])
    .filter((date) => date > openedOn(account))
    .map((date) => ({ date, days: owedOn(date) - sumDays(charged.filter((entry) => entry.date === date)) }));
  return bearable(account, year, 'cutiBersama', changes);
}

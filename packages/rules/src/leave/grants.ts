import { unique } from '../lists';
import { addMonths, DAWN, FOREVER, later, monthOf, rangeOfYear, yearOf, type LocalDate } from '../time';
import { bearable, grantedIn, sumDays, type LeaveAccount, type LeaveEntry } from './ledger';
import type { LeaveDays, LongServiceQuota, YearlyQuota } from './types';

/** The grants that a year's balance lacks. Each is dated on the day it can first be used, which may lie ahead. */
export function missingGrants(account: LeaveAccount, year: number): LeaveEntry[] {
  return grantsBy(account, year).filter(({ date }) => grantedIn(account, yearOf(date)).length === 0);
}

/** Brings a year's grant into line with a changed quota or service date. Days already booked are not taken back. */
export function regrantsDue(account: LeaveAccount, year: number): LeaveEntry[] {
  const given = grantedIn(account, year);
  const owed = grantsBy(account, year).filter(({ date }) => yearOf(date) === year);
  const on = (entries: LeaveEntry[], day: LocalDate) => sumDays(entries.filter(({ date }) => date === day));
  const changes = unique([...owed, ...given].map(({ date }) => date)).map((date) => ({
    date,
    days: on(owed, date) - on(given, date),
  }));
  return bearable(account, year, 'regranted', changes);
}

/** Takes back a grant that was saved before it was known that the person would leave ahead of its day. */
export function grantsForfeited(account: LeaveAccount): LeaveEntry[] {
  const { lastDay } = account;
  if (!lastDay) return [];
  const late = grantedIn(account, yearOf(lastDay)).filter(({ date }) => date > lastDay);
  return late[0] ? bearable(account, yearOf(lastDay), 'regranted', [{ date: late[0].date, days: -sumDays(late) }]) : [];
}

function grantsBy(account: LeaveAccount, year: number): LeaveEntry[] {
  const { quota, serviceFrom, keptFromYear = 0, grantedThrough, lastDay } = account;
  const isOwed = ({ date }: LeaveEntry) => date > (grantedThrough ?? DAWN) && date <= (lastDay ?? FOREVER);
  if (quota.kind === 'longService') return longServiceGrants(quota, serviceFrom, year).filter(isOwed);
  return year < keptFromYear ? [] : yearlyGrants(quota, serviceFrom, year).filter(isOwed);
}

/** When a joiner's first days or the next long rest come, if that is in a later year. */
export function nextGrantDate(account: LeaveAccount, year: number): LocalDate | null {
  const { quota, serviceFrom } = account;
  const dates =
    quota.kind === 'yearly'
      ? [firstEntitledOn(quota, serviceFrom)]
      : grantsBy(account, year + quota.everyYears).map(({ date }) => date);
  return dates.find((date) => yearOf(date) > year) ?? null;
}

const firstEntitledOn = ({ firstYear }: YearlyQuota, serviceFrom: LocalDate): LocalDate =>
  firstYear === 'afterTwelveMonths' ? addMonths(serviceFrom, 12) : serviceFrom;

function yearlyGrants(quota: YearlyQuota, serviceFrom: LocalDate, year: number): LeaveEntry[] {
  const { days, firstYear } = quota;
  const entitledFrom = firstEntitledOn(quota, serviceFrom);
  if (yearOf(entitledFrom) > year) return [];
  const date = later(entitledFrom, rangeOfYear(year).from);
  return [{ kind: 'granted', date, days: firstYear === 'prorated' ? shareFrom(date, days) : days }];
}

/** The month of joining counts in full, and the share is rounded to half a day. */
function shareFrom(date: LocalDate, days: LeaveDays): LeaveDays {
  const monthsLeft = 13 - monthOf(date);
  return Math.round((2 * days * monthsLeft) / 12) / 2;
}

/** Service before the right began counts, but all the terms completed by then earn one rest between them. */
function longServiceGrants(quota: LongServiceQuota, serviceFrom: LocalDate, throughYear: number): LeaveEntry[] {
  const { days, everyYears, inForceFrom } = quota;
  const terms = Math.floor((throughYear - yearOf(serviceFrom)) / everyYears);
  const anniversaries = Array.from({ length: terms }, (_, term) =>
    addMonths(serviceFrom, 12 * everyYears * (term + 1)),
  );
  return unique(anniversaries.map((date) => later(date, inForceFrom))).map((date) => ({ kind: 'granted', date, days }));
}

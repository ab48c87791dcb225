import { unique } from '../lists';
import { addMonths, later, monthOf, rangeOfYear, yearOf, type LocalDate } from '../time';
import { entriesOf, type LeaveAccount, type LeaveEntry } from './ledger';
import type { LeaveDays, LongServiceQuota, YearlyQuota } from './types';

/** The grants that a year's balance lacks. Each is dated on the day it can first be used, which may lie ahead. */
export function missingGrants(account: LeaveAccount, year: number): LeaveEntry[] {
  const { quota, serviceFrom } = account;
  const grants =
    quota.kind === 'yearly' ? yearlyGrants(quota, serviceFrom, year) : longServiceGrants(quota, serviceFrom, year);
  return grants.filter(({ date }) => entriesOf(account, 'granted', yearOf(date)).length === 0);
}

function yearlyGrants({ days, firstYear }: YearlyQuota, serviceFrom: LocalDate, year: number): LeaveEntry[] {
  const entitledFrom = firstYear === 'afterTwelveMonths' ? addMonths(serviceFrom, 12) : serviceFrom;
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

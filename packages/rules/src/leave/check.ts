import type { Calendar } from '../calendar';
import { yearOf, type LocalDate } from '../time';
import { daysUsableOn, firstGrantAfter, grantAwaitedOn } from './accrual';
import { chargesByYear, leaveDaysIn, type LeaveCharge, type LeaveSpan } from './days';
import { leaveBalance, sumDays, type LeaveAccount } from './ledger';
import { lastDayOfMonths, spansOverlap } from './spans';
import type { EventQuota, LeaveDays, LeavePolicy } from './types';

/** A pending or approved request. */
export interface BookedLeave extends LeaveSpan {
  requestId: string;
  leaveTypeId: string;
}

export interface LeaveApplication {
  span: LeaveSpan;
  leaveTypeId: string;
  policy: LeavePolicy;
}

export interface LeaveApplicant extends Omit<LeaveAccount, 'quota'> {
  /** Null when it is not on record, which refuses nothing. */
  sex: LeavePolicy['onlyFor'];
  /** Covers the span. */
  calendar: Calendar;
  /** Their other requests, of every type. */
  booked: readonly BookedLeave[];
}

export type LeaveProblem =
  | { code: 'endBeforeStart' }
  | { code: 'notEligible' }
  | { code: 'halfDayNotAllowed' }
  | { code: 'noWorkingDay' }
  | { code: 'overlap' | 'alreadyTaken'; requestId: string; from: LocalDate; to: LocalDate }
  | { code: 'tooManyDays'; requested: LeaveDays; longest: LeaveDays }
  | { code: 'endsTooLate'; lastDay: LocalDate }
  | { code: 'notYetEntitled'; entitledFrom: LocalDate }
  | {
      code: 'overQuota';
      year: number;
      requested: LeaveDays;
      remaining: LeaveDays;
      pending: LeaveDays;
      available: LeaveDays;
    };

/** The first reason to refuse, or null. The applicant's ledger is that of this type, with its due entries added. */
export function checkLeave(application: LeaveApplication, applicant: LeaveApplicant): LeaveProblem | null {
  const { span, policy } = application;
  if (span.to < span.from) return { code: 'endBeforeStart' };
  if (policy.onlyFor && applicant.sex && policy.onlyFor !== applicant.sex) return { code: 'notEligible' };
  if (span.halfDays?.length && !policy.allowsHalfDays) return { code: 'halfDayNotAllowed' };

  const clash = applicant.booked.find((booked) => spansOverlap(span, booked));
  if (clash) return naming('overlap', clash);

  const charges = chargesByYear(leaveDaysIn(span, applicant.calendar, policy));
  return charges.length === 0 ? { code: 'noWorkingDay' } : checkQuota(application, applicant, charges);
}

/** Whether a balance can bear these charges, with the days of other pending requests held. */
export function checkBalance(account: LeaveAccount, [charge, ...rest]: readonly LeaveCharge[]): LeaveProblem | null {
  if (!charge) return null;
  // A long-service balance is shared between years, so each charge holds its days against the next.
  return checkCharge(account, charge) ?? checkBalance({ ...account, pending: [...account.pending, charge] }, rest);
}

function checkQuota(
  { span, leaveTypeId, policy: { quota } }: LeaveApplication,
  applicant: LeaveApplicant,
  charges: readonly LeaveCharge[],
): LeaveProblem | null {
  switch (quota.kind) {
    case 'yearly':
    case 'longService':
      return checkBalance({ ...applicant, quota }, charges);
    case 'perEvent':
      return checkEvent(quota, span, sumDays(charges));
    case 'once': {
      const taken = applicant.booked.find((booked) => booked.leaveTypeId === leaveTypeId);
      return taken ? naming('alreadyTaken', taken) : null;
    }
    case 'none':
      return null;
  }
}

function checkCharge(account: LeaveAccount, { date, days: requested }: LeaveCharge): LeaveProblem | null {
  const usable = daysUsableOn(account, date);
  if (requested <= usable) return null;
  const year = yearOf(date);
  const { remaining, pending, available } = leaveBalance(account, year);
  const entitledFrom = requested <= available ? grantAwaitedOn(account, date) : firstGrantAfter(account, year);
  if (entitledFrom) return { code: 'notYetEntitled', entitledFrom };
  return { code: 'overQuota', year, requested, remaining, pending, available: Math.max(usable, 0) };
}

function checkEvent({ unit, longest }: EventQuota, span: LeaveSpan, requested: LeaveDays): LeaveProblem | null {
  if (longest === null) return null;
  if (unit === 'days') return requested > longest ? { code: 'tooManyDays', requested, longest } : null;
  const lastDay = lastDayOfMonths(span.from, longest);
  return span.to > lastDay ? { code: 'endsTooLate', lastDay } : null;
}

function naming(code: 'overlap' | 'alreadyTaken', { requestId, from, to }: BookedLeave): LeaveProblem {
  return { code, requestId, from, to };
}

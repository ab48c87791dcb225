import type { Rupiah } from '../money';
import { addPeriods, type Period } from '../time';

export const MAX_LOAN_MONTHS = 360;

export interface LoanTerms {
  installment: Rupiah;
  remaining: Rupiah;
  firstPeriod: Period;
  pausedFrom: Period | null;
  /** Null while a pause has no end. */
  pausedTo: Period | null;
  /** The last month whose pay repaid any of it. */
  lastPeriod: Period | null;
}

export function isPausedIn({ pausedFrom, pausedTo }: LoanTerms, period: Period): boolean {
  return pausedFrom !== null && pausedFrom <= period && period <= (pausedTo ?? period);
}

/** Last month's pay may still be unlocked, but an older month that took nothing never will. */
export function nextLoanPeriod({ firstPeriod, lastPeriod }: LoanTerms, current: Period): Period {
  const afterLast = lastPeriod === null ? firstPeriod : addPeriods(lastPeriod, 1);
  const next = afterLast < firstPeriod ? firstPeriod : afterLast;
  return next < addPeriods(current, -1) ? current : next;
}

export interface PlannedInstalment {
  period: Period;
  amount: Rupiah;
  remaining: Rupiah;
}

/** The instalments to come, if the ceiling on deductions cuts none. It stops at a pause that has no end. */
export function loanSchedule(loan: LoanTerms, current: Period): PlannedInstalment[] {
  const planned: PlannedInstalment[] = [];
  let { remaining } = loan;
  for (let period = nextLoanPeriod(loan, current); remaining > 0; period = addPeriods(period, 1)) {
    if (isPausedIn(loan, period)) {
      if (loan.pausedTo === null) break;
      continue;
    }
    const amount = Math.min(loan.installment, remaining);
    remaining -= amount;
    planned.push({ period, amount, remaining });
  }
  return planned;
}

import { loanSchedule, MAX_LOAN_MONTHS } from '@cloud-hr/rules/compensation';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Period } from '@cloud-hr/rules/time';
import { Notice } from '#ui';
import { text } from './text';

interface LoanPlanProps {
  remaining: Rupiah;
  installment: Rupiah;
  /** The first month still to be paid. */
  firstPeriod: Period;
  pausedFrom?: Period | null;
  pausedTo?: Period | null;
}

/** When a loan would end on the terms being typed. */
export function LoanPlan({ pausedFrom = null, pausedTo = null, ...terms }: LoanPlanProps) {
  const { remaining, installment, firstPeriod } = terms;
  if (!(installment > 0 && remaining <= installment * MAX_LOAN_MONTHS)) return null;
  const planned = loanSchedule({ ...terms, pausedFrom, pausedTo, lastPeriod: null }, firstPeriod);
  const last = planned.at(-1);
  return last?.remaining === 0 && <Notice>{text.plan(planned.length, last)}</Notice>;
}

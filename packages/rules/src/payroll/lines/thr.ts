import { thrPay } from '../../thr';
import { earlier } from '../../time';
import { isEmployee, linesOf, type SlipContext } from '../context';
import type { PayLine } from '../payslip';
import { wageOn } from '../wage';

export function thrLines(slip: SlipContext): PayLine[] {
  if (!slip.thr || !isEmployee(slip)) return [];
  const { holiday, monthlyEarnings, serviceGoesOn } = slip.thr;
  const { serviceDate, lastDay, workerType } = slip.employee;
  const wages = monthlyEarnings?.length ? monthlyEarnings : [wageOn(slip, earlier(holiday, lastDay ?? holiday))];
  const claim = {
    holiday,
    serviceFrom: serviceDate,
    lastDay: serviceGoesOn ? null : lastDay,
    fixedTerm: workerType === 'contract',
    wages,
  };
  return linesOf(slip, 'thr', thrPay(claim, slip.law));
}

import { pkwtCompensation } from '../../employment';
import { sumBy } from '../../lists';
import { leavePayout, pensionOffset, severancePay, type Termination } from '../../severance';
import { lineOf, linesOf, type SlipContext } from '../context';
import type { PayLine } from '../payslip';
import type { ComponentId } from '../standard-components';
import { wageOn } from '../wage';
import { withEntered } from './entered';

const severanceParts = ['pesangon', 'upmk', 'uangPisah'] as const satisfies ComponentId[];

export function leavingLines(slip: SlipContext): PayLine[] {
  return [...pkwtLines(slip), ...severanceLines(slip), ...leavePayoutLines(slip)];
}

/** Null unless a permanent job ends. A fixed term earns compensation instead of severance. */
export function terminationOf(slip: SlipContext): Termination | null {
  const { workerType, serviceDate, lastDay } = slip.employee;
  if (!slip.leaving || !lastDay || workerType !== 'permanent') return null;
  const { reason, companyUangPisah = 0 } = slip.leaving;
  if (reason === 'contractEnd' || reason === 'groupTransfer') return null;
  const wage = wageOn(slip, lastDay, 'severanceDaysPerMonth');
  return { reason, service: { from: serviceDate, to: lastDay }, wage, companyUangPisah };
}

function pkwtLines(slip: SlipContext): PayLine[] {
  if (!slip.endedTerm || slip.employee.foreign) return [];
  const { taxedAsSeverance, ...term } = slip.endedTerm;
  const compensation = pkwtCompensation(wageOn(slip, term.to), term, slip.law);
  return [lineOf(slip, taxedAsSeverance ? 'pkwtCompensation' : 'pkwtRenewalCompensation', compensation)];
}

function severanceLines(slip: SlipContext): PayLine[] {
  const termination = terminationOf(slip);
  if (!termination) return [];
  const pay = severancePay(termination, slip.law);
  const lines = pay ? severanceParts.flatMap((part) => linesOf(slip, part, pay[part])) : [];
  return [...lines, ...pensionOffsetLines(slip, termination, withEntered(slip, lines))];
}

function pensionOffsetLines(slip: SlipContext, { reason, service }: Termination, lines: readonly PayLine[]): PayLine[] {
  const fund = slip.leaving?.pensionFund;
  if (!fund) return [];
  const severance = lines.filter((line) => severanceParts.some((part) => part === line.componentId));
  const severanceDue = sumBy(severance, (line) => line.amount);
  return linesOf(slip, 'pensionOffset', pensionOffset(fund, { severanceDue, reason, lastDay: service.to }, slip.law));
}

function leavePayoutLines(slip: SlipContext): PayLine[] {
  const { lastDay, schedule } = slip.employee;
  const days = slip.leaving?.unusedLeaveDays ?? 0;
  if (!lastDay || days <= 0) return [];
  const unused = { days, wage: wageOn(slip, lastDay), daysPerWeek: schedule.daysPerWeek, lastDay };
  return [lineOf(slip, 'leavePayout', leavePayout(unused, slip.law))];
}

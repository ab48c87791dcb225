import { sumBy } from '../../lists';
import { overtimePay, type OvertimeDay } from '../../overtime';
import type { LocalDate } from '../../time';
import { componentOf, isEmployee, lineOf, type SlipContext } from '../context';
import type { PayLine } from '../payslip';
import { wageOn } from '../wage';

export function payableOvertime(slip: SlipContext): readonly OvertimeDay[] {
  return slip.attendance && isEmployee(slip) && !slip.employee.overtimeExempt ? slip.attendance.overtime : [];
}

export function overtimeLines(slip: SlipContext, allowances: readonly PayLine[]): PayLine[] {
  const days = payableOvertime(slip);
  if (days.length === 0) return [];
  const variable = allowances.filter((line) => componentOf(slip, line.componentId).wageClass === 'variableAllowance');
  const worked = {
    days,
    daysPerWeek: slip.employee.schedule.daysPerWeek,
    wageOn: (date: LocalDate) => wageOn(slip, date),
    variableAllowances: sumBy(variable, (line) => line.amount),
  };
  return [lineOf(slip, 'overtime', overtimePay(worked, slip.law))];
}

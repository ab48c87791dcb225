import { bpjsContribution, type BpjsMonth } from '../../bpjs';
import { bpjsProgrammes, type BpjsProgramme } from '../../worker';
import { lineOf, type SlipContext } from '../context';
import type { PayLine } from '../payslip';
import { wageOn } from '../wage';

/** An enrolled month is charged in full, on the wage of its last day in employment. */
export function bpjsLines(slip: SlipContext): PayLine[] {
  const { run, employee, employed, law } = slip;
  const month: BpjsMonth = {
    period: run.period,
    wage: wageOn(slip, employed.to, 'bpjsDaysPerMonth'),
    minimumWage: employee.minimumWage ?? 0,
    riskClass: run.riskClass,
    extraHealthMembers: employee.extraHealthMembers ?? 0,
  };
  return bpjsProgrammes
    .filter((programme) => isEnrolled(slip, programme))
    .flatMap((programme) => {
      const shares = bpjsContribution(programme, month, law);
      const employerLine = lineOf(slip, `${programme}Employer`, shares.employer);
      if (programme === 'jkk' || programme === 'jkm') return [employerLine];
      return [employerLine, lineOf(slip, `${programme}Employee`, shares.employee)];
    });
}

function isEnrolled({ run: { period }, employee }: SlipContext, programme: BpjsProgramme): boolean {
  const months = employee.bpjs[programme];
  return months !== undefined && months.from <= period && period <= (months.to ?? period);
}

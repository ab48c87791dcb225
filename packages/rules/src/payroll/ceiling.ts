import { deductionCeiling, type DeductionCeiling } from '../employment';
import { sumBy } from '../lists';
import type { Rupiah } from '../money';
import { componentOf, type SlipContext } from './context';
import type { PayLine } from './payslip';
import { effectOnNet } from './totals';

/** The slip's ceiling on deductions, and how much of it is used before any loan. */
export function ceilingUse(slip: SlipContext, lines: readonly PayLine[]): { ceiling: DeductionCeiling; used: Rupiah } {
  const capped = lines.filter((line) => isCapped(slip, line));
  const pay = lines.filter((line) => !capped.includes(line) && shapesPay(slip, line));
  return {
    ceiling: deductionCeiling(sumBy(pay, effectOnNet), slip.month.to, slip.law),
    used: sumBy(capped, (line) => -effectOnNet(line)),
  };
}

// Taking back overpaid wages is one of the deductions of PP 36/2021 Pasal 63.
function isCapped(slip: SlipContext, line: PayLine): boolean {
  const { capped = false, source } = componentOf(slip, line.componentId);
  return capped || (line.working.kind === 'arrears' && source !== 'bpjs' && effectOnNet(line) < 0);
}

/** Pay is what was earned, less unpaid days, tax and BPJS. Costs that are repaid are no pay. */
function shapesPay(slip: SlipContext, line: PayLine): boolean {
  const { source, taxLine } = componentOf(slip, line.componentId);
  if (line.section === 'deduction') return source === 'law' || source === 'bpjs';
  return line.componentId !== 'shortfall' && (source !== 'request' || taxLine !== null);
}

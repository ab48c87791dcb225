import { deductionCeiling, type DeductionCeiling } from '../employment';
import { groupBy, sumBy } from '../lists';
import type { Rupiah } from '../money';
import { componentOf, type SlipContext } from './context';
import type { PayLine } from './payslip';
import { effectOnNet } from './totals';

/** The slip's ceiling on deductions, and how much of it is used before any loan. */
export function ceilingUse(slip: SlipContext, lines: readonly PayLine[]): { ceiling: DeductionCeiling; used: Rupiah } {
  const overpaid = overpaymentLines(slip, lines);
  const capped = lines.filter((line) => overpaid.includes(line) || isCapped(slip, line));
  const pay = sumBy(lines, (line) => (!capped.includes(line) && shapesPay(slip, line) ? effectOnNet(line) : 0));
  const used = sumBy(capped, (line) => -effectOnNet(line));
  return {
    ceiling: deductionCeiling(pay, slip.month.to, slip.law),
    // A refunded advance frees room, but only once it has met the tax that the pay does not cover.
    used: used < 0 && pay < 0 ? Math.min(0, used - pay) : used,
  };
}

/** The corrections to each payslip that paid too much in all. Taking that back is a deduction of PP 36/2021 Pasal 63. */
export function overpaymentLines(slip: SlipContext, lines: readonly PayLine[]): PayLine[] {
  const slipCorrectedBy = ({ working }: PayLine) => working.kind === 'arrears' && working.slipId;
  const ofPay = lines.filter((line) => slipCorrectedBy(line) && componentOf(slip, line.componentId).source !== 'bpjs');
  return [...groupBy(ofPay, slipCorrectedBy).values()].filter((own) => sumBy(own, effectOnNet) < 0).flat();
}

function isCapped(slip: SlipContext, line: PayLine): boolean {
  return Boolean(componentOf(slip, line.componentId).capped) && !isPrepaidPerDiem(line);
}

/** The employee already has this part of the per diem, so setting it off takes nothing from their wage. */
function isPrepaidPerDiem({ componentId, working }: PayLine): boolean {
  return componentId === 'advanceReturned' && working.kind === 'settlement';
}

/** Pay is what was earned, less unpaid days, tax and BPJS. Costs that are repaid are no pay. */
function shapesPay(slip: SlipContext, line: PayLine): boolean {
  const { source, taxLine } = componentOf(slip, line.componentId);
  if (line.section === 'deduction') return source === 'law' || source === 'bpjs' || isPrepaidPerDiem(line);
  return line.componentId !== 'shortfall' && (source !== 'request' || taxLine !== null);
}

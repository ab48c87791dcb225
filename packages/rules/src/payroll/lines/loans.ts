import { loanInstalment } from '../../employment';
import { ceilingUse } from '../ceiling';
import { lineOf, type SlipContext } from '../context';
import type { PayLine } from '../payslip';

/** Loans come last, and take what the other deductions leave under the ceiling. */
export function loanLines(slip: SlipContext, otherLines: readonly PayLine[]): PayLine[] {
  if (!slip.loans?.length) return [];
  const { ceiling, used } = ceilingUse(slip, otherLines);
  const lines: PayLine[] = [];
  let deducted = used;
  for (const { id, instalment, remaining } of slip.loans) {
    const taken = loanInstalment(
      { instalment: loansFallDue(slip) ? remaining : instalment, remaining },
      ceiling,
      deducted,
    );
    lines.push({ ...lineOf(slip, 'loan', taken), refId: id });
    deducted += taken.amount;
  }
  return lines;
}

export function loansFallDue({ leaving }: SlipContext): boolean {
  return leaving ? leaving.reason !== 'groupTransfer' : false;
}

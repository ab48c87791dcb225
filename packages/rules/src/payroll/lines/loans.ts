import { loanInstalment } from '../../employment';
import { ceilingUse } from '../ceiling';
import { lineOf, paysSalary, type SlipContext } from '../context';
import type { LoanBalance } from '../input';
import type { PayLine } from '../payslip';

/** Loans come last, and take what the other deductions leave under the ceiling. */
export function loanLines(slip: SlipContext, otherLines: readonly PayLine[]): PayLine[] {
  if (!slip.loans?.length) return [];
  const { ceiling, used } = ceilingUse(slip, otherLines);
  const lines: PayLine[] = [];
  let deducted = used;
  for (const loan of loansDue(slip)) {
    const taken = loanInstalment(loan, ceiling, deducted);
    lines.push({ ...lineOf(slip, 'loan', taken), refId: loan.id });
    deducted += taken.amount;
  }
  return lines;
}

export function loansDue(slip: SlipContext): readonly LoanBalance[] {
  const { loans = [] } = slip;
  if (loansFallDue(slip)) return loans.map((loan) => ({ ...loan, instalment: loan.remaining }));
  return paysSalary(slip) ? loans : [];
}

export function loansFallDue({ run, leaving }: SlipContext): boolean {
  return leaving ? leaving.reason !== 'groupTransfer' : run.kind === 'correction';
}

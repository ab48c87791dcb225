import type { Rupiah } from '../../money';
import { ceilingUse, overpaymentLines } from '../ceiling';
import { paysSalary, type SlipContext } from '../context';
import type { PayLine } from '../payslip';
import { effectOnNet } from '../totals';
import { withTax, type TaxedLines } from './tax';

/** Taking back less raises the tax and so lowers the ceiling, hence the steps. A leaver has no later pay to wait for. */
export function withArrearsAndTax(
  slip: SlipContext,
  own: readonly PayLine[],
  arrears = slip.arrears ?? [],
): TaxedLines {
  const taxed = withTax(slip, [...own, ...arrears]);
  const takenBack = overpaymentLines(slip, arrears).filter((line) => effectOnNet(line) < 0 && !line.taxFree);
  const latest = takenBack.at(-1);
  if (!latest || !paysSalary(slip) || slip.leaving) return taxed;
  const { ceiling, used } = ceilingUse(slip, taxed.lines);
  if (used <= ceiling.amount) return taxed;
  const lessened = arrears.map((line) => (line === latest ? deferring(line, used - ceiling.amount) : line));
  return withArrearsAndTax(slip, own, lessened);
}

export const deferredBy = ({ working }: PayLine): Rupiah => (working.kind === 'arrears' ? (working.deferred ?? 0) : 0);

function deferring(line: PayLine, most: Rupiah): PayLine {
  const part = Math.min(most, Math.abs(line.amount));
  const working = { ...line.working, deferred: deferredBy(line) + part };
  return { ...line, amount: line.amount - Math.sign(line.amount) * part, working };
}

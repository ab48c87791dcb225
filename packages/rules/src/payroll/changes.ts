import type { Rupiah } from '../money';
import type { PayLine } from './payslip';
import { effectOnNet } from './totals';

/** What moved net pay between two payslips, largest first. The amounts add up to the whole change. */
export function causesOfChange(before: readonly PayLine[], after: readonly PayLine[]) {
  const causes = new Map<string, { line: PayLine; amount: Rupiah }>();
  function count(line: PayLine, sign: number): void {
    const key = line.componentId + (line.working.kind === 'arrears' ? line.working.period : '');
    causes.set(key, { line, amount: (causes.get(key)?.amount ?? 0) + sign * effectOnNet(line) });
  }
  for (const line of before) count(line, -1);
  for (const line of after) count(line, 1);
  return [...causes.values()]
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
}

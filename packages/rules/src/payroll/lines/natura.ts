import { ruleOn } from '../../law';
import { taxableNatura } from '../../tax';
import { componentOf, type SlipContext } from '../context';
import type { PayLine } from '../payslip';

/** Marks the part of each benefit in kind that is under its tax-free limit. Components with one limit share it. */
export function withNaturaLimits(slip: SlipContext, lines: readonly PayLine[]): PayLine[] {
  const given = { ...slip.tax.naturaGivenEarlier };
  return lines.map((line) => {
    const limit = line.taxLine === 'natura' && componentOf(slip, line.componentId).naturaLimit;
    if (!limit) return line;
    const [value, givenEarlier] = [line.amount, given[limit] ?? 0];
    given[limit] = givenEarlier + value;
    const taxable = taxableNatura({ limit, period: slip.run.period, value, givenEarlier }, slip.law);
    const { source } = ruleOn(slip.law, 'naturaLimits', slip.month.to);
    return { ...line, taxFree: value - taxable, working: { kind: 'natura', value, taxable, source } };
  });
}

import { sumBy } from '../lists';
import type { Rupiah } from '../money';
import type { SlipSection } from '../payslip';
import { deductionLines, incomeLines, type IncomeLine } from '../taxpayer';
import type { TaxLine } from './components';
import { componentOf, type SlipContext } from './context';
import type { PayLine, SlipTotals } from './payslip';

export function totalsOf(slip: SlipContext, lines: readonly PayLine[]): SlipTotals {
  const bpjs = lines.filter((line) => componentOf(slip, line.componentId).source === 'bpjs');
  return {
    gross: sectionTotal(lines, 'earning'),
    deductions: sectionTotal(lines, 'deduction'),
    bpjsEmployee: sectionTotal(bpjs, 'deduction'),
    bpjsEmployer: sectionTotal(bpjs, 'benefit'),
    taxableGross: taxableGrossOf(totalsByTaxLine(lines)),
    pph21: sectionTotal(lines, 'tax'),
    net: sumBy(lines, effectOnNet),
  };
}

export function effectOnNet({ section, amount }: PayLine): Rupiah {
  if (section === 'benefit') return 0;
  return section === 'earning' ? amount : -amount;
}

/** Pay and benefits, less pay that was never earned and the tax that the government bears. */
export function employerCostOf(lines: readonly PayLine[]): Rupiah {
  return sumBy(lines, (line) => {
    if (line.section === 'deduction') return wasNeverEarned(line) ? -line.amount : 0;
    return line.section === 'tax' || line.componentId === 'dtp' || line.componentId === 'shortfall' ? 0 : line.amount;
  });
}

function wasNeverEarned({ section, taxLine }: PayLine): boolean {
  return section === 'deduction' && taxLine !== null && !deductionLines.some((deductible) => deductible === taxLine);
}

export function taxableGrossOf(totals: Record<IncomeLine, Rupiah>): Rupiah {
  return sumBy(incomeLines, (incomeLine) => totals[incomeLine]);
}

export function totalsByTaxLine(lines: readonly PayLine[]): Record<TaxLine, Rupiah> {
  const totals = {
    salary: 0,
    taxAllowance: 0,
    otherAllowances: 0,
    honorarium: 0,
    insurance: 0,
    natura: 0,
    bonus: 0,
    oldAgeContributions: 0,
    zakat: 0,
    final: 0,
  };
  for (const line of lines) {
    const { taxLine, amount, taxFree = 0 } = line;
    if (taxLine !== null) totals[taxLine] += wasNeverEarned(line) ? -amount : amount - taxFree;
  }
  return totals;
}

export function totalWhere(lines: readonly PayLine[], matches: (line: PayLine) => boolean): Rupiah {
  return sumBy(lines, (line) => (matches(line) ? line.amount : 0));
}

function sectionTotal(lines: readonly PayLine[], section: SlipSection): Rupiah {
  return totalWhere(lines, (line) => line.section === section);
}

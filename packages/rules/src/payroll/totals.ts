import { sumBy } from '../lists';
import type { Rupiah } from '../money';
import { incomeLines, type IncomeLine } from '../taxpayer';
import { componentOf, type SlipContext } from './context';
import type { PayLine, SlipSection, SlipTotals } from './payslip';

export function totalsOf(slip: SlipContext, lines: readonly PayLine[]): SlipTotals {
  const bpjs = lines.filter((line) => componentOf(slip, line.componentId).source === 'bpjs');
  return {
    gross: sectionTotal(lines, 'earning'),
    deductions: sectionTotal(lines, 'deduction'),
    bpjsEmployee: sectionTotal(bpjs, 'deduction'),
    bpjsEmployer: sectionTotal(bpjs, 'benefit'),
    taxableGross: taxableGrossOf(lines),
    pph21: sectionTotal(lines, 'tax'),
    net: sumBy(lines, effectOnNet),
  };
}

export function effectOnNet({ section, amount }: PayLine): Rupiah {
  if (section === 'benefit') return 0;
  return section === 'earning' ? amount : -amount;
}

export function taxableGrossOf(lines: readonly PayLine[]): Rupiah {
  return sumBy(incomeLines, (incomeLine) => incomeOn(lines, incomeLine));
}

/** A deduction on an income line is pay that was never earned, so it lowers that line. */
export function incomeOn(lines: readonly PayLine[], wanted: IncomeLine | 'final'): Rupiah {
  return sumBy(lines, ({ taxLine, section, amount }) => {
    if (taxLine !== wanted) return 0;
    return section === 'deduction' ? -amount : amount;
  });
}

export function totalWhere(lines: readonly PayLine[], matches: (line: PayLine) => boolean): Rupiah {
  return sumBy(lines, (line) => (matches(line) ? line.amount : 0));
}

function sectionTotal(lines: readonly PayLine[], section: SlipSection): Rupiah {
  return totalWhere(lines, (line) => line.section === section);
}

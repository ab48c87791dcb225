import { MissingRule, type Law } from '../law';
import { noTaxTotals } from '../tax';
import { errorsOf, warningsOf } from './checks';
import { contextOf, paysSalary, type SlipContext } from './context';
import type { PayslipInput } from './input';
import { bpjsLines } from './lines/bpjs';
import { withEntered } from './lines/entered';
import { leavingLines } from './lines/leaving';
import { loanLines } from './lines/loans';
import { withNaturaLimits } from './lines/natura';
import { overtimeLines } from './lines/overtime';
import { recurringLines, salaryLines } from './lines/recurring';
import { settlementLines } from './lines/settlements';
import { taxTotalsOf, withTax } from './lines/tax';
import { thrLines } from './lines/thr';
import { unpaidDayLines } from './lines/unpaid-days';
import { slipSections, type PayLine, type Payslip } from './payslip';
import { totalsOf } from './totals';

/** One person's pay in one run. A lapsed legal figure comes back as an error on the slip, so the run can go on. */
export function calculatePayslip(input: PayslipInput, law: Law): Payslip {
  const slip = contextOf(input, law);
  try {
    return calculate(slip);
  } catch (error) {
    if (error instanceof MissingRule) return stoppedBy(slip, error);
    throw error;
  }
}

function calculate(slip: SlipContext): Payslip {
  const calculated = [...(paysSalary(slip) ? monthlyLines(slip) : []), ...thrLines(slip)];
  const untaxed = [...withNaturaLimits(slip, withEntered(slip, calculated)), ...(slip.arrears ?? [])];
  const { lines: taxed, taxTotals, filing, severanceFiling } = withTax(slip, untaxed);
  const lines = inSlipOrder([...taxed, ...(paysSalary(slip) ? loanLines(slip, taxed) : [])]);
  const totals = totalsOf(slip, lines);
  const [errors, warnings] = [errorsOf(slip, totals), warningsOf(slip, lines)];
  return { lines, taxTotals, filing, severanceFiling, errors, warnings, ...totals };
}

function monthlyLines(slip: SlipContext): PayLine[] {
  const recurring = recurringLines(slip);
  return [
    ...salaryLines(slip),
    ...recurring,
    ...overtimeLines(slip, withEntered(slip, recurring)),
    ...unpaidDayLines(slip),
    ...settlementLines(slip),
    ...leavingLines(slip),
    ...bpjsLines(slip),
  ];
}

// A nil tax keeps its line, because people ask why nothing was withheld.
function inSlipOrder(lines: readonly PayLine[]): PayLine[] {
  return lines
    .filter((line) => line.amount !== 0 || line.section === 'tax')
    .sort((a, b) => slipSections.indexOf(a.section) - slipSections.indexOf(b.section));
}

function stoppedBy(slip: SlipContext, { table, date }: MissingRule): Payslip {
  return {
    lines: [],
    taxTotals: taxTotalsOf([], noTaxTotals),
    filing: null,
    severanceFiling: null,
    errors: [{ code: 'missingRule', table, date }],
    warnings: [],
    ...totalsOf(slip, []),
  };
}

import { MissingRule, type Law } from '../law';
import { slipSections } from '../payslip';
import { noTaxTotals } from '../tax';
import { errorsOf, warningsOf } from './checks';
import { contextOf, paysSalary, type SlipContext } from './context';
import type { PayslipInput } from './input';
import { advanceLines } from './lines/advances';
import { bpjsLines } from './lines/bpjs';
import { withEntered } from './lines/entered';
import { leavingLines } from './lines/leaving';
import { loanLines } from './lines/loans';
import { withNaturaLimits } from './lines/natura';
import { deferredBy, withArrearsAndTax } from './lines/overpayments';
import { overtimeLines } from './lines/overtime';
import { recurringLines, salaryLines } from './lines/recurring';
import { settlementLines } from './lines/settlements';
import { taxTotalsOf } from './lines/tax';
import { thrLines } from './lines/thr';
import { unpaidDayLines } from './lines/unpaid-days';
import type { PayLine, Payslip } from './payslip';
import type { PayslipError } from './problems';
import { totalsOf } from './totals';

/** One person's pay in one run. A lapsed legal figure comes back as an error on the slip, so the run can go on. */
export function calculatePayslip(input: PayslipInput, law: Law): Payslip {
  try {
    return calculate(contextOf(input, law));
  } catch (error) {
    if (!(error instanceof MissingRule)) throw error;
    return stoppedPayslip({ code: 'missingRule', table: error.table, date: error.date });
  }
}

function calculate(slip: SlipContext): Payslip {
  const calculated = [...(paysSalary(slip) ? monthlyLines(slip) : settlementLines(slip)), ...thrLines(slip)];
  const own = withNaturaLimits(slip, withEntered(slip, calculated));
  const { lines: taxed, taxTotals, filing, severanceFiling } = withArrearsAndTax(slip, own);
  const beforeLoans = [...taxed, ...advanceLines(slip, taxed)];
  const lines = inSlipOrder([...beforeLoans, ...loanLines(slip, beforeLoans)]);
  const totals = totalsOf(slip, lines);
  const [errors, warnings] = [errorsOf(slip, own, totals), warningsOf(slip, lines)];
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

// A nil tax keeps its line, because people ask why nothing was withheld. So does a debt that must wait.
function inSlipOrder(lines: readonly PayLine[]): PayLine[] {
  return lines
    .filter((line) => line.amount !== 0 || line.section === 'tax' || deferredBy(line) > 0)
    .sort((a, b) => slipSections.indexOf(a.section) - slipSections.indexOf(b.section));
}

export function stoppedPayslip(error: PayslipError): Payslip {
  return {
    lines: [],
    taxTotals: taxTotalsOf([], noTaxTotals),
    filing: null,
    severanceFiling: null,
    errors: [error],
    warnings: [],
    gross: 0,
    deductions: 0,
    bpjsEmployee: 0,
    bpjsEmployer: 0,
    taxableGross: 0,
    pph21: 0,
    net: 0,
  };
}

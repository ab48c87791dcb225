import { sumBy } from '../../lists';
import type { Rupiah } from '../../money';
import {
  qualifiesForDtp,
  withholdOnLumpSum,
  withholdTax,
  type Recipient,
  type TaxablePay,
  type TaxTotals,
  type Withholding,
} from '../../tax';
import { later, periodOf, rangeOfYear, yearOf } from '../../time';
import { daysPaidBy } from '../arrears';
import type { TaxLine } from '../components';
import { lineOf, linesOf, paysSalary, type SlipContext } from '../context';
import type { PayLine, Payslip, SlipTaxTotals } from '../payslip';
import { taxableGrossOf, totalsByTaxLine, totalWhere } from '../totals';
import { wageOn } from '../wage';

export type TaxedLines = Pick<Payslip, 'lines' | 'taxTotals' | 'filing' | 'severanceFiling'>;

export function withTax(slip: SlipContext, untaxed: readonly PayLine[]): TaxedLines {
  const nonResident = slip.tax.recipient.treatment === 'nonResident';
  const pay = nonResident ? untaxed.map(withoutFinalTax) : untaxed;
  const totals = totalsByTaxLine(pay);
  const income = taxOnIncome(slip, taxablePayOf(slip, totals));
  const severance = taxOnSeverance(slip, totals.final);
  const lines = [
    ...pay,
    ...linesOf(slip, 'taxAllowance', income.grossUpAllowance),
    ...linesOf(slip, 'dtp', income.dtp),
    lineOf(slip, nonResident ? 'pph26' : 'pph21', income.tax),
    ...linesOf(slip, 'finalTax', severance?.tax ?? null),
  ];
  return {
    lines,
    taxTotals: taxTotalsOf(lines, income.totals),
    filing: income.filing,
    severanceFiling: severance?.filing ?? null,
  };
}

export function taxTotalsOf(lines: readonly PayLine[], withheld: TaxTotals): SlipTaxTotals {
  const finalTax = totalWhere(lines, (line) => line.componentId === 'finalTax');
  return Object.assign(totalsByTaxLine(lines), withheld, { finalTax });
}

/** Back-paid days count too, or their pay would raise the average day's and so its tax. */
export function daysWorked(slip: SlipContext): number {
  const attended = slip.attendance && paysSalary(slip) ? slip.attendance.attended.length : 0;
  const backPaid = sumBy(slip.arrears ?? [], (line) => (line.componentId === 'baseSalary' ? daysPaidBy(line) : 0));
  return slip.tax.daysWorked ?? attended + backPaid;
}

// PPh 26 covers all of a non-resident's pay, severance too (PMK 168/2023 Pasal 14).
function withoutFinalTax(line: PayLine): PayLine {
  return line.taxLine === 'final' ? { ...line, taxLine: 'bonus' } : line;
}

function taxOnIncome(slip: SlipContext, pay: TaxablePay): Withholding {
  const { period } = slip.run;
  const { earlierRuns, earlierMonths, salaryStillDue } = slip.tax;
  const recipient = recipientOf(slip);
  const borneByGovernment = slip.run.dtp && getsDtp(slip, recipient, pay);
  return withholdTax(
    { period, recipient, pay, earlierRuns, earlierMonths, borneByGovernment, salaryStillDue },
    slip.law,
  );
}

function taxOnSeverance({ run, tax, law }: SlipContext, amount: Rupiah) {
  if (amount === 0) return null;
  const { recipient, earlierSeverance: earlier = null } = tax;
  return withholdOnLumpSum(
    { kind: 'severance', period: run.period, amount, hasTaxId: recipient.hasTaxId, earlier },
    law,
  );
}

function recipientOf({ tax, employee: { joinDate, lastDay } }: SlipContext): Recipient {
  return { joinPeriod: periodOf(joinDate), exitPeriod: lastDay ? periodOf(lastDay) : null, ...tax.recipient };
}

function taxablePayOf(slip: SlipContext, totals: Record<TaxLine, Rupiah>): TaxablePay {
  const { oldAgeContributions, zakat } = totals;
  return { gross: taxableGrossOf(totals), oldAgeContributions, zakat, daysWorked: daysWorked(slip) };
}

function getsDtp(slip: SlipContext, recipient: Recipient, runPay: TaxablePay): boolean {
  const { period } = slip.run;
  const { earlierRuns } = slip.tax;
  const newYear = rangeOfYear(yearOf(period)).from;
  const fixedPay = wageOn(slip, later(newYear, slip.employee.salary[0]?.from ?? newYear));
  const pay = { gross: earlierRuns.gross + runPay.gross, daysWorked: earlierRuns.daysWorked + runPay.daysWorked };
  return qualifiesForDtp({ period, recipient, fixedPay, pay }, slip.law);
}

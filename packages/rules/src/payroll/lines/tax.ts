import { groupBy, sumBy } from '../../lists';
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
import { componentOf, lineOf, linesOf, paysSalary, type SlipContext } from '../context';
import type { PayLine, Payslip, SlipTaxTotals } from '../payslip';
import { taxableGrossOf, totalsByTaxLine, totalWhere } from '../totals';
import { wageOn } from '../wage';

export type TaxedLines = Pick<Payslip, 'lines' | 'taxTotals' | 'filing' | 'severanceFiling'>;

export function withTax(slip: SlipContext, untaxed: readonly PayLine[]): TaxedLines {
  const nonResident = slip.tax.recipient.treatment === 'nonResident';
  const pay = untaxed.map((line) => placedByResidence(slip, line)).concat(retaxedSeverance(slip));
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

/** The days behind the run's own pay. */
export function ownDaysWorked(slip: SlipContext): number {
  return slip.tax.daysWorked ?? (slip.attendance && paysSalary(slip) ? slip.attendance.attended.length : 0);
}

/** Back-paid days count too, or their pay would raise the average day's and so its tax. */
function daysWorked(slip: SlipContext): number {
  const backPaid = sumBy(slip.arrears ?? [], (line) => (line.componentId === 'baseSalary' ? daysPaidBy(line) : 0));
  return ownDaysWorked(slip) + backPaid;
}

// PPh 26 covers all of a non-resident's pay, severance too (PMK 168/2023 Pasal 14).
function placedByResidence(slip: SlipContext, line: PayLine): PayLine {
  if (slip.tax.recipient.treatment === 'nonResident')
    return line.taxLine === 'final' ? { ...line, taxLine: 'bonus' } : line;
  const boreArticle26 = line.taxLine === 'bonus' && componentOf(slip, line.componentId).taxLine === 'final';
  return boreArticle26 ? { ...line, taxLine: 'final' } : line;
}

/** Severance follows a change of tax residence that reaches back to the month in which it was paid. */
function retaxedSeverance(slip: SlipContext): PayLine[] {
  const misplaced = slip.tax.earlierLines?.filter((line) => placedByResidence(slip, line) !== line);
  if (!misplaced) return [];
  return [...groupBy(misplaced, (line) => line.componentId).values()].flatMap((own) => {
    const paid = own.reduce((all, line) => ({ ...all, amount: all.amount + line.amount }));
    const moved = { ...paid, working: { kind: 'retaxed', isFinal: paid.taxLine !== 'final' } } as const;
    return [{ ...moved, amount: -paid.amount }, placedByResidence(slip, moved)];
  });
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
  // Before any gross-up, so that a month's second run tests the same pay as its first.
  const gross = earlierRuns.gross - earlierRuns.grossUpAllowance + runPay.gross;
  const pay = { gross, daysWorked: earlierRuns.daysWorked + runPay.daysWorked };
  return qualifiesForDtp({ period, recipient, fixedPay, pay }, slip.law);
}

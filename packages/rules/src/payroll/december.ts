import { MissingRule, type Law } from '../law';
import type { Rupiah } from '../money';
import { addTaxTotals, lastPeriodBy, noTaxTotals, withholdTax, type Recipient, type TaxTotals } from '../tax';
import { hasAnnualSlip } from '../taxpayer';
import { addPeriods, periodsBetween, rangeOfPeriod, yearOf, type Period } from '../time';
import type { PayLine } from './payslip';
import { taxableGrossOf, totalsByTaxLine } from './totals';

interface YearSoFar {
  period: Period;
  recipient: Recipient;
  /** Of the period's regular payslip. */
  lines: readonly PayLine[];
  /** Up to and including the period. */
  totals: TaxTotals;
}

/** December's tax if the regular parts of this month's pay go on until then. Null where December settles nothing. */
export function estimateDecember(year: YearSoFar, law: Law): { pph21: Rupiah; yearTax: Rupiah } | null {
  const { period, recipient } = year;
  const december = `${yearOf(period)}-12`;
  if (!hasAnnualSlip(recipient.treatment) || period === december) return null;
  if (lastPeriodBy(yearOf(period), recipient) < december) return null;

  const usual = totalsByTaxLine(year.lines.flatMap((line) => inUsualMonth(line, period)));
  const pay = { ...usual, gross: taxableGrossOf(usual), daysWorked: 0 };
  let [earlierMonths, pph21] = [year.totals, 0];
  try {
    for (const month of periodsBetween(addPeriods(period, 1), december)) {
      const { totals } = withholdTax({ period: month, recipient, pay, earlierRuns: noTaxTotals, earlierMonths }, law);
      [earlierMonths, pph21] = [addTaxTotals(earlierMonths, totals), totals.tax];
    }
  } catch (error) {
    if (error instanceof MissingRule) return null;
    throw error;
  }
  return { pph21, yearTax: earlierMonths.tax };
}

function inUsualMonth(line: PayLine, period: Period): PayLine[] {
  const { working, componentId } = line;
  if (working.kind === 'proration') {
    const last = working.parts.at(-1);
    return last?.to === rangeOfPeriod(period).to ? [{ ...line, amount: last.monthly }] : [];
  }
  if (working.kind === 'entered') return componentId === 'baseSalary' ? [line] : [];
  return ['wholeMonth', 'perDay', 'bpjs'].includes(working.kind) ? [line] : [];
}

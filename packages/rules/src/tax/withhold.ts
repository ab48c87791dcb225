import type { Law } from '../law';
import type { Explained, Rupiah } from '../money';
import { hasAnnualSlip, type TaxStatus } from '../taxpayer';
import { monthOf, yearOf, type Period } from '../time';
import { yearSettlement, type YearEnds } from './annual';
import { dtpOfRun } from './dtp';
import { filingOfMonth } from './filing';
import { solveGrossUp } from './gross-up';
import { taxOnMonth, type MonthTax } from './monthly';
import { taxTerms } from './terms';
import type { Recipient, TaxInput, Withholding } from './types';
import type { GrossUpWorking } from './working';

/** PPh 21 or 26 for one person in one run: the tax on the month's total, less what its earlier runs withheld. */
export function withholdTax(run: TaxInput, law: Law): Withholding {
  const input = isPaidAfterLeaving(run) ? asFormerEmployee(run) : run;
  const { recipient, pay, earlierRuns } = input;
  const taxOn = monthTaxByGross(input, law);
  const { monthTax, grossUpAllowance } =
    recipient.method === 'grossUp'
      ? grossUp(input, taxOn)
      : { monthTax: taxOn(earlierRuns.gross + pay.gross), grossUpAllowance: null };
  const tax = lessAlreadyWithheld(monthTax, earlierRuns.tax);
  const dtp = dtpOfRun(monthTax.amount, input, law);
  const allowance = grossUpAllowance?.amount ?? 0;
  const totals = {
    gross: pay.gross + allowance,
    oldAgeContributions: pay.oldAgeContributions,
    zakat: pay.zakat,
    daysWorked: pay.daysWorked,
    grossUpAllowance: allowance,
    tax: tax.amount,
    dtp: dtp?.amount ?? 0,
  };
  return { tax, grossUpAllowance, dtp, totals, filing: filingOfMonth(recipient.treatment, monthTax.working) };
}

/** Masa pajak terakhir: December or the last month worked as one whose year is recalculated (Pasal 1 no. 18). */
export function isLastPeriod(
  period: Period,
  { treatment, exitPeriod, statusEndPeriod }: Pick<Recipient, 'treatment'> & YearEnds,
): boolean {
  return hasAnnualSlip(treatment) && (monthOf(period) === 12 || period === exitPeriod || period === statusEndPeriod);
}

/** Whether a month that was taxed under one status must be taxed and reported anew under another. */
export function needsRetaxing(period: Period, taxed: TaxStatus, now: TaxStatus): boolean {
  return taxed.treatment !== now.treatment || (isLastPeriod(period, taxed) && !isLastPeriod(period, now));
}

function settlesYear({ period, recipient, salaryStillDue }: TaxInput): boolean {
  return isLastPeriod(period, recipient) && !salaryStillDue;
}

function isPaidAfterLeaving({ period, recipient: { treatment, exitPeriod } }: TaxInput): boolean {
  return treatment === 'permanent' && exitPeriod !== null && period > exitPeriod;
}

function asFormerEmployee(input: TaxInput): TaxInput {
  return { ...input, recipient: { ...input.recipient, treatment: 'formerEmployee' } };
}

function monthTaxByGross(input: TaxInput, law: Law): (monthGross: Rupiah) => MonthTax {
  const { period, recipient, pay, earlierRuns, earlierMonths } = input;
  const terms = taxTerms(period, recipient.hasTaxId, law);
  if (!settlesYear(input)) {
    // A correction can take a month below zero. It then bears no tax, and still lowers the year's total.
    return (gross) => taxOnMonth(Math.max(0, gross), earlierRuns.daysWorked + pay.daysWorked, recipient, terms);
  }
  const taxYear = {
    year: yearOf(period),
    recipient,
    oldAgeContributions: earlierMonths.oldAgeContributions + earlierRuns.oldAgeContributions + pay.oldAgeContributions,
    zakat: earlierMonths.zakat + earlierRuns.zakat + pay.zakat,
    withheldEarlier: earlierMonths.tax,
  };
  const settle = yearSettlement(taxYear, terms);
  return (gross) => settle(earlierMonths.gross + gross);
}

function grossUp(
  input: TaxInput,
  taxOn: (monthGross: Rupiah) => MonthTax,
): { monthTax: MonthTax; grossUpAllowance: Explained<GrossUpWorking> } {
  const { pay, earlierRuns, earlierMonths } = input;
  const span = settlesYear(input) ? 'year' : 'month';
  const bareGross = earlierRuns.gross - earlierRuns.grossUpAllowance + pay.gross;
  // The last period may take back the allowances of earlier months, but never more than they gave.
  const returnable = span === 'year' ? earlierMonths.grossUpAllowance : 0;
  const { allowance, tax } = solveGrossUp((tried) => taxOn(bareGross + tried), -returnable);
  const total = returnable + allowance;
  const alreadyGiven = returnable + earlierRuns.grossUpAllowance;
  return {
    monthTax: tax,
    grossUpAllowance: {
      amount: total - alreadyGiven,
      working: { kind: 'tax.grossUp', span, total, alreadyGiven, source: 'PMK 168/2023 Lampiran B I.4' },
    },
  };
}

function lessAlreadyWithheld(monthTax: MonthTax, alreadyWithheld: Rupiah): MonthTax {
  if (alreadyWithheld === 0) return monthTax;
  return { amount: monthTax.amount - alreadyWithheld, working: { ...monthTax.working, alreadyWithheld } };
}

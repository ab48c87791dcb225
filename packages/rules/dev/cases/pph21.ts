import { shippedLaw } from '../../src/law';
import { sumBy } from '../../src/lists';
import {
  addTaxTotals,
  noTaxTotals,
  withholdOnLumpSum,
  withholdTax,
  type LumpSumKind,
  type Recipient,
  type TaxablePay,
  type Withholding,
} from '../../src/tax';
import type { TaxTreatment } from '../../src/taxpayer';
import { dateOf, monthOf, periodOf, yearOf } from '../../src/time';
import { differences } from './compare';
import { inputKeys, Pph21Case, type CaseMonth } from './pph21Case';

interface Outcome {
  months: Record<string, unknown>[];
  annual?: Record<string, unknown>;
}

/** Runs a worked example month by month, and lists the figures that differ. */
export function checkPph21Case(example: unknown): string[] {
  const taxCase = Pph21Case.parse(example);
  const { workerKind, months, expectedAnnual } = taxCase;
  const outcome =
    workerKind === 'severance' || workerKind === 'pensionLumpSum'
      ? payLumpSums(workerKind, taxCase)
      : payMonths(workerKind, taxCase);
  return [
    ...months.flatMap(({ period, expected }, n) => differences(expected, outcome.months[n], [period])),
    ...(expectedAnnual ? differences(expectedAnnual, outcome.annual, ['annual']) : []),
  ];
}

function payMonths(treatment: TaxTreatment, taxCase: Pph21Case): Outcome {
  const recipient = recipientOf(treatment, taxCase);
  const outcome: Outcome = { months: [] };
  let earlierMonths = noTaxTotals;
  for (const month of taxCase.months) {
    const { period } = month;
    const borneByGovernment = taxCase.dtpMonths.includes(monthOf(period));
    const input = { period, recipient, pay: payOf(month), earlierRuns: noTaxTotals, earlierMonths, borneByGovernment };
    const withholding = withholdTax(input, shippedLaw);
    earlierMonths = addTaxTotals(earlierMonths, withholding.totals);
    outcome.months.push(monthFigures(withholding));
    outcome.annual ??= annualFigures(withholding);
  }
  return outcome;
}

function recipientOf(treatment: TaxTreatment, taxCase: Pph21Case): Recipient {
  const periodAt = (month: number) => periodOf(dateOf(taxCase.year, month, 1));
  return {
    treatment,
    ptkpStatus: taxCase.ptkp ?? 'TK0',
    method: taxCase.method,
    hasTaxId: taxCase.taxId !== 'none',
    joinPeriod: periodAt(taxCase.joinMonth ?? 1),
    exitPeriod: taxCase.exitMonth ? periodAt(taxCase.exitMonth) : null,
    annualised: taxCase.annualise,
    previousEmployer: taxCase.previousEmployer,
  };
}

function payOf({ inputs }: CaseMonth): TaxablePay {
  const total = (keys: readonly (keyof typeof inputs)[]) => sumBy(keys, (key) => inputs[key] ?? 0);
  return {
    gross: total(inputKeys.income) - total(inputKeys.neverEarned),
    oldAgeContributions: total(inputKeys.oldAge),
    zakat: inputs.zakat ?? 0,
    daysWorked: inputs.days ?? 0,
  };
}

function monthFigures({ tax: { working }, totals, filing }: Withholding) {
  return {
    gross: totals.gross,
    rateBp: filing.rate,
    tax: totals.tax,
    // The examples show DTP that is not refunded as a smaller refund, not as negative DTP.
    dtp: Math.max(0, totals.dtp),
    grossUpAllowance: totals.grossUpAllowance,
    final: filing.final,
    ...('base' in working && { taxBase: working.base }),
    ...('dailyPay' in working && { dailyAverage: working.dailyPay, taxPerDay: working.taxPerDay }),
  };
}

function annualFigures({ tax: { working }, totals }: Withholding) {
  if (working.kind !== 'tax.lastPeriod') return undefined;
  return { ...working.lines, refund: Math.max(0, totals.dtp - totals.tax) };
}

function payLumpSums(kind: LumpSumKind, { months, year, taxId, method }: Pph21Case): Outcome {
  if (method === 'grossUp') throw new Error('A lump sum cannot be grossed up');
  const paidIn = (some: CaseMonth[]) => sumBy(some, (month) => payOf(month).gross);
  const figures = months.map((month, n) => {
    const { period } = month;
    const before = months.slice(0, n);
    const thisYear = paidIn(before.filter((other) => yearOf(other.period) === yearOf(period)));
    const earlier = { firstYear: year, total: paidIn(before), thisYear };
    const amount = payOf(month).gross;
    const { tax, filing } = withholdOnLumpSum(
      { kind, period, amount, hasTaxId: taxId !== 'none', earlier },
      shippedLaw,
    );
    return { gross: amount, tax: tax.amount, rateBp: filing.rate, final: filing.final };
  });
  return { months: figures };
}

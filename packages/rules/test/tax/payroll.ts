import { shippedLaw } from '../../src/law';
import { addTaxTotals, noTaxTotals, withholdTax } from '../../src/tax';
import { periodsBetween } from '../../src/time';

export function recipientWith(facts = {}) {
  return {
    treatment: 'permanent',
    ptkpStatus: 'TK0',
    method: 'gross',
    hasTaxId: true,
    joinPeriod: '2020-01',
    exitPeriod: null,
    ...facts,
  };
}

/** Pays the runs in order, telling each what came before it. */
export function payRuns(runs, facts = {}, law = shippedLaw) {
  const paid = [];
  const totalOf = (some) => some.map(({ totals }) => totals).reduce(addTaxTotals, noTaxTotals);
  for (const { period, gross, oldAgeContributions = 0, zakat = 0, daysWorked = 0, ...options } of runs) {
    const input = {
      period,
      recipient: recipientWith(facts),
      pay: { gross, oldAgeContributions, zakat, daysWorked },
      earlierRuns: totalOf(paid.filter((run) => run.period === period)),
      earlierMonths: totalOf(paid.filter((run) => run.period < period)),
      ...options,
    };
    paid.push({ period, ...withholdTax(input, law) });
  }
  const last = paid.at(-1);
  return { paid, last, lines: last.tax.working.lines, taxes: paid.map(({ tax }) => tax.amount), total: totalOf(paid) };
}

export function payOnce(gross, facts = {}, run = {}) {
  return payRuns([{ period: '2026-03', gross, ...run }], facts).last;
}

export function eachMonth(from, to, run, exceptions = {}) {
  return periodsBetween(from, to).map((period) => ({ period, ...run, ...exceptions[period] }));
}

import type { Law } from '../law';
import { sumBy } from '../lists';
import { exact, type Explained, type Rupiah } from '../money';
import { incomeLines, type DeductionLine, type IncomeLine } from '../taxpayer';
import { monthOf, type Period } from '../time';
import { slicesOf, taxOnSlices } from './bands';
import { taxTerms, type TaxTerms } from './terms';
import type { Recipient } from './types';
import type { AnnualLines, LastPeriodWorking } from './working';

/** One person's tax year at one employer, apart from the income. */
export interface TaxYear extends Record<DeductionLine, Rupiah> {
  year: number;
  recipient: Recipient;
  /** This employer's tax before the last period, DTP included. */
  withheldEarlier: Rupiah;
}

export interface SlipInput extends TaxYear {
  /** The gross-up allowance belongs in `taxAllowance`. */
  income: Record<IncomeLine, Rupiah>;
}

/** All 23 lines of form BPA1. */
export type SlipLines = Record<IncomeLine, Rupiah> & AnnualLines;

export interface SlipCoverage {
  from: Period;
  to: Period;
  /** A part month counts as a month. */
  months: number;
  /** The slip's jenis pemotongan, under Coretax's names. */
  status: 'FullYear' | 'PartialYear' | 'Annualized';
}

export type YearEnds = Pick<Recipient, 'exitPeriod' | 'statusEndPeriod'>;

/** December, unless they stop working as a pegawai tetap before it, whether by leaving or by a change of status. */
export function lastPeriodBy(year: number, { exitPeriod, statusEndPeriod }: YearEnds): Period {
  const end = statusEndPeriod ?? `${year}-12`;
  return exitPeriod !== null && exitPeriod < end ? exitPeriod : end;
}

export function slipCoverage(year: number, recipient: Recipient): SlipCoverage {
  const { joinPeriod, annualised, changesResidence } = recipient;
  const [january, december] = [`${year}-01`, `${year}-12`];
  const to = within(lastPeriodBy(year, recipient), january, december);
  const from = within(joinPeriod, january, to);
  const months = monthOf(to) - monthOf(from) + 1;
  // PMK 168/2023 Pasal 15(3).
  const partYear = annualised || changesResidence ? 'Annualized' : 'PartialYear';
  return { from, to, months, status: months === 12 ? 'FullYear' : partYear };
}

function within(period: Period, first: Period, last: Period): Period {
  if (period < first) return first;
  return period > last ? last : period;
}

export function annualSlipLines({ income, ...taxYear }: SlipInput, law: Law): SlipLines {
  const { year, recipient } = taxYear;
  const terms = taxTerms(slipCoverage(year, recipient).to, recipient.hasTaxId, law);
  const gross = sumBy(incomeLines, (line) => income[line]);
  // On Node 20, spreading one object onto another takes longer than the whole calculation.
  return Object.assign(yearSettlement(taxYear, terms)(gross).working.lines, income);
}

/** The last period's tax as a function of the year's gross, so a gross-up can try several with one look-up. */
export function yearSettlement(
  { year, recipient, oldAgeContributions, zakat, withheldEarlier }: TaxYear,
  { rule, round, levy, surcharge }: TaxTerms,
): (gross: Rupiah) => Explained<LastPeriodWorking> {
  const { ptkpStatus, previousEmployer } = recipient;
  const { net: previousNet = 0, tax: previousTax = 0, months: previousMonths = 0 } = previousEmployer ?? {};
  const { months, status } = slipCoverage(year, recipient);
  const annualisedFrom = status === 'Annualized' ? Math.min(12, months + previousMonths) : undefined;
  const pensioner = recipient.treatment === 'pensioner';
  const source = `PMK 168/2023 Pasal 8, ${pensioner ? 11 : 10}, 15`;
  const cost = rule(pensioner ? 'biayaPensiun' : 'biayaJabatan').value;
  const costShare = exact(1).atRate(cost.rate);
  const ptkp = rule('ptkp').value[ptkpStatus];
  const bands = rule('pasal17').value;
  const { pkpStep } = rule('taxRounding').value;

  return (gross) => {
    // The cap is on the year's total, not on each month (Lampiran C I.3).
    const biayaJabatan = Math.min(round(costShare.times(gross)), cost.capPerMonth * months);
    const deductions = biayaJabatan + oldAgeContributions + zakat;
    const net = gross - deductions;
    const allNet = net + previousNet;
    const netForTax = annualisedFrom ? round(exact(allNet).times(12).dividedBy(annualisedFrom)) : allNet;
    const abovePtkp = Math.max(0, netForTax - ptkp);
    const pkp = abovePtkp - (abovePtkp % pkpStep);
    const slices = slicesOf(pkp, bands);
    const taxOnPkp = levy(taxOnSlices(slices));
    const taxDue = annualisedFrom ? round(exact(taxOnPkp).times(annualisedFrom).dividedBy(12)) : taxOnPkp;
    const taxDueHere = taxDue - previousTax;
    const lastPeriodTax = taxDueHere - withheldEarlier;
    const lines = {
      gross,
      biayaJabatan,
      oldAgeContributions,
      zakat,
      deductions,
      net,
      previousNet,
      netForTax,
      ptkp,
      pkp,
      taxOnPkp,
      taxDue,
      previousTax,
      taxDueHere,
      withheldEarlier,
      lastPeriodTax,
    };
    return {
      amount: lastPeriodTax,
      working: { kind: 'tax.lastPeriod', ptkpStatus, pensioner, annualisedFrom, lines, slices, surcharge, source },
    };
  };
}

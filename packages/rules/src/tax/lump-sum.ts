import type { Law } from '../law';
import type { Explained, Rupiah } from '../money';
import { yearOf, type Period } from '../time';
import { slicesOf, taxOnSlices } from './bands';
import { filingOfLumpSum, type Filing } from './filing';
import { taxTerms } from './terms';
import type { LumpSumKind, LumpSumWorking, TaxWorking } from './working';

export interface LumpSum {
  /** Severance includes long-service pay and compensation of rights (PP 68/2009 Pasal 1 no. 4). */
  kind: LumpSumKind;
  period: Period;
  amount: Rupiah;
  hasTaxId: boolean;
  /** Earlier instalments: the year of the first, their total, and the part of it paid this year. */
  earlier: { firstYear: number; total: Rupiah; thisYear: Rupiah } | null;
}

/** A lump sum is taxed apart: it stays out of TER, the last period and the annual slip. */
export function withholdOnLumpSum(lumpSum: LumpSum, law: Law): { tax: Explained<TaxWorking>; filing: Filing } {
  const { final, paidEarlier, bands, round, surcharge, source } = scheduleFor(lumpSum, law);
  const total = paidEarlier + lumpSum.amount;
  const slices = slicesOf(total, bands);
  const alreadyWithheld = round(taxOnSlices(slicesOf(paidEarlier, bands)));
  const working: LumpSumWorking = { kind: 'tax.lumpSum', final, total, slices, alreadyWithheld, surcharge, source };
  return {
    tax: { amount: round(taxOnSlices(slices)) - alreadyWithheld, working },
    filing: filingOfLumpSum(lumpSum.kind, working),
  };
}

/** Instalments accumulate under the final rates at first; later, each year's total bears Pasal 17 rates. */
function scheduleFor({ kind, period, hasTaxId, earlier }: LumpSum, law: Law) {
  const { rule, round, levy, surcharge } = taxTerms(period, hasTaxId, law);
  const finalYears = rule('finalTaxYears');
  if (earlier && yearOf(period) - earlier.firstYear >= finalYears.value) {
    const bands = rule('pasal17').value;
    return { final: false, paidEarlier: earlier.thisYear, bands, round: levy, surcharge, source: finalYears.source };
  }
  const { value: bands, source } = rule(`${kind}Tax`);
  return { final: true, paidEarlier: earlier?.total ?? 0, bands, round, source };
}

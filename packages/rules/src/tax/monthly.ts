import { exact, HUNDRED_PERCENT, type BasisPoints, type Explained, type Rupiah } from '../money';
import type { PtkpStatus } from '../taxpayer';
import { rateFor, slicesOf, taxOnSlices } from './bands';
import type { TaxTerms } from './terms';
import type { Recipient } from './types';
import type { DeemedBase, MonthWorking } from './working';

export type MonthTax = Explained<MonthWorking>;

/** The tax on one month's whole pay, in any month that is not a last period (PMK 168/2023 Pasal 14 to 16). */
export function taxOnMonth(gross: Rupiah, daysWorked: number, recipient: Recipient, terms: TaxTerms): MonthTax {
  switch (recipient.treatment) {
    case 'permanent':
    case 'pensioner':
    case 'nonPermanentMonthly':
    case 'commissionerIrregular':
      return terTax(gross, recipient.ptkpStatus, terms);
    case 'nonPermanentDaily':
      return dailyTax(gross, taxedDays(daysWorked), terms);
    case 'nonEmployee':
      return pasal17Tax(gross, terms.rule('nonEmployeeDeemed'), terms);
    case 'activityParticipant':
      return pasal17Tax(gross, { value: HUNDRED_PERCENT, source: 'PMK 168/2023 Pasal 16(4)' }, terms);
    case 'pensionWithdrawal':
      return pasal17Tax(gross, { value: HUNDRED_PERCENT, source: 'PMK 168/2023 Pasal 16(5)' }, terms);
    case 'formerEmployee':
      return pasal17Tax(gross, { value: HUNDRED_PERCENT, source: 'PMK 168/2023 Pasal 16(6)' }, terms);
    case 'nonResident':
      return pph26(gross, recipient.treatyRate ?? null, terms);
  }
}

function terTax(gross: Rupiah, ptkpStatus: PtkpStatus, { rule, levy, surcharge }: TaxTerms): MonthTax {
  const category = rule('terCategories').value[ptkpStatus];
  const { value: bands, source } = rule(`ter${category}`);
  const rate = rateFor(gross, bands);
  return {
    amount: levy(exact(gross).atRate(rate)),
    working: { kind: 'tax.ter', ptkpStatus, category, gross, rate, surcharge, source },
  };
}

/** A part day counts as a day, and so does a job with no days recorded. */
export function taxedDays(daysWorked: number): number {
  return Math.max(1, Math.ceil(daysWorked));
}

/** One day is taxed and rounded, then multiplied: each day worked gets a slip of its own (Lampiran B IV.1). */
function dailyTax(gross: Rupiah, days: number, terms: TaxTerms): MonthTax {
  const dailyPay = terms.round(exact(gross).dividedBy(days));
  const day = taxOnDay(dailyPay, terms);
  return { amount: day.taxPerDay * days, working: { ...day, gross, days, dailyPay, surcharge: terms.surcharge } };
}

function taxOnDay(dailyPay: Rupiah, terms: TaxTerms) {
  const limit = terms.rule('terDailyLimit');
  if (dailyPay > limit.value.upTo) {
    const base = deemedBase(dailyPay, limit.value.deemed, terms);
    const taxPerDay = terms.levy(taxOnSlices(base.slices));
    return { kind: 'tax.dailyPasal17' as const, ...base, taxPerDay, source: limit.source };
  }
  const { value: bands, source } = terms.rule('terDaily');
  const rate = rateFor(dailyPay, bands);
  return { kind: 'tax.dailyTer' as const, rate, taxPerDay: terms.levy(exact(dailyPay).atRate(rate)), source };
}

function pasal17Tax(gross: Rupiah, deemed: { value: BasisPoints; source: string }, terms: TaxTerms): MonthTax {
  const base = deemedBase(gross, deemed.value, terms);
  return {
    amount: terms.levy(taxOnSlices(base.slices)),
    working: { kind: 'tax.pasal17', gross, ...base, surcharge: terms.surcharge, source: deemed.source },
  };
}

function deemedBase(gross: Rupiah, deemed: BasisPoints, { rule, round }: TaxTerms): DeemedBase {
  const base = round(exact(gross).atRate(deemed));
  return { deemed, base, slices: slicesOf(base, rule('pasal17').value) };
}

function pph26(gross: Rupiah, treatyRate: BasisPoints | null, { rule, round }: TaxTerms): MonthTax {
  const { value: statutoryRate, source } = rule('pph26Rate');
  const rate = treatyRate ?? statutoryRate;
  const treaty = treatyRate !== null;
  return {
    amount: round(exact(gross).atRate(rate)),
    working: { kind: 'tax.pph26', gross, rate, treaty, source: treaty ? 'PER-11/PJ/2025 Pasal 9(2)' : source },
  };
}

import type { Law } from '../law';
import { exact, type Rupiah } from '../money';
import { addMonths, addPeriods, rangeOfPeriod, yearOf, type LocalDate, type Period } from '../time';
import { slicesOf, taxOnSlices } from './bands';
import type { Filing, TaxObjectCode } from './filing';
import { taxedDays } from './monthly';
import { taxTerms } from './terms';

const progressive: Partial<Record<TaxObjectCode, 'pasal17' | 'severanceTax' | 'pensionLumpSumTax'>> = {
  '21-100-11': 'pasal17',
  '21-100-12': 'pasal17',
  '21-100-17': 'pasal17',
  '21-100-20': 'pasal17',
  '21-100-25': 'pasal17',
  '21-100-30': 'pasal17',
  '21-401-01': 'severanceTax',
  '21-401-02': 'pensionLumpSumTax',
};

const daily: readonly TaxObjectCode[] = ['21-100-24', '21-100-30'];

export interface ReportedPay extends Filing {
  period: Period;
  gross: Rupiah;
  daysWorked: number;
}

/**
 * A month's pay as an import file gives it: one record, or one for each day worked. No file carries the tax,
 * so `tax` is worked out again from the file's own fields, as Coretax will.
 */
export function asImported({ period, objectCode, deemed, rate, gross, daysWorked }: ReportedPay, law: Law) {
  const { rule, round } = taxTerms(period, true, law);
  const records = daily.includes(objectCode) ? taxedDays(daysWorked) : 1;
  const grossEach = round(exact(gross).dividedBy(records));
  if (grossEach <= 0) return { records: 0, grossEach: 0, tax: 0 };
  const base = round(exact(grossEach).atRate(deemed));
  const bands = progressive[objectCode];
  const taxEach = round(bands ? taxOnSlices(slicesOf(base, rule(bands).value)) : exact(base).atRate(rate));
  return { records, grossEach, tax: taxEach * records };
}

/** PMK 81/2024 Pasal 94(2) and 171(1); PER-11/PJ/2025 Pasal 7(2). A day off moves the first two, not the slips. */
export function taxDueDates(period: Period) {
  const next = addPeriods(period, 1);
  return { payment: `${next}-15`, filing: `${next}-20`, annualSlips: rangeOfPeriod(next).to };
}

/** A 15-digit NPWP takes a leading zero (PMK 112/PMK.03/2022 Pasal 7(2)). */
export const sixteenDigits = (npwp: string): string => npwp.padStart(16, '0');

export const headOfficeNitku = (taxNumber: string): string => `${sixteenDigits(taxNumber)}000000`;

const MONTHS_OF_FILING = 3;

/** Last year's slips are the work at hand until returns are due, at the end of March. */
export const slipYearOn = (today: LocalDate): number => yearOf(addMonths(today, -MONTHS_OF_FILING));

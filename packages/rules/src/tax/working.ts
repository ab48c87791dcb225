import type { TerCategory } from '../law';
import type { BasisPoints, Rupiah } from '../money';
import type { PtkpStatus } from '../taxpayer';

// These are stored with locked payslips: add to them, but never rename a field or change its meaning.

export type Slice = [amount: Rupiah, rate: BasisPoints];

export type LumpSumKind = 'severance' | 'pensionLumpSum';

/** Lines 8 to 23 of form BPA1, in order. */
export interface AnnualLines {
  gross: Rupiah;
  /** Biaya pensiun, for a pensioner. */
  biayaJabatan: Rupiah;
  oldAgeContributions: Rupiah;
  zakat: Rupiah;
  deductions: Rupiah;
  net: Rupiah;
  previousNet: Rupiah;
  netForTax: Rupiah;
  ptkp: Rupiah;
  pkp: Rupiah;
  taxOnPkp: Rupiah;
  taxDue: Rupiah;
  previousTax: Rupiah;
  taxDueHere: Rupiah;
  withheldEarlier: Rupiah;
  lastPeriodTax: Rupiah;
}

interface Levied {
  source: string;
  /** The multiplier applied for want of a tax number. */
  surcharge?: BasisPoints;
  /** What earlier runs of the month withheld, or what earlier instalments of a lump sum bore. */
  alreadyWithheld?: Rupiah;
}

export interface TerWorking extends Levied {
  kind: 'tax.ter';
  ptkpStatus: PtkpStatus;
  category: TerCategory;
  gross: Rupiah;
  rate: BasisPoints;
}

export interface LastPeriodWorking extends Levied {
  kind: 'tax.lastPeriod';
  ptkpStatus: PtkpStatus;
  pensioner: boolean;
  /** The months that net income was annualised from. */
  annualisedFrom?: number;
  lines: AnnualLines;
  slices: Slice[];
}

export interface DailyPay {
  gross: Rupiah;
  days: number;
  dailyPay: Rupiah;
  taxPerDay: Rupiah;
}

export interface DailyTerWorking extends Levied, DailyPay {
  kind: 'tax.dailyTer';
  rate: BasisPoints;
}

export interface DeemedBase {
  deemed: BasisPoints;
  base: Rupiah;
  slices: Slice[];
}

export interface DailyPasal17Working extends Levied, DailyPay, DeemedBase {
  kind: 'tax.dailyPasal17';
}

export interface Pasal17Working extends Levied, DeemedBase {
  kind: 'tax.pasal17';
  gross: Rupiah;
}

export interface Pph26Working extends Levied {
  kind: 'tax.pph26';
  gross: Rupiah;
  rate: BasisPoints;
  treaty: boolean;
}

export interface LumpSumWorking extends Levied {
  kind: 'tax.lumpSum';
  final: boolean;
  /** This payment and the earlier ones that it accumulates with. */
  total: Rupiah;
  slices: Slice[];
}

export interface GrossUpWorking {
  kind: 'tax.grossUp';
  source: string;
  /** The last period solves for the whole year. */
  span: 'month' | 'year';
  total: Rupiah;
  alreadyGiven: Rupiah;
}

export interface DtpWorking {
  kind: 'tax.dtp';
  source: string;
  /** For the whole month. Negative for an excess that is not refunded. */
  total: Rupiah;
  alreadyGiven: Rupiah;
}

export type MonthWorking =
  TerWorking | LastPeriodWorking | DailyTerWorking | DailyPasal17Working | Pasal17Working | Pph26Working;

export type TaxWorking = MonthWorking | LumpSumWorking | GrossUpWorking | DtpWorking;

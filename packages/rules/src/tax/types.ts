import type { BasisPoints, Explained, Rupiah } from '../money';
import type { PtkpStatus, TaxMethod, TaxStatus } from '../taxpayer';
import type { Period } from '../time';
import type { Filing } from './filing';
import type { TaxWorking } from './working';

export interface Recipient extends TaxStatus {
  /** As on 1 January (PMK 168/2023 Pasal 9(4)). */
  ptkpStatus: PtkpStatus;
  method: TaxMethod;
  /** An NPWP or a valid NIK: either avoids the surcharge. */
  hasTaxId: boolean;
  /** Only when tax residence itself starts or ends in the year: arrival, departure for good, death. */
  annualised?: boolean;
  /** Lines 13 and 21 of this year's slip from an earlier employer, when merged. Its months count in annualising. */
  previousEmployer?: { net: Rupiah; tax: Rupiah; months?: number } | null;
  /** For a non-resident with a certificate of domicile. */
  treatyRate?: BasisPoints | null;
}

export interface TaxablePay {
  /** Taxable gross, with the employer's JKK, JKM and Kesehatan and before any gross-up. */
  gross: Rupiah;
  /** The employee's own JHT, JP and pension fund. */
  oldAgeContributions: Rupiah;
  zakat: Rupiah;
  /** Read only for a worker paid by day or job. */
  daysWorked: number;
}

/** The sum of some payslips and opening balances. Every figure adds up across runs and months. */
export interface TaxTotals extends TaxablePay {
  /** Taxable gross, the gross-up allowance included. */
  gross: Rupiah;
  grossUpAllowance: Rupiah;
  /** Before DTP. */
  tax: Rupiah;
  dtp: Rupiah;
}

export interface TaxInput {
  period: Period;
  recipient: Recipient;
  /** What this run pays. */
  pay: TaxablePay;
  /** Earlier runs of the same month. */
  earlierRuns: TaxTotals;
  /** Earlier months of the same year at this employer, opening balances included. */
  earlierMonths: TaxTotals;
  /** The company takes part in DTP this month and the recipient `qualifiesForDtp`. */
  borneByGovernment?: boolean;
  /** For a THR or bonus run ahead of the month's salary: it uses TER, and leaves the salary run to settle the year. */
  salaryStillDue?: boolean;
}

/** One run's share of the month. Take-home pay changes by `grossUpAllowance - tax + dtp`. */
export interface Withholding {
  /** Negative when too much was withheld before. */
  tax: Explained<TaxWorking>;
  grossUpAllowance: Explained<TaxWorking> | null;
  /** Paid to the worker in cash. A negative amount cancels the refund of tax that the government bore. */
  dtp: Explained<TaxWorking> | null;
  /** What to store with the payslip, for later runs to add up. */
  totals: TaxTotals;
  /** Describes the whole month so far, so the month's last run has the one to report. */
  filing: Filing;
}

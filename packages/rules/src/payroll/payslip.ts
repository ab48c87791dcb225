import type { BpjsWorking } from '../bpjs';
import type { InstalmentWorking, PkwtCompensationWorking, ProrationWorking } from '../employment';
import type { Explained, Rupiah } from '../money';
import type { OvertimeWorking } from '../overtime';
import type { SlipSection } from '../payslip';
import type { LeavePayoutWorking, PensionOffsetWorking, ServiceScaleWorking, UangPisahWorking } from '../severance';
import type { Filing, TaxTotals, TaxWorking } from '../tax';
import type { ThrWorking } from '../thr';
import type { TaxLine } from './components';
import type { PayslipError, PayslipWarning } from './problems';
import type { ComponentId } from './standard-components';
import type {
  AdvanceWorking,
  ArrearsWorking,
  EnteredWorking,
  NaturaWorking,
  PerDayWorking,
  RetaxedWorking,
  SettlementWorking,
  UnpaidDaysWorking,
  WholeMonthWorking,
} from './workings';

export type Working =
  | WholeMonthWorking
  | ProrationWorking
  | PerDayWorking
  | UnpaidDaysWorking
  | OvertimeWorking
  | SettlementWorking
  | AdvanceWorking
  | EnteredWorking
  | RetaxedWorking
  | NaturaWorking
  | ArrearsWorking<Working>
  | BpjsWorking
  | InstalmentWorking
  | ThrWorking
  | PkwtCompensationWorking
  | ServiceScaleWorking
  | UangPisahWorking
  | LeavePayoutWorking
  | PensionOffsetWorking
  | TaxWorking;

/** Deductions and tax are positive. A negative amount reverses: a refund, pay taken back. */
export interface PayLine extends Explained<Working> {
  componentId: ComponentId;
  section: SlipSection;
  taxLine: TaxLine | null;
  /** The part of the amount that stays off its tax line. */
  taxFree?: Rupiah;
  /** The loan, trip or claim behind the line. */
  refId?: string;
}

/** Every figure adds up across payslips: to the `TaxTotals` of a later run, and to the annual slip's lines. */
export interface SlipTaxTotals extends TaxTotals, Record<TaxLine, Rupiah> {
  /** The tax on `final`. Neither is part of `gross` or `tax`. */
  finalTax: Rupiah;
}

export interface SlipTotals {
  /** All earnings paid in cash. */
  gross: Rupiah;
  /** All deductions but tax, `bpjsEmployee` among them. */
  deductions: Rupiah;
  bpjsEmployee: Rupiah;
  bpjsEmployer: Rupiah;
  /** Without severance, which is taxed apart. */
  taxableGross: Rupiah;
  /** All tax on the slip, that on severance included. Negative for a refund. */
  pph21: Rupiah;
  /** `gross - deductions - pph21` */
  net: Rupiah;
}

export interface Payslip extends SlipTotals {
  /** In the order of `slipSections`. Empty when an error stopped the calculation. */
  lines: PayLine[];
  taxTotals: SlipTaxTotals;
  /** What to report to the tax office for the month so far, and for severance. */
  filing: Filing | null;
  severanceFiling: Filing | null;
  /** Any of these blocks the lock. */
  errors: PayslipError[];
  warnings: PayslipWarning[];
}

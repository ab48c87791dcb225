import type { BasisPoints, Rupiah } from '../money';
import type { LocalDate, Period } from '../time';

export interface WholeMonthWorking {
  kind: 'wholeMonth';
}

export interface PerDayWorking {
  kind: 'perDay';
  parts: { days: number; daily: Rupiah }[];
  dates: readonly LocalDate[];
}

/** Days that are deducted alike. */
export interface UnpaidDays {
  dates: LocalDate[];
  /** Each date counts as half a day. */
  half: boolean;
  monthly: Rupiah;
  daysInMonth: number;
  unpaidRate: BasisPoints;
}

export interface UnpaidDaysWorking {
  kind: 'unpaidDays';
  parts: UnpaidDays[];
  source: string;
}

export interface SettlementWorking {
  kind: 'settlement';
  description: string;
}

export interface EnteredWorking {
  kind: 'entered';
  note?: string;
}

export interface NaturaWorking {
  kind: 'natura';
  value: Rupiah;
  taxable: Rupiah;
  source: string;
}

export interface ArrearsWorking<Cause> {
  kind: 'arrears';
  /** The locked payslip that this line corrects, and its month. */
  slipId: string;
  period: Period;
  owed: Rupiah;
  paid: Rupiah;
  /** The days attended that the difference pays for, or takes back. */
  days?: number;
  /** How `owed` comes about. */
  causes: Cause[];
}

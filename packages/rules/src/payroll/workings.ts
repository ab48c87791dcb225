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
  /** For a daily worker, these two are the day's wage and 1. */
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

export interface AdvanceBalance {
  destination: string;
  advance: Rupiah;
  /** The receipts and per diem of the approved settlement. Null without one. */
  accountedFor: Rupiah | null;
  /** What earlier payslips have deducted. */
  recovered: Rupiah;
  /** Negative when receipts came in after the advance was deducted. */
  remaining: Rupiah;
}

export interface AdvanceWorking extends AdvanceBalance {
  kind: 'advance';
  /** What the ceiling left for it. */
  room: Rupiah;
  source: string;
}

export interface EnteredWorking {
  kind: 'entered';
  note?: string;
}

/** One of two lines that cancel out, and move severance that is already paid to another tax line. */
export interface RetaxedWorking {
  kind: 'retaxed';
  isFinal: boolean;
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
  /** The part of an overpayment that the ceiling leaves for later payslips. */
  deferred?: Rupiah;
  /** One of the `movedBackLines`, or the line with which the later month settles their debt. */
  isMovedBack?: true;
  /** How `owed` comes about. */
  causes: Cause[];
}

import type { Phrase } from '../text';
import type { LocalDate } from '../time';

/** Whole or half days. Halves are exact as floats, so they add up without error. */
export type LeaveDays = number & { readonly unit?: 'leaveDays' };

export const dayCountings = ['workingDays', 'calendarDays'] as const;
export type DayCounting = (typeof dayCountings)[number];

export const dayCountingLabels: Record<DayCounting, Phrase> = {
  workingDays: { id: 'Hari kerja', en: 'Working days' },
  calendarDays: { id: 'Hari kalender', en: 'Calendar days' },
};

/** Sickness and maternity pay step down as one unbroken absence goes on; the steps are a legal table. */
export const leavePays = ['full', 'unpaid', 'sickness', 'maternity'] as const;
export type LeavePay = (typeof leavePays)[number];

export const leavePayLabels: Record<LeavePay, Phrase> = {
  full: { id: 'Dibayar penuh', en: 'Paid in full' },
  unpaid: { id: 'Tidak dibayar', en: 'Unpaid' },
  sickness: { id: 'Upah sakit, menurun bertahap', en: 'Sick pay, stepping down' },
  maternity: { id: 'Upah cuti melahirkan, menurun bertahap', en: 'Maternity pay, stepping down' },
};

export const firstYearRules = ['afterTwelveMonths', 'prorated', 'immediate'] as const;
export type FirstYearRule = (typeof firstYearRules)[number];

export const firstYearRuleLabels: Record<FirstYearRule, Phrase> = {
  afterTwelveMonths: { id: 'Penuh setelah 12 bulan bekerja', en: 'In full after 12 months of service' },
  prorated: { id: 'Prorata sejak tanggal masuk', en: 'Prorated from the join date' },
  immediate: { id: 'Penuh sejak tanggal masuk', en: 'In full from the join date' },
};

export interface CarryOver {
  maxDays: LeaveDays;
  /** Carried days lapse at the end of this month of the new year, from 1 to 12. */
  usableThroughMonth: number;
}

/** A balance for each calendar year. */
export interface YearlyQuota {
  kind: 'yearly';
  days: LeaveDays;
  firstYear: FirstYearRule;
  carryOver: CarryOver | null;
}

/** One running balance, topped up after every so many years of service. */
export interface LongServiceQuota {
  kind: 'longService';
  days: LeaveDays;
  everyYears: number;
  inForceFrom: LocalDate;
}

/** No balance: each request is measured alone. */
export interface EventQuota {
  kind: 'perEvent';
  unit: 'days' | 'months';
  /** What the person has a right to. */
  entitled: number;
  /** The most that a doctor's note or an agreement stretches it to; null has no ceiling. */
  longest: number | null;
}

export type BalanceQuota = YearlyQuota | LongServiceQuota;
export type LeaveQuota = BalanceQuota | EventQuota | { kind: 'once' } | { kind: 'none' };

export const quotaKindLabels: Record<LeaveQuota['kind'], Phrase> = {
  yearly: { id: 'Kuota tahunan', en: 'Yearly quota' },
  longService: { id: 'Menurut masa kerja', en: 'By years of service' },
  perEvent: { id: 'Per kejadian', en: 'Per event' },
  once: { id: 'Sekali selama bekerja', en: 'Once per employment' },
  none: { id: 'Tanpa kuota', en: 'No quota' },
};

/** How one type of leave is counted, limited and paid. */
export interface LeavePolicy {
  /** The annual leave of the law: long rest replaces it, a leaver is paid for it, and cuti bersama once drew on it. */
  isAnnual: boolean;
  counting: DayCounting;
  quota: LeaveQuota;
  pay: LeavePay;
  allowsHalfDays: boolean;
  /** A doctor's note, a summons or the like. */
  needsAttachment: boolean;
  onlyFor: 'female' | 'male' | null;
}

export function keepsBalance(quota: LeaveQuota): quota is BalanceQuota {
  return quota.kind === 'yearly' || quota.kind === 'longService';
}

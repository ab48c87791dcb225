import type { ServiceStep } from '../law';
import { exact, roundHalfUp, type Rupiah } from '../money';
import type { Phrase } from '../text';
import {
  addDays,
  addPeriods,
  dateOf,
  earlier,
  monthOf,
  rangeOfPeriod,
  yearOf,
  type DateRange,
  type LocalDate,
  type Period,
} from '../time';

/** The law gives no formula for a part month, so each company picks one of those in common use. */
export const prorationMethods = ['workingDays', 'calendarDays', 'hours'] as const;
export type ProrationMethod = (typeof prorationMethods)[number];

export const prorationMethodLabels: Record<ProrationMethod, Phrase> = {
  workingDays: { id: 'Hari kerja', en: 'Working days' },
  calendarDays: { id: 'Hari kalender', en: 'Calendar days' },
  hours: { id: 'Jam kerja', en: 'Working hours' },
};

export interface PayrollSettings {
  /** The last day of attendance that a month's pay takes in. Null is the month's last day. */
  cutOffDay: number | null;
  /** Null is the month's last day. */
  payDay: number | null;
  prorationMethod: ProrationMethod;
  /** The first month in which the company takes part in DTP. Null if it does not. */
  dtpFrom: Period | null;
  dtpTo: Period | null;
  /** Pays approved overtime only as far as the clock records bear it out. */
  capsOvertime: boolean;
  /** What the company's rules give, in months of wage. The legal floor still applies. */
  uangPisah: ServiceStep[];
}

export const defaultPayrollSettings: PayrollSettings = {
  cutOffDay: null,
  payDay: null,
  prorationMethod: 'workingDays',
  dtpFrom: null,
  dtpTo: null,
  capsOvertime: false,
  uangPisah: [],
};

function dayIn(period: Period, day: number | null): LocalDate {
  const { to } = rangeOfPeriod(period);
  return day === null ? to : earlier(dateOf(yearOf(period), monthOf(period), day), to);
}

export function attendanceWindowOf({ cutOffDay }: Pick<PayrollSettings, 'cutOffDay'>, period: Period): DateRange {
  return { from: addDays(dayIn(addPeriods(period, -1), cutOffDay), 1), to: dayIn(period, cutOffDay) };
}

export function payDateOf({ payDay }: Pick<PayrollSettings, 'payDay'>, period: Period): LocalDate {
  return dayIn(period, payDay);
}

export function takesDtp({ dtpFrom, dtpTo }: PayrollSettings, period: Period): boolean {
  return dtpFrom !== null && dtpFrom <= period && (dtpTo === null || period <= dtpTo);
}

/** `years` are completed years of service, and `wage` is base pay plus fixed allowances. */
export function companyUangPisah({ uangPisah }: PayrollSettings, years: number, wage: Rupiah): Rupiah {
  const months = uangPisah.filter((step) => step.fromYears <= years).at(-1)?.months ?? 0;
  return roundHalfUp(exact(wage).atRate(Math.round(months * 10_000)));
}

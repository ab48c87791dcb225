import { workingDaysPerMonth, type DaysPerWeek } from '../employment';
import { ruleOn, type Law } from '../law';
import { exact, formatDecimal, formatRupiah, roundHalfUp, type Explained, type Rupiah } from '../money';
import { plural, type Phrase } from '../text';
import type { LocalDate } from '../time';

export interface UnusedLeave {
  /** Whole or half days. */
  days: number;
  wage: Rupiah;
  daysPerWeek: DaysPerWeek;
  lastDay: LocalDate;
}

export interface LeavePayoutWorking {
  kind: 'leavePayout';
  days: number;
  wage: Rupiah;
  divisor: number;
  source: string;
}

/** Owed whatever the reason for leaving. The law gives a leave day no price, so we use that of a daily wage. */
export function leavePayout(
  { days, wage, daysPerWeek, lastDay }: UnusedLeave,
  law: Law,
): Explained<LeavePayoutWorking> {
  const divisor = workingDaysPerMonth(daysPerWeek, lastDay, law);
  const { source } = ruleOn(law, 'workingDaysPerMonth', lastDay);
  const halfDayPay = exact(wage).dividedBy(divisor * 2);
  return {
    amount: roundHalfUp(halfDayPay.times(days * 2)),
    working: { kind: 'leavePayout', days, wage, divisor, source },
  };
}

export function explainLeavePayout({ days, wage, divisor }: LeavePayoutWorking): Phrase[] {
  const dayPay = `${formatRupiah(wage)} / ${divisor}`;
  return [
    {
      id: `${formatDecimal(days).id} hari sisa cuti × ${dayPay}`,
      en: `${plural(days, 'day')} of unused leave × ${dayPay}`,
    },
  ];
}

import { completedMonths } from '../employment';
import { ruleOn, type Law } from '../law';
import { sum } from '../lists';
import { exact, formatRupiah, roundHalfUp, type Explained, type Rupiah } from '../money';
import { plural, type Phrase } from '../text';
import { addDays, daysBetween, earlier, formatDateRange, type DateRange, type LocalDate } from '../time';

export interface ThrClaim {
  /** The first day of the holiday of the worker's religion. */
  holiday: LocalDate;
  serviceFrom: LocalDate;
  lastDay: LocalDate | null;
  fixedTerm: boolean;
  /** One month's wage; or, for a daily worker, what each of the last twelve months or fewer paid, to be averaged. */
  wages: readonly Rupiah[];
}

export interface ThrWorking {
  kind: 'thr';
  service: DateRange;
  months: number;
  monthsForFullWage: number;
  wages: readonly Rupiah[];
  source: string;
}

/** Null for someone who left too early to be owed any. */
export function thrPay(claim: ThrClaim, law: Law): Explained<ThrWorking> | null {
  const { holiday, serviceFrom, lastDay, fixedTerm, wages } = claim;
  const { value: terms, source } = ruleOn(law, 'thrTerms', holiday);
  const { monthsForFullWage, leaverDaysBefore } = terms;
  const service = { from: serviceFrom, to: earlier(holiday, lastDay ?? holiday) };
  if (daysBetween(service.to, holiday) > (fixedTerm ? 0 : leaverDaysBefore)) return null;

  const months = completedMonths(service);
  const share = exact(Math.min(months, monthsForFullWage)).dividedBy(monthsForFullWage);
  return {
    amount: roundHalfUp(share.times(sum(wages)).dividedBy(wages.length)),
    working: { kind: 'thr', service, months, monthsForFullWage, wages, source },
  };
}

export function thrDueDate(holiday: LocalDate, law: Law): LocalDate {
  return addDays(holiday, -ruleOn(law, 'thrTerms', holiday).value.dueDaysBefore);
}

export function explainThr({ service, months, monthsForFullWage, wages }: ThrWorking): Phrase[] {
  const total = formatRupiah(sum(wages));
  const wage = wages.length === 1 ? total : `${total} / ${wages.length}`;
  const dates = formatDateRange(service);
  const steps = [
    months < monthsForFullWage
      ? {
          id: `${months} bulan / ${monthsForFullWage} × ${wage}`,
          en: `${plural(months, 'month')} / ${monthsForFullWage} × ${wage}`,
        }
      : { id: `Satu bulan upah: ${wage}`, en: `One month's wage: ${wage}` },
    { id: `Masa kerja ${dates.id}.`, en: `Service runs ${dates.en}.` },
  ];
  const averaged = {
    id: `Upah sebulan adalah rata-rata ${wages.length} bulan terakhir.`,
    en: `The month's wage is the average of the last ${wages.length} months.`,
  };
  return wages.length === 1 ? steps : [...steps, averaged];
}

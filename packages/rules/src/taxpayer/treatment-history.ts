import { addPeriods, monthOf, periodsBetween, yearOf, type Period } from '../time';
import { hasAnnualSlip, type TaxTreatment } from './treatments';

export interface EarlierTreatment {
  treatment: TaxTreatment;
  /** Its last tax month. */
  until: Period;
}

export interface TreatmentHistory {
  /** In order. */
  earlierTreatments: readonly EarlierTreatment[];
  /** Holds in every month after those. */
  taxTreatment: TaxTreatment;
}

export function treatmentIn(period: Period, { earlierTreatments, taxTreatment }: TreatmentHistory): TaxTreatment {
  return earlierTreatments.find(({ until }) => period <= until)?.treatment ?? taxTreatment;
}

/** What comes before a treatment that is to hold from a month on. It replaces whatever was set for later months. */
export function treatmentsBefore(from: Period, next: TaxTreatment, history: TreatmentHistory): EarlierTreatment[] {
  const until = addPeriods(from, -1);
  const spans = [
    ...history.earlierTreatments.filter((span) => span.until < until),
    { treatment: treatmentIn(until, history), until },
  ];
  return spans.filter(({ treatment }, n) => treatment !== (spans[n + 1]?.treatment ?? next));
}

/** The first month as a pegawai tetap of someone who begins the year as another kind of recipient. */
export function statusStartIn(year: number, history: TreatmentHistory): Period | undefined {
  const first = periodsBetween(`${year}-01`, `${year}-12`).find((month) => hasAnnualSlip(treatmentIn(month, history)));
  return first === `${year}-01` ? undefined : first;
}

/** The last month as a pegawai tetap of someone who ends the year as another kind of recipient. */
export function statusEndIn(year: number, history: TreatmentHistory): Period | undefined {
  const ended = history.earlierTreatments.filter(
    ({ treatment, until }) => hasAnnualSlip(treatment) && yearOf(until) === year,
  );
  return ended.length === 0 || hasAnnualSlip(treatmentIn(`${year}-12`, history)) ? undefined : ended.at(-1)?.until;
}

/** Whether the present treatment starts an annual slip in a year that already has one. */
export function startsSecondAnnualSlip({ earlierTreatments, taxTreatment }: TreatmentHistory): boolean {
  const last = earlierTreatments.at(-1)?.until;
  if (!last || !hasAnnualSlip(taxTreatment) || monthOf(last) === 12) return false;
  return earlierTreatments.some(({ treatment, until }) => hasAnnualSlip(treatment) && yearOf(until) === yearOf(last));
}

/** Tax residence ends with the status, so that year is annualised (PMK 168/2023 Pasal 15(3)). */
export function becomesNonResidentIn(year: number, history: TreatmentHistory): boolean {
  const last = statusEndIn(year, history);
  return last !== undefined && treatmentIn(addPeriods(last, 1), history) === 'nonResident';
}

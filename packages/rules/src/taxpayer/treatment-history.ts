import { addPeriods, monthOf, yearOf, type Period } from '../time';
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

/** The history as it was before the present treatment was set. */
export function withoutLastChange(history: TreatmentHistory): TreatmentHistory {
  const last = history.earlierTreatments.at(-1);
  return last ? { earlierTreatments: history.earlierTreatments.slice(0, -1), taxTreatment: last.treatment } : history;
}

/** Whether the present treatment starts an annual slip in a year that already has one. */
export function startsSecondAnnualSlip({ earlierTreatments, taxTreatment }: TreatmentHistory): boolean {
  const last = earlierTreatments.at(-1)?.until;
  if (!last || !hasAnnualSlip(taxTreatment) || monthOf(last) === 12) return false;
  return earlierTreatments.some(({ treatment, until }) => hasAnnualSlip(treatment) && yearOf(until) === yearOf(last));
}

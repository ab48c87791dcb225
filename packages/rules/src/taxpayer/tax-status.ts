import { addPeriods, monthOf, periodOf, periodsBetween, yearOf, type LocalDate, type Period } from '../time';
import { treatmentIn, type TreatmentHistory } from './treatment-history';
import { hasAnnualSlip, type TaxTreatment } from './treatments';

export interface TaxedEmployment extends TreatmentHistory {
  joinDate: LocalDate;
  endDate: LocalDate | null;
}

/** What kind of recipient someone is in a month, and where their tax year starts and ends. */
export interface TaxStatus {
  treatment: TaxTreatment;
  /** The first month worked for this employer, in whatever year, or else the year's `statusStartIn`. */
  joinPeriod: Period;
  /** The month of the last day worked. */
  exitPeriod: Period | null;
  /** The last month as a pegawai tetap, for someone who stays on this year as another kind of recipient. */
  statusEndPeriod?: Period;
  /** They are a non-resident in the month just before or just after those of the annual slip. */
  changesResidence?: true;
}

/** The month in which someone who was another kind of recipient here becomes a pegawai tetap, if it is in the year. */
export function statusStartIn(year: number, person: TaxedEmployment): Period | undefined {
  if (person.earlierTreatments.length === 0) return undefined;
  const joined = periodOf(person.joinDate);
  const isAnnual = (month: Period) => hasAnnualSlip(treatmentIn(month, person));
  const first = periodsBetween(`${year}-01`, `${year}-12`).find((month) => month >= joined && isAnnual(month));
  return first && first > joined && !isAnnual(addPeriods(first, -1)) ? first : undefined;
}

function statusEndIn(year: number, history: TreatmentHistory): Period | undefined {
  if (hasAnnualSlip(treatmentIn(`${year}-12`, history))) return undefined;
  const ended = history.earlierTreatments.filter(
    (span) => hasAnnualSlip(span.treatment) && yearOf(span.until) === year,
  );
  return ended.at(-1)?.until;
}

export function taxStatusIn(period: Period, person: TaxedEmployment): TaxStatus {
  const [treatment, exitPeriod] = [treatmentIn(period, person), person.endDate && periodOf(person.endDate)];
  const [start, end] = [statusStartIn(yearOf(period), person), statusEndIn(yearOf(period), person)];
  const isAbroadIn = (month: Period) => treatmentIn(month, person) === 'nonResident';
  const arrives = start !== undefined && monthOf(start) > 1 && isAbroadIn(addPeriods(start, -1));
  const departs = end !== undefined && end <= (exitPeriod ?? end) && isAbroadIn(addPeriods(end, 1));
  return {
    treatment,
    joinPeriod: start && hasAnnualSlip(treatment) ? start : periodOf(person.joinDate),
    exitPeriod,
    statusEndPeriod: end,
    changesResidence: arrives || departs || undefined,
  };
}

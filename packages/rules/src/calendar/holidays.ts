import type { Phrase } from '../text';
import { addDays, weekdayOf, yearOf, type LocalDate } from '../time';
import type { Religion } from '../worker';

export const holidayKinds = ['national', 'regional', 'cutiBersama', 'company'] as const;
export type HolidayKind = (typeof holidayKinds)[number];

export const holidayKindLabels: Record<HolidayKind, Phrase> = {
  national: { id: 'Libur nasional', en: 'National holiday' },
  regional: { id: 'Libur daerah', en: 'Regional holiday' },
  cutiBersama: { id: 'Cuti bersama', en: 'Collective leave' },
  company: { id: 'Libur perusahaan', en: 'Company day off' },
};

export interface Holiday {
  date: LocalDate;
  kind: HolidayKind;
  name: Phrase;
  /** The religions whose THR is counted up to this day. */
  thrFor: readonly Religion[];
  /** The decree that set it; null for a day that the company entered. */
  source: string | null;
}

const FRIDAY = 5;

/** Only these earn holiday overtime. Regional ones count: PP 35/2021, elucidation of Pasal 26. */
export function isOfficialHoliday({ kind }: Holiday): boolean {
  return kind === 'national' || kind === 'regional';
}

/** The days on which a company closes. Cuti bersama is its own choice. */
export function observedHolidays(holidays: readonly Holiday[], company: { observesCutiBersama: boolean }): Holiday[] {
  return holidays.filter(({ kind }) => kind !== 'cutiBersama' || company.observesCutiBersama);
}

/** Null while that year's holidays are not known. */
export function thrHolidayIn(holidays: readonly Holiday[], year: number, religion: Religion): Holiday | null {
  return holidays.find(({ date, thrFor }) => thrFor.includes(religion) && yearOf(date) === year) ?? null;
}

/** Where a deadline moves to: the date itself, or the next Monday to Friday that is no holiday. */
export function workingDayOnOrAfter(date: LocalDate, holidays: readonly Holiday[]): LocalDate {
  const closed = weekdayOf(date) > FRIDAY || holidays.some((holiday) => holiday.date === date);
  return closed ? workingDayOnOrAfter(addDays(date, 1), holidays) : date;
}

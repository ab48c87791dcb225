import type { DaysPerWeek } from '../employment';
import { ruleOn, type Law, type OvertimeBand } from '../law';
import type { Phrase } from '../text';
import type { LocalDate, Minutes } from '../time';

/** Cuti bersama is no official holiday, so it counts as a workday. */
export const overtimeDayKinds = ['workday', 'restDay', 'holiday', 'holidayOnShortestDay'] as const;
export type OvertimeDayKind = (typeof overtimeDayKinds)[number];

export const overtimeDayKindLabels: Record<OvertimeDayKind, Phrase> = {
  workday: { id: 'Hari kerja', en: 'Working day' },
  restDay: { id: 'Hari istirahat', en: 'Rest day' },
  holiday: { id: 'Hari libur resmi', en: 'Public holiday' },
  holidayOnShortestDay: { id: 'Libur resmi pada hari kerja terpendek', en: 'Public holiday on the shortest day' },
};

/** All of one date's overtime. Bands restart each day, so two requests on a date must be added up first. */
export interface OvertimeDay {
  date: LocalDate;
  kind: OvertimeDayKind;
  minutes: Minutes;
}

export function bandsOf({ date, kind }: OvertimeDay, daysPerWeek: DaysPerWeek, law: Law): OvertimeBand[] {
  const bands = ruleOn(law, 'overtimeBands', date).value;
  if (kind === 'workday') return bands.workday;
  if (daysPerWeek === 5) return bands.dayOffFiveDayWeek;
  return kind === 'holidayOnShortestDay' ? bands.holidayOnShortestDay : bands.dayOffSixDayWeek;
}

import type { DaysPerWeek } from '../employment';
import { sumBy } from '../lists';
import { addDays, daysBetween, type LocalDate, type Minutes } from '../time';
import { workingMinutes, type Shift } from './shifts';

/** A fixed week and a rotation are the same thing: a cycle of days that repeats. */
export interface WorkSchedule {
  /** Picks the overtime bands and the divisor of a day's wage, so a rotation needs it too. */
  daysPerWeek: DaysPerWeek;
  /** One entry a day; null is a rest day. */
  cycle: readonly (Shift | null)[];
  /** Any date on which the cycle is at its first entry. It repeats before that date too. */
  anchor: LocalDate;
  /** For work that never stops, such as a ward or a furnace: a holiday does not cancel the shift. */
  worksOnHolidays: boolean;
  /** What it was before each edit, oldest first, so that new hours leave past days alone. */
  superseded?: readonly SupersededSchedule[];
}

export type SupersededSchedule = Omit<WorkSchedule, 'superseded'> & { until: LocalDate };

export function scheduleAsOf(schedule: WorkSchedule, date: LocalDate): WorkSchedule {
  return schedule.superseded?.find(({ until }) => date <= until) ?? schedule;
}

/** The earlier versions to keep when new hours start on a date. Any change from that date on is dropped. */
export function supersededFrom(schedule: WorkSchedule, from: LocalDate): SupersededSchedule[] {
  const until = addDays(from, -1);
  const { daysPerWeek, cycle, anchor, worksOnHolidays } = scheduleAsOf(schedule, until);
  const older = (schedule.superseded ?? []).filter((version) => version.until < until);
  return [...older, { daysPerWeek, cycle, anchor, worksOnHolidays, until }];
}

/** UU 27/2026 Pasal 115. */
export const LEGAL_WEEK: Minutes = 40 * 60;

/** On average, where the cycle is not a week long. */
export function weeklyMinutes(cycle: WorkSchedule['cycle']): Minutes {
  return Math.round((sumBy(cycle, (shift) => (shift ? workingMinutes(shift) : 0)) * 7) / cycle.length);
}

/** The anchor of a seven-day cycle that is listed from Monday. */
export const A_MONDAY: LocalDate = '2024-01-01';

const eightHours: Shift = { name: 'Normal', start: '08:00', end: '17:00', breakMinutes: 60, lateToleranceMinutes: 0 };
const sevenHours: Shift = { ...eightHours, end: '16:00' };
const fiveHours: Shift = { ...eightHours, end: '13:30', breakMinutes: 30 };

/** Forty hours, from Monday to Friday or from Monday to Saturday. */
export const standardSchedules: Record<DaysPerWeek, WorkSchedule> = {
  5: {
    daysPerWeek: 5,
    cycle: [eightHours, eightHours, eightHours, eightHours, eightHours, null, null],
    anchor: A_MONDAY,
    worksOnHolidays: false,
  },
  6: {
    daysPerWeek: 6,
    cycle: [sevenHours, sevenHours, sevenHours, sevenHours, sevenHours, fiveHours, null],
    anchor: A_MONDAY,
    worksOnHolidays: false,
  },
};

/** For anyone who has been assigned none. */
export const defaultSchedule = standardSchedules[5];

export function shiftOn({ cycle, anchor }: WorkSchedule, date: LocalDate): Shift | null {
  return cycle.at(daysBetween(anchor, date) % cycle.length) ?? null;
}

/** Only a six-day week has a shortest day, and only if its days differ in length. */
export function isShortestShift({ daysPerWeek, cycle }: WorkSchedule, shift: Shift | null): boolean {
  if (daysPerWeek !== 6 || !shift) return false;
  const lengths = cycle.filter((other) => other !== null).map(workingMinutes);
  const length = workingMinutes(shift);
  return length <= Math.min(...lengths) && length < Math.max(...lengths);
}

import type { DaysPerWeek } from '../employment';
import type { OvertimeDayKind } from '../overtime';
import { datesIn, type DateRange, type LocalDate } from '../time';
import { isOfficialHoliday, type Holiday } from './holidays';
import { isShortestShift, shiftOn, type WorkSchedule } from './schedules';
import type { Shift } from './shifts';

/** One date in one person's calendar. Read-only, because people on the same schedule share it. */
export interface CalendarDay {
  readonly date: LocalDate;
  /** The shift that starts on this date; null on a rest day. A holiday keeps it, as proration counts that day. */
  readonly shift: Shift | null;
  /** A holiday, or a cuti bersama that the company observes. */
  readonly holiday: Holiday | null;
  /** The person is expected at work: there is a shift, and no holiday cancels it. */
  readonly scheduled: boolean;
  readonly daysPerWeek: DaysPerWeek;
  /** The short day of a six-day week, usually Saturday. */
  readonly shortestDay: boolean;
}

/** One person's consecutive days, in order. */
export type Calendar = readonly CalendarDay[];

/** UU 27/2026 Pasal 116(2) and 125. Cuti bersama is no official holiday, so it leaves the kind as it was. */
export function overtimeDayKind({ shift, holiday, shortestDay }: CalendarDay): OvertimeDayKind {
  if (holiday && isOfficialHoliday(holiday)) return shortestDay ? 'holidayOnShortestDay' : 'holiday';
  return shift ? 'workday' : 'restDay';
}

export function dayOnSchedule(schedule: WorkSchedule, date: LocalDate, holiday: Holiday | null): CalendarDay {
  const shift = shiftOn(schedule, date);
  return {
    date,
    shift,
    holiday,
    scheduled: shift !== null && (holiday === null || schedule.worksOnHolidays),
    daysPerWeek: schedule.daysPerWeek,
    shortestDay: isShortestShift(schedule, shift),
  };
}

/** The calendar of someone who keeps to one schedule. `holidays` are the observed ones. */
export function scheduleCalendar(schedule: WorkSchedule, range: DateRange, holidays: readonly Holiday[]): Calendar {
  return datesIn(range).map((date) => dayOnSchedule(schedule, date, holidayOn(holidays, date)));
}

/** Of two on one date the official one wins, since it decides overtime pay. */
function holidayOn(holidays: readonly Holiday[], date: LocalDate): Holiday | null {
  const onDate = holidays.filter((holiday) => holiday.date === date);
  return onDate.find(isOfficialHoliday) ?? onDate[0] ?? null;
}

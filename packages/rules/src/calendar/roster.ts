import { groupBy, unique } from '../lists';
import { addDays, covers, datesIn, type DateRange, type LocalDate } from '../time';
import { scheduleFinder, type PlacedEmployee, type ScheduleAssignment } from './assignments';
import { dayOnSchedule, scheduleCalendar, type Calendar, type CalendarDay } from './days';
import { observedHolidays, type Holiday } from './holidays';
import type { WorkSchedule } from './schedules';
import type { Shift } from './shifts';

/** One cell of the roster: it replaces the schedule for one person on one date, holiday or not. */
export interface RosterException {
  employeeId: string;
  date: LocalDate;
  /** Null gives the day off. */
  shift: Shift | null;
}

/** Everything that decides who works when in one company. */
export interface Roster {
  holidays: readonly Holiday[];
  observesCutiBersama: boolean;
  /** Assignments of the same schedule should hold the same object: its days are then worked out once. */
  assignments: readonly ScheduleAssignment[];
  exceptions: readonly RosterException[];
}

export type CalendarFinder = (employee: PlacedEmployee) => Calendar;

/** Prepares a range once, then gives anyone's calendar. Those who keep to one schedule get the very same array. */
export function calendarFinder(roster: Roster, range: DateRange): CalendarFinder {
  return calendarFinderByHolidays(roster, range)(observedHolidays(roster.holidays, roster));
}

/** For locations that share a roster and differ in the holidays that they observe. */
export function calendarFinderByHolidays(
  roster: Pick<Roster, 'assignments' | 'exceptions'>,
  range: DateRange,
): (observed: readonly Holiday[]) => CalendarFinder {
  const scheduleOf = scheduleFinder(roster.assignments);
  const exceptionsByEmployee = groupBy(roster.exceptions, ({ employeeId }) => employeeId);
  const turningDates = turningDatesOf(roster.assignments, range);

  function calendarOf(employee: PlacedEmployee, sharedCalendar: (schedule: WorkSchedule) => Calendar): Calendar {
    const firstSchedule = scheduleOf(employee, range.from);
    const shared = sharedCalendar(firstSchedule);
    const exceptions = exceptionsByEmployee.get(employee.employeeId);
    const isUnchangedOn = (date: LocalDate) => scheduleOf(employee, date) === firstSchedule;
    const staysPut = employee.placements.every(
      (placement) => covers(placement, range.from) && covers(placement, range.to),
    );
    if (!exceptions && (staysPut ? turningDates : datesIn(range)).every(isUnchangedOn)) return shared;

    return shared.map((day) => {
      const schedule = scheduleOf(employee, day.date);
      const usual = schedule === firstSchedule ? day : dayOnSchedule(schedule, day.date, day.holiday);
      const exception = exceptions?.find(({ date }) => date === day.date);
      return exception ? withException(usual, exception) : usual;
    });
  }

  return (observed) => {
    const sharedCalendar = calendarPerSchedule(range, observed);
    return (employee) => calendarOf(employee, sharedCalendar);
  };
}

/** The only dates on which the schedule of someone who stays in one place can change. */
function turningDatesOf(assignments: readonly ScheduleAssignment[], range: DateRange): LocalDate[] {
  const versions = unique(assignments.map(({ schedule }) => schedule)).flatMap(({ superseded }) => superseded ?? []);
  const lastDays = assignments.map(({ to }) => to).concat(versions.map(({ until }) => until));
  const daysAfter = unique(lastDays).flatMap((date) => (date && date < range.to ? [addDays(date, 1)] : []));
  return unique([...assignments.map(({ from }) => from), ...daysAfter]).filter((date) => covers(range, date));
}

function calendarPerSchedule(range: DateRange, holidays: readonly Holiday[]): (schedule: WorkSchedule) => Calendar {
  const calendars = new Map<WorkSchedule, Calendar>();
  return (schedule) => {
    const calendar = calendars.get(schedule) ?? scheduleCalendar(schedule, range, holidays);
    calendars.set(schedule, calendar);
    return calendar;
  };
}

function withException(day: CalendarDay, { shift }: RosterException): CalendarDay {
  // A holiday that is already off keeps its shift, which proration counts.
  if (!shift && !day.scheduled) return day;
  return { ...day, shift, scheduled: shift !== null };
}

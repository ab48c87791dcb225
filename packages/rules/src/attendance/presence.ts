import { crossesMidnight, shiftLength, type Calendar, type CalendarDay } from '../calendar';
import type { DayPart, LeaveDay } from '../leave';
import { covers, localDateAt, type DateRange, type Instant, type LocalDate } from '../time';
import { minutesIntoShift, type ZonedCalendar } from './shift-edges';

/** What is expected of someone. People on one schedule in one place share it. */
export interface Duty extends ZonedCalendar {
  calendar: Calendar;
  now: Instant;
  employment: { from: LocalDate; to: LocalDate | null };
  /** The day the company started attendance. Null if it has not, or if this person need not clock. */
  mustClockFrom: LocalDate | null;
}

export interface TimeAway {
  /** Approved leave of every type. */
  leave: readonly LeaveDay[];
  /** Approved business trips. */
  trips: readonly DateRange[];
}

/** Everything about one person's days except their clocks. */
export interface AttendanceFacts extends Duty, TimeAway {}

/** How a day stands before its clock times are looked at. */
export type Presence =
  'attended' | 'absent' | 'leave' | 'trip' | 'holiday' | 'restDay' | 'notYet' | 'notRequired' | 'notEmployed';

/**
 * The one rule for who was absent. History, reports and payroll all go through it.
 * It takes the duty, then the day, then the person, so that what thousands share is worked out once.
 */
export function presenceRule(duty: Duty): (day: CalendarDay) => (away: TimeAway, clocked: boolean) => Presence {
  const today = localDateAt(duty.now, duty.zone);
  return (day) => {
    const { date, scheduled } = day;
    const isEmployed = covers(duty.employment, date);
    const coversDay = (trip: DateRange) => covers(trip, date);
    let withoutClock: Presence | undefined;
    return ({ leave, trips }, clocked) => {
      if (!isEmployed) return 'notEmployed';
      if (leavePartOn(leave, date) === 'whole') return 'leave';
      if (scheduled && trips.some(coversDay)) return 'trip';
      return clocked ? 'attended' : (withoutClock ??= presenceWithoutClock(day, duty, today));
    };
  };
}

function presenceWithoutClock(day: CalendarDay, duty: Duty, today: LocalDate): Presence {
  if (!day.scheduled) return day.holiday ? 'holiday' : 'restDay';
  if (duty.mustClockFrom === null || day.date < duty.mustClockFrom) return 'notRequired';
  return day.date >= today || nightShiftGoesOn(day, duty) ? 'notYet' : 'absent';
}

/** With a record, on a trip, or on a scheduled day on which the person need not clock. */
export const countsAsAttended = (presence: Presence): boolean =>
  presence === 'attended' || presence === 'trip' || presence === 'notRequired';

/** Two requests may each hold half of a day. */
export function leavePartOn(leave: readonly LeaveDay[], date: LocalDate): DayPart | null {
  let found: DayPart | null = null;
  for (const day of leave) if (day.date === date) found = found && found !== day.part ? 'whole' : day.part;
  return found;
}

function nightShiftGoesOn({ date, shift }: CalendarDay, { now, zone }: Duty): boolean {
  return shift !== null && crossesMidnight(shift) && minutesIntoShift(now, date, shift, zone) < shiftLength(shift);
}

import { crossesMidnight, shiftLength, type Calendar, type CalendarDay } from '../calendar';
import type { DayPart, LeaveDay } from '../leave';
import { covers, localDateAt, type DateRange, type Instant, type LocalDate } from '../time';
import { minutesIntoShift, type ZonedCalendar } from './shift-edges';

/** Everything about one person's days except their clocks. */
export interface AttendanceFacts extends ZonedCalendar {
  calendar: Calendar;
  now: Instant;
  employment: { from: LocalDate; to: LocalDate | null };
  /** The day the company started attendance. Null if it has not, or if this person need not clock. */
  mustClockFrom: LocalDate | null;
  /** Approved leave of every type. */
  leave: readonly LeaveDay[];
  /** Approved business trips. */
  trips: readonly DateRange[];
}

/** How a day stands before its clock times are looked at. */
export type Presence =
  'attended' | 'absent' | 'leave' | 'trip' | 'holiday' | 'restDay' | 'notYet' | 'notRequired' | 'notEmployed';

/** The one rule for who was absent. History, reports and payroll all go through it. */
export function presenceRule(facts: AttendanceFacts): (day: CalendarDay, clocked: boolean) => Presence {
  const { employment, mustClockFrom, leave, trips } = facts;
  const today = localDateAt(facts.now, facts.zone);
  return (day, clocked) => {
    const { date, scheduled, holiday } = day;
    if (!covers(employment, date)) return 'notEmployed';
    if (leavePartOn(leave, date) === 'whole') return 'leave';
    if (scheduled && trips.some((trip) => covers(trip, date))) return 'trip';
    if (clocked) return 'attended';
    if (!scheduled) return holiday ? 'holiday' : 'restDay';
    if (mustClockFrom === null || date < mustClockFrom) return 'notRequired';
    return date >= today || nightShiftGoesOn(day, facts) ? 'notYet' : 'absent';
  };
}

/** Two requests may each hold half of a day. */
export function leavePartOn(leave: readonly LeaveDay[], date: LocalDate): DayPart | null {
  const first = leave.find((day) => day.date === date);
  if (!first) return null;
  return leave.some((day) => day.date === date && day.part !== first.part) ? 'whole' : first.part;
}

function nightShiftGoesOn({ date, shift }: CalendarDay, { now, zone }: AttendanceFacts): boolean {
  return shift !== null && crossesMidnight(shift) && minutesIntoShift(now, date, shift, zone) < shiftLength(shift);
}

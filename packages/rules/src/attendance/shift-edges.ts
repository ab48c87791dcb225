import { shiftLength, type CalendarDay, type Shift } from '../calendar';
import {
  addMinutes,
  daysBetween,
  instantAt,
  localDateAt,
  minutesBetween,
  type Instant,
  type LocalDate,
  type Minutes,
  type TimeZone,
} from '../time';
import type { ClockKind } from './clocks';

type ShiftDay = Pick<CalendarDay, 'date' | 'shift'>;

/** A person's calendar, from the day before their clocks to the day after, and the zone of their site. */
export interface ZonedCalendar {
  calendar: readonly ShiftDay[];
  zone: TimeZone;
}

/** The start (`in`) or the end (`out`) of a shift, seen from some moment. */
export interface ShiftEdge {
  date: LocalDate;
  kind: ClockKind;
  away: Minutes;
}

// The four hours of overtime that a day may have, and one to spare.
const REACH: Minutes = 5 * 60;

const SMALL_HOURS: Minutes = 4 * 60;

/** Negative before the shift starts. */
export function minutesIntoShift(at: Instant, date: LocalDate, shift: Shift, zone: TimeZone): Minutes {
  return minutesBetween(instantAt(date, shift.start, zone), at);
}

/** The starts that someone could be arriving for and the ends that they could be leaving at, nearest first. */
export function edgesNear(at: Instant, { calendar, zone }: ZonedCalendar): ShiftEdge[] {
  return daysAround(localDateAt(at, zone), calendar)
    .flatMap((day) => edgesOf(day, at, zone))
    .sort((a, b) => a.away - b.away);
}

/** With no shift in reach, whoever leaves in the small hours is finishing the day before. */
export function dateOfLeaving(at: Instant, zone: TimeZone): LocalDate {
  return localDateAt(addMinutes(at, -SMALL_HOURS), zone);
}

function daysAround(date: LocalDate, calendar: readonly ShiftDay[]): ShiftDay[] {
  const index = daysBetween(calendar[0]?.date ?? date, date);
  return calendar.slice(Math.max(index - 1, 0), Math.max(index + 2, 0));
}

function edgesOf({ date, shift }: ShiftDay, at: Instant, zone: TimeZone): ShiftEdge[] {
  if (!shift) return [];
  const sinceStart = minutesIntoShift(at, date, shift, zone);
  const sinceEnd = sinceStart - shiftLength(shift);
  const edges: ShiftEdge[] = [];
  if (sinceStart >= -REACH && sinceEnd < 0) edges.push({ date, kind: 'in', away: Math.abs(sinceStart) });
  if (sinceStart > 0 && sinceEnd <= REACH) edges.push({ date, kind: 'out', away: Math.abs(sinceEnd) });
  return edges;
}

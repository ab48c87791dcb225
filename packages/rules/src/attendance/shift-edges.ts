import { shiftLength, type CalendarDay, type Shift } from '../calendar';
import {
  addMinutes,
  daysBetween,
  instantAt,
  localDateAt,
  minuteOfDay,
  MINUTES_PER_DAY,
  minutesBetween,
  timeZones,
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

const EPOCH: LocalDate = '1970-01-01';

// A machine's log asks this half a million times, so moments are plain numbers here: minutes on the wall since 1970.
const epochs = Object.fromEntries(timeZones.map((zone) => [zone, instantAt(EPOCH, '00:00', zone)])) as Record<
  TimeZone,
  Instant
>;
const wallMinutes = (at: Instant, zone: TimeZone): Minutes => minutesBetween(epochs[zone], at);
const startOf = (date: LocalDate, { start }: Shift): Minutes =>
  daysBetween(EPOCH, date) * MINUTES_PER_DAY + minuteOfDay(start);

/** Negative before the shift starts. */
export function minutesIntoShift(at: Instant, date: LocalDate, shift: Shift, zone: TimeZone): Minutes {
  return wallMinutes(at, zone) - startOf(date, shift);
}

/** The starts that someone could be arriving for and the ends that they could be leaving at, nearest first. */
export function edgesNear(at: Instant, { calendar, zone }: ZonedCalendar): ShiftEdge[] {
  const moment = wallMinutes(at, zone);
  const index = Math.floor(moment / MINUTES_PER_DAY) - daysBetween(EPOCH, calendar[0]?.date ?? EPOCH);
  const edges: ShiftEdge[] = [];
  for (const day of calendar.slice(Math.max(index - 1, 0), Math.max(index + 2, 0))) edges.push(...edgesOf(day, moment));
  return edges.sort((a, b) => a.away - b.away);
}

/** With no shift in reach, whoever leaves in the small hours is finishing the day before. */
export function dateOfLeaving(at: Instant, zone: TimeZone): LocalDate {
  return localDateAt(addMinutes(at, -SMALL_HOURS), zone);
}

function edgesOf({ date, shift }: ShiftDay, moment: Minutes): ShiftEdge[] {
  if (!shift) return [];
  const sinceStart = moment - startOf(date, shift);
  const sinceEnd = sinceStart - shiftLength(shift);
  const edges: ShiftEdge[] = [];
  if (sinceStart >= -REACH && sinceEnd < 0) edges.push({ date, kind: 'in', away: Math.abs(sinceStart) });
  if (sinceStart > 0 && sinceEnd <= REACH) edges.push({ date, kind: 'out', away: Math.abs(sinceEnd) });
  return edges;
}

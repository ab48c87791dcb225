import {
  addMinutes,
  instantAt,
  minuteOfDay,
  MINUTES_PER_DAY,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Minutes,
  type TimeZone,
} from '../time';

/** Overtime belongs to the date on which it starts. An end before the start is on the next day. */
export interface OvertimeHours {
  date: LocalDate;
  start: LocalTime;
  end: LocalTime;
}

export function overtimeLength({ start, end }: Omit<OvertimeHours, 'date'>): Minutes {
  return (minuteOfDay(end) - minuteOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function overtimeSpan(hours: OvertimeHours, zone: TimeZone): { from: Instant; to: Instant } {
  const from = instantAt(hours.date, hours.start, zone);
  return { from, to: addMinutes(from, overtimeLength(hours)) };
}

/** Both are on one person's wall clock, so any zone compares them alike. One may start as the other ends. */
export function hoursOverlap(a: OvertimeHours, b: OvertimeHours): boolean {
  const [first, second] = [overtimeSpan(a, 'WIB'), overtimeSpan(b, 'WIB')];
  return first.from < second.to && second.from < first.to;
}

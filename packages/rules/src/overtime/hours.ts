import {
  addMinutes,
  formatTime,
  instantAt,
  minutesUntil,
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

export function overtimeMinutes({
  start,
  end,
  breakMinutes,
}: OvertimeHours & { breakMinutes: Minutes | null }): Minutes {
  return minutesUntil(start, end) - (breakMinutes ?? 0);
}

export function overtimeSpan({ date, start, end }: OvertimeHours, zone: TimeZone): { from: Instant; to: Instant } {
  const from = instantAt(date, start, zone);
  return { from, to: addMinutes(from, minutesUntil(start, end)) };
}

/** Both are on one person's wall clock, so any zone compares them alike. One may start as the other ends. */
export function hoursOverlap(a: OvertimeHours, b: OvertimeHours): boolean {
  const [first, second] = [overtimeSpan(a, 'WIB'), overtimeSpan(b, 'WIB')];
  return first.from < second.to && second.from < first.to;
}

/** `17.00–20.30` */
export function formatHours({ start, end }: OvertimeHours): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

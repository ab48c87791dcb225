import { dateOf, type LocalDate } from './dates';

/** A moment, as `Date.toISOString` writes it. Compare with `<` and `===`. */
export type Instant = string & { readonly unit?: 'instant' };

/** `HH:MM` on the wall clock. */
export type LocalTime = string & { readonly unit?: 'localTime' };

export type Minutes = number & { readonly unit?: 'minutes' };

export const MINUTES_PER_DAY: Minutes = 1440;

export const timeZones = ['WIB', 'WITA', 'WIT'] as const;
export type TimeZone = (typeof timeZones)[number];

export const MINUTE_MS = 60_000;

// Indonesia has no daylight saving.
const utcOffsets: Record<TimeZone, Minutes> = { WIB: 420, WITA: 480, WIT: 540 };

export function addMinutes(instant: Instant, minutes: Minutes): Instant {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

/** Seconds count as a fraction. */
export function minutesBetween(from: Instant, to: Instant): Minutes {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

export function localDateAt(instant: Instant, zone: TimeZone): LocalDate {
  const wall = new Date(Date.parse(instant) + utcOffsets[zone] * MINUTE_MS);
  return dateOf(wall.getUTCFullYear(), wall.getUTCMonth() + 1, wall.getUTCDate());
}

export function localTimeAt(instant: Instant, zone: TimeZone): LocalTime {
  return addMinutes(instant, utcOffsets[zone]).slice(11, 16);
}

export function instantAt(date: LocalDate, time: LocalTime, zone: TimeZone): Instant {
  return addMinutes(`${date}T${time}Z`, -utcOffsets[zone]);
}

export function minuteOfDay(time: LocalTime): Minutes {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Until the wall clock next shows `end`, which may be tomorrow. Zero for the same time. */
export function minutesUntil(start: LocalTime, end: LocalTime): Minutes {
  return (minuteOfDay(end) - minuteOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

import { instantAt, type Instant, type LocalDate, type LocalTime, type TimeZone } from '@cloud-hr/rules/time';

/** A clock that stands still until it is set. */
export function createManualClock(start: LocalDate) {
  let now: Instant;
  const set = (date: LocalDate, time: LocalTime = '09:00', zone: TimeZone = 'WIB') => {
    now = instantAt(date, time, zone);
  };
  set(start);
  return { now: () => now, set };
}

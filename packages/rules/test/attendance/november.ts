import { attendanceDays, nextClockKind, summarizeClocks, workDateOf } from '../../src/attendance';
import { defaultSchedule, scheduleCalendar } from '../../src/calendar';
import { rangeOfPeriod } from '../../src/time';

/** `wib('09 22:52')` is that day of November 2026 and that time in Jakarta. The 9th is a Monday. */
export const wib = (dayAndTime) => new Date(`2026-11-${dayAndTime.replace(' ', 'T')}+07:00`).toISOString();

export const november = (schedule = defaultSchedule, holidays = []) =>
  scheduleCalendar(schedule, rangeOfPeriod('2026-11'), holidays);

export const person = (more = {}) => ({
  calendar: november(),
  zone: 'WIB',
  now: '2026-12-02T03:00:00.000Z',
  employment: { from: '2020-06-01', to: null },
  mustClockFrom: '2026-01-01',
  leave: [],
  trips: [],
  ...more,
});

/** The records of someone who takes whatever the Clock button offers at each moment. */
export function tapping(who, moments) {
  return moments.reduce((records, at) => {
    const kind = nextClockKind(at, { ...who, records });
    return [...records, { kind, at, date: workDateOf(kind, at, { ...who, records }) }];
  }, []);
}

export const dayOf = (who, date, records = [], corrections = []) =>
  attendanceDays(who, summarizeClocks(records), corrections).find((day) => day.date === date);

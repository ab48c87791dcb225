import { crossesMidnight } from '../calendar';
import { addDays, instantAt, type Instant, type LocalTime } from '../time';
import type { ClockKind, DayClocks } from './clocks';
import { mayStillBeAtWork, workDateOf } from './order';
import type { ZonedCalendar } from './shift-edges';

/** As someone types them. A null leaves that end as it was. */
export interface TypedTimes {
  clockIn: LocalTime | null;
  clockOut: LocalTime | null;
}

export type CorrectionProblem = { code: 'outBeforeIn' | 'inTheFuture' };

/** The moments that typed times stand for on a work date. Those of a night shift can fall on the next day. */
export function correctionOf(day: DayClocks, { clockIn, clockOut }: TypedTimes, person: ZonedCalendar): DayClocks {
  const { date } = day;
  const shift = person.calendar.find((planned) => planned.date === date)?.shift;
  const on = (offset: number, time: LocalTime) => instantAt(addDays(date, offset), time, person.zone);
  const byShift = (kind: ClockKind, time: LocalTime) =>
    [0, 1, -1]
      .map((offset) => on(offset, time))
      .find((at) => workDateOf(kind, at, { ...person, records: [] }) === date);

  const firstIn = clockIn && (byShift('in', clockIn) ?? on(0, clockIn));
  if (!clockOut) return { date, firstIn, lastOut: null };
  const since = firstIn ?? day.firstIn ?? (shift && crossesMidnight(shift) ? on(0, shift.start) : null);
  const lastOut = since
    ? [0, 1, 2].map((offset) => on(offset, clockOut)).find((at) => at > since)
    : byShift('out', clockOut);
  return { date, firstIn, lastOut: lastOut ?? on(0, clockOut) };
}

export function checkCorrection(
  day: DayClocks,
  correction: DayClocks,
  { calendar, now }: ZonedCalendar & { now: Instant },
): CorrectionProblem | null {
  const [firstIn, lastOut] = [correction.firstIn ?? day.firstIn, correction.lastOut ?? day.lastOut];
  const shift = calendar.find(({ date }) => date === day.date)?.shift ?? null;
  if (firstIn && lastOut && (lastOut <= firstIn || !mayStillBeAtWork(firstIn, lastOut, shift)))
    return { code: 'outBeforeIn' };
  return [correction.firstIn, correction.lastOut].some((at) => at && at > now) ? { code: 'inTheFuture' } : null;
}

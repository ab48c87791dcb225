import { shiftLength, workingMinutes, type Shift } from '../calendar';
import type { DayPart } from '../leave';
import { MINUTE_MS, minutesBetween, type Instant, type Minutes } from '../time';
import type { DayClocks, Stay } from './clocks';

export interface Punctuality {
  /** Zero within the shift's tolerance; past it, counted from the start. */
  lateMinutes: Minutes;
  leftEarlyMinutes: Minutes;
}

export const punctual: Punctuality = { lateMinutes: 0, leftEarlyMinutes: 0 };

// The break follows four hours of work: UU 27/2026 Pasal 118(2).
const WORK_BEFORE_BREAK: Minutes = 4 * 60;

/** `startMs` is counted as a `Stay` is. Seconds are dropped, as they are on screen: 08.00.59 is 08.00. */
export function punctualityRule(shift: Shift, startMs: number): (stay: Stay, leave: DayPart | null) => Punctuality {
  const wholeDay = hoursOwed(shift, null);
  return ({ firstIn, lastOut }, leave) => {
    const { arriveBy, stayUntil } = leave ? hoursOwed(shift, leave) : wholeDay;
    const late = firstIn === null ? 0 : Math.floor((firstIn - startMs) / MINUTE_MS) - arriveBy;
    const early = lastOut === null ? 0 : stayUntil - Math.floor((lastOut - startMs) / MINUTE_MS);
    return { lateMinutes: late > shift.lateToleranceMinutes ? late : 0, leftEarlyMinutes: Math.max(early, 0) };
  };
}

/** From first in to last out, less as much of the break as the stay reached. Null while either is missing. */
export function minutesWorked({ firstIn, lastOut }: DayClocks, shift: Shift | null): Minutes | null {
  if (!firstIn || !lastOut) return null;
  const stay = Math.floor(minutesBetween(firstIn, lastOut));
  return stay - Math.min(shift?.breakMinutes ?? 0, Math.max(stay - WORK_BEFORE_BREAK, 0));
}

/** How much of a span, such as approved overtime, lies between the day's first in and last out. */
export function minutesClockedWithin({ firstIn, lastOut }: DayClocks, span: { from: Instant; to: Instant }): Minutes {
  if (!firstIn || !lastOut) return 0;
  const [from, to] = [firstIn > span.from ? firstIn : span.from, lastOut < span.to ? lastOut : span.to];
  const minuteOf = (at: Instant) => Math.floor(minutesBetween(span.from, at));
  return Math.max(minuteOf(to) - minuteOf(from), 0);
}

/** In minutes from the shift's start. Half a day's leave leaves half the working time, with no break. */
function hoursOwed(shift: Shift, leave: DayPart | null): { arriveBy: Minutes; stayUntil: Minutes } {
  const [end, half] = [shiftLength(shift), Math.floor(workingMinutes(shift) / 2)];
  return { arriveBy: leave === 'firstHalf' ? end - half : 0, stayUntil: leave === 'secondHalf' ? half : end };
}

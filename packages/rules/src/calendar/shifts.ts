import { minuteOfDay, MINUTES_PER_DAY, type LocalTime, type Minutes } from '../time';

export interface Shift {
  name: string;
  start: LocalTime;
  /** On the next day when it is not after `start`. */
  end: LocalTime;
  breakMinutes: Minutes;
  /** Arriving this long after the start is still on time. */
  lateToleranceMinutes: Minutes;
}

export function crossesMidnight({ start, end }: Shift): boolean {
  return end <= start;
}

/** From start to end, the break included. */
export function shiftLength(shift: Shift): Minutes {
  return minuteOfDay(shift.end) - minuteOfDay(shift.start) + (crossesMidnight(shift) ? MINUTES_PER_DAY : 0);
}

/** A break is not working time: UU 27/2026 Pasal 118(2). */
export function workingMinutes(shift: Shift): Minutes {
  return shiftLength(shift) - shift.breakMinutes;
}

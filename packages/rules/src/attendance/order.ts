import { shiftLength, type Shift } from '../calendar';
import { addMinutes, localDateAt, minutesBetween, type Instant, type LocalDate, type Minutes } from '../time';
import { inTimeOrder, type ClockKind, type ClockRecord } from './clocks';
import { dateOfLeaving, edgesNear, type ZonedCalendar } from './shift-edges';

/** What surrounds a new clock. */
export interface ClockContext extends ZonedCalendar {
  /** The person's records on the calendar's days, in any order. */
  records: readonly ClockRecord[];
}

export type ClockOrderProblem = { code: 'alreadyClockedIn'; since: Instant };

/** A clock as the device made it. */
export interface ClockTap {
  id: string;
  kind: ClockKind;
  deviceTime: Instant;
}

const DOUBLE_TAP: Minutes = 5 / 60;
// Of two clocks that arrive together, the later can be stored first.
const OVERTAKING: Minutes = 1;
const GOING_HOME: Minutes = 2 * 60;
const LONGEST_OVERSTAY: Minutes = 12 * 60;
const DAY_WITHOUT_SHIFT: Minutes = 8 * 60;

/** Which of the stored clocks, oldest first, a resend or a double tap repeats. Answer with it before any check. */
export function findRepeated<Stored extends ClockTap>(tap: ClockTap, stored: readonly Stored[]): Stored | null {
  const justBefore = [...stored]
    .reverse()
    .find(({ deviceTime }) => Math.abs(minutesBetween(deviceTime, tap.deviceTime)) <= DOUBLE_TAP);
  return stored.find(({ id }) => id === tap.id) ?? (justBefore?.kind === tap.kind ? justBefore : null);
}

/** A clock-in belongs to the shift that it arrives for, and a clock-out to the clock-in that it closes. */
export function workDateOf(kind: ClockKind, at: Instant, context: ClockContext): LocalDate {
  const shiftDate = edgesNear(at, context).find((edge) => edge.kind === kind)?.date;
  if (kind === 'in') return shiftDate ?? localDateAt(at, context.zone);
  return openClockIn(at, context)?.date ?? shiftDate ?? dateOfLeaving(at, context.zone);
}

/**
 * What the Clock button offers. A forgotten clock-out gives way once a later shift is the nearest, and a forgotten
 * clock-in once its shift has just ended.
 */
export function nextClockKind(now: Instant, context: ClockContext): ClockKind {
  const open = openClockIn(now, context);
  const [nearest, ...others] = edgesNear(now, context);
  if (open) return nearest && nearest.date > open.date ? 'in' : 'out';
  const isGoingHome = nearest?.kind === 'out' && nearest.away <= GOING_HOME;
  return isGoingHome && ![...others, ...context.records].some(({ date }) => date === nearest.date) ? 'out' : 'in';
}

/** A second clock-in on one work date waits for a clock-out. A clock-out always passes, so that no evidence is lost. */
export function checkClockOrder(clock: ClockRecord, records: readonly ClockRecord[]): ClockOrderProblem | null {
  const previous = recordBefore(addMinutes(clock.at, OVERTAKING), records);
  const isSecondIn = clock.kind === 'in' && previous?.kind === 'in' && previous.date === clock.date;
  return isSecondIn ? { code: 'alreadyClockedIn', since: previous.at } : null;
}

/** After so long, the clock-out must have been forgotten. */
export const longestStay = (shift: Shift | null): Minutes =>
  (shift ? shiftLength(shift) : DAY_WITHOUT_SHIFT) + LONGEST_OVERSTAY;

export function mayStillBeAtWork(clockedIn: Instant, now: Instant, shift: Shift | null): boolean {
  return minutesBetween(clockedIn, now) <= longestStay(shift);
}

function openClockIn(at: Instant, { records, calendar }: ClockContext): ClockRecord | null {
  const previous = recordBefore(at, records);
  if (previous?.kind !== 'in') return null;
  const shift = calendar.find(({ date }) => date === previous.date)?.shift ?? null;
  return mayStillBeAtWork(previous.at, at, shift) ? previous : null;
}

// A queued clock can arrive after later ones, so the latest record is not always the one before it.
function recordBefore(at: Instant, records: readonly ClockRecord[]): ClockRecord | undefined {
  return inTimeOrder(records)
    .filter((record) => record.at <= at)
    .at(-1);
}

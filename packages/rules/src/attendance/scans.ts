import { groupBy } from '../lists';
import { instantAt, minutesBetween, type Instant, type Minutes } from '../time';
import type { ClockRecord } from './clocks';
import { dateOfLeaving, edgesNear, type ZonedCalendar } from './shift-edges';

const REPEAT: Minutes = 2;

// Someone unsure that the machine took their finger may come back to it well after the first try.
const SHORTEST_STAY: Minutes = 30;

/**
 * Turns one person's scans from a fingerprint machine into at most one clock-in and one clock-out a work date.
 * People seldom press the machine's own in/out key, so the direction comes from the shift.
 */
export function clocksFromScans(scans: readonly Instant[], person: ZonedCalendar): ClockRecord[] {
  const readings = withoutRepeats(scans).map((at) => readAlone(at, person));
  return [...groupBy(readings, ({ date }) => date).values()].flatMap(firstAndLast);
}

function withoutRepeats(scans: readonly Instant[]): Instant[] {
  return [...scans].sort().filter((at, index, sorted) => {
    const previous = sorted[index - 1];
    return previous === undefined || minutesBetween(previous, at) > REPEAT;
  });
}

/** What a scan means if it is the day's only one: the nearer edge of a shift, or else which side of noon it is. */
function readAlone(at: Instant, person: ZonedCalendar): ClockRecord {
  const [edge] = edgesNear(at, person);
  if (edge) return { at, date: edge.date, kind: edge.kind };
  const date = dateOfLeaving(at, person.zone);
  return { at, date, kind: at < instantAt(date, '12:00', person.zone) ? 'in' : 'out' };
}

function firstAndLast(ofDay: readonly ClockRecord[]): ClockRecord[] {
  const [first, last] = [ofDay.at(0), ofDay.at(-1)];
  if (!first || !last) return [];
  if (minutesBetween(first.at, last.at) < SHORTEST_STAY) return [first.kind === 'in' ? first : last];
  return [
    { ...first, kind: 'in' },
    { ...last, kind: 'out' },
  ];
}

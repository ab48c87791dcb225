import { punctualityRule, timeInto } from '@cloud-hr/rules/attendance';
import { formatDuration, instantAt, type TimeZone } from '@cloud-hr/rules/time';
import type { Question } from '#ui';
import { wallTime } from '../describe';
import type { Workday } from '../useWorkday';
import { text } from './text';

/** Someone who doubts that their clock worked presses the button again, and by then it does the opposite. */
export function questionBefore({ kind, now, date, day, clocks }: Workday, zone: TimeZone): Question | null {
  const { returning, leavingEarly } = text;
  if (kind === 'in')
    return clocks?.lastOut ? { ...returning, body: returning.body(wallTime(clocks.lastOut, zone)) } : null;
  if (!day?.shift || !day.scheduled || day.leave === 'whole') return null;
  const punctualityOf = punctualityRule(day.shift, timeInto(date, instantAt(date, day.shift.start, zone)));
  const { leftEarlyMinutes } = punctualityOf({ firstIn: null, lastOut: timeInto(date, now) }, day.leave);
  return leftEarlyMinutes > 0 ? { ...leavingEarly, body: leavingEarly.body(formatDuration(leftEarlyMinutes)) } : null;
}

import { sumBy } from '../lists';
import type { Minutes } from '../time';
import type { AttendanceDay, DayStatus } from './days';

/** Counts of days. Half a day's leave makes half a day of leave, and of absence if the person never came. */
export interface AttendanceRecap {
  scheduled: number;
  attended: number;
  late: number;
  leftEarly: number;
  incomplete: number;
  absent: number;
  leave: number;
  trip: number;
  lateMinutes: Minutes;
  workedMinutes: Minutes;
}

const INCOMPLETE: readonly DayStatus[] = ['missingClockIn', 'missingClockOut'];
const ATTENDED: readonly DayStatus[] = ['present', 'late', 'leftEarly', ...INCOMPLETE];

export const isIncomplete = (status: DayStatus): boolean => INCOMPLETE.includes(status);
const isAttended = (status: DayStatus): boolean => ATTENDED.includes(status);

export function recapOf(days: readonly AttendanceDay[]): AttendanceRecap {
  const count = (matches: (day: AttendanceDay) => boolean) => days.filter(matches).length;
  const isHalfLeave = ({ leave }: AttendanceDay) => leave !== null && leave !== 'whole';
  return {
    scheduled: count(({ planned, status }) => planned.scheduled && status !== 'notEmployed'),
    attended: count(({ status }) => isAttended(status)),
    late: count(({ lateMinutes }) => lateMinutes > 0),
    leftEarly: count(({ leftEarlyMinutes }) => leftEarlyMinutes > 0),
    incomplete: count(({ status }) => isIncomplete(status)),
    absent:
      count(({ status }) => status === 'absent') - count((day) => day.status === 'absent' && isHalfLeave(day)) / 2,
    leave: count(({ status, planned }) => status === 'leave' && planned.scheduled) + count(isHalfLeave) / 2,
    trip: count(({ status }) => status === 'trip'),
    lateMinutes: sumBy(days, ({ lateMinutes }) => lateMinutes),
    workedMinutes: sumBy(days, ({ workedMinutes }) => workedMinutes ?? 0),
  };
}

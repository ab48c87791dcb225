import type { LocalDate } from '../time';
import { countsAsAttended, leavePartOn, presenceRule, type AttendanceFacts } from './presence';

/** What payroll needs of one person's attendance. */
export interface AttendanceTally {
  absentDates: LocalDate[];
  /** Half the day was leave, and the person did not come for the rest. */
  halfAbsentDates: LocalDate[];
  /** Days with a record, days on a trip, and scheduled days on which the person need not clock. */
  attendedDates: LocalDate[];
  /** Rest days and holidays with a record. */
  daysOffWorked: LocalDate[];
  /** Scheduled days that are not over and have no record yet. */
  daysToCome: number;
  /** Absent, with no record on any day, not even a rejected one. That is more often a missing import than a missing person. */
  neverClocked: boolean;
}

/** `clockedDates` are the calendar's work dates that have an accepted record or an approved correction. */
export function tallyAttendance(
  facts: AttendanceFacts,
  clockedDates: readonly LocalDate[],
  rejectedClocks = 0,
): AttendanceTally {
  const presenceOn = presenceRule(facts);
  const clocked = new Set(clockedDates);
  const missed: LocalDate[] = [];
  const attendedDates: LocalDate[] = [];
  const daysOffWorked: LocalDate[] = [];
  let daysToCome = 0;
  for (const day of facts.calendar) {
    const presence = presenceOn(day)(facts, clocked.has(day.date));
    if (countsAsAttended(presence)) attendedDates.push(day.date);
    else if (presence === 'notYet') daysToCome++;
    else if (presence === 'absent') missed.push(day.date);
    if (presence === 'attended' && !day.scheduled) daysOffWorked.push(day.date);
  }
  return {
    absentDates: missed.filter((date) => leavePartOn(facts.leave, date) === null),
    halfAbsentDates: missed.filter((date) => leavePartOn(facts.leave, date) !== null),
    attendedDates,
    daysOffWorked,
    daysToCome,
    neverClocked: clocked.size + rejectedClocks === 0 && missed.length > 0,
  };
}

import { refusals } from '@cloud-hr/contract/core';
import { attendanceDays, type AttendanceDay, type AttendanceFacts } from '@cloud-hr/rules/attendance';
import { groupBy } from '@cloud-hr/rules/lists';
import type { DateRange, LocalDate } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';
import { loadFacts, loadPlans } from './facts';
import { findCorrections, findDayClocks, ofPeopleDuring } from './times';

export interface Attendance extends AttendanceFacts {
  days: AttendanceDay[];
}

/** Loads a range in a fixed number of queries, then gives each of these people's days, or just one. Checks no access. */
export async function attendanceDaysOf(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
): Promise<(employeeId: string, only?: LocalDate) => Attendance> {
  const facts = await loadFacts(scope, employeeIds, range, await loadPlans(scope, employeeIds, range));
  const matching = ofPeopleDuring(employeeIds, range);
  const recorded = groupBy(await findDayClocks(scope, employeeIds, range), ({ employeeId }) => employeeId);
  const corrections = groupBy(await findCorrections(scope, matching), ({ employeeId }) => employeeId);
  return (id, only) => {
    const whole = facts.get(id);
    if (!whole) throw refusals.notFound();
    const own = only ? { ...whole, calendar: whole.calendar.filter(({ date }) => date === only) } : whole;
    return { ...own, days: attendanceDays(own, recorded.get(id) ?? [], corrections.get(id) ?? []) };
  };
}

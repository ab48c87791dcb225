import { refusals } from '@cloud-hr/contract/core';
import { attendanceDays, type AttendanceDay, type AttendanceFacts, type DayClocks } from '@cloud-hr/rules/attendance';
import { employeeIdsOf, groupBy, unique } from '@cloud-hr/rules/lists';
import type { DateRange, LocalDate } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';
import { loadFacts, loadPlans } from './facts';
import { findClocksOn, findCorrections, findDayClocks, ofPeopleDuring, type EmployeeDay } from './times';

export interface Attendance extends AttendanceFacts {
  days: AttendanceDay[];
}

async function daysWith(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
  clocks: readonly (DayClocks & EmployeeDay)[],
) {
  const facts = await loadFacts(scope, employeeIds, range, await loadPlans(scope, employeeIds, range));
  const recorded = groupBy(clocks, ({ employeeId }) => employeeId);
  const corrections = groupBy(
    await findCorrections(scope, ofPeopleDuring(employeeIds, range)),
    ({ employeeId }) => employeeId,
  );
  return (id: string, only?: LocalDate): Attendance => {
    const whole = facts.get(id);
    if (!whole) throw refusals.notFound();
    const own = only ? { ...whole, calendar: whole.calendar.filter(({ date }) => date === only) } : whole;
    return { ...own, days: attendanceDays(own, recorded.get(id) ?? [], corrections.get(id) ?? []) };
  };
}

/** Loads a range in a fixed number of queries, then gives each of these people's days. Checks no access. */
export async function attendanceDaysOf(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
): Promise<(employeeId: string) => Attendance> {
  return daysWith(scope, employeeIds, range, await findDayClocks(scope, employeeIds, range));
}

/** The same, for just these days of the range. */
export async function attendanceOn(scope: Scope, days: readonly EmployeeDay[], range: DateRange) {
  return daysWith(scope, unique(employeeIdsOf(days)), range, await findClocksOn(scope, days));
}

import type { AttendanceFacts } from '@cloud-hr/rules/attendance';
import type { Calendar } from '@cloud-hr/rules/calendar';
import type { LeaveDay } from '@cloud-hr/rules/leave';
import { remembering } from '@cloud-hr/rules/lists';
import { covers, type DateRange } from '@cloud-hr/rules/time';
import { findCalendars, type Calendars } from '#modules/calendar';
import { findCompany } from '#modules/companies';
import { approvedLeaveFinder } from '#modules/leave';
import { approvedTrips } from '#modules/trips';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/** By employee id. Each may cover more days than are asked about. */
export interface Plans {
  calendarOf(employeeId: string): Calendar;
  /** Approved leave of every type. */
  leaveOf(employeeId: string): readonly LeaveDay[];
  /** Approved business trips. */
  tripsOf(employeeId: string): readonly DateRange[];
  /** In place of the employee's present setting, for working out a locked month again. */
  mustClockOf?(employeeId: string): boolean | undefined;
}

/** `calendars` cover these people over the range. */
export async function loadPlans(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
  calendars?: Calendars,
): Promise<Plans> {
  const { daysOf } = calendars ?? (await findCalendars(scope, employeeIds, range));
  const leaveOf = await approvedLeaveFinder(scope, employeeIds, range);
  const trips = await approvedTrips(scope, employeeIds, range);
  return { calendarOf: daysOf, leaveOf: (id) => leaveOf(id, daysOf(id)), tripsOf: (id) => trips.get(id) ?? [] };
}

/** Everything about these people's days except their clocks, by employee id. */
export async function loadFacts(scope: Scope, employeeIds: readonly string[], range: DateRange, plans: Plans) {
  const { attendanceFrom } = await findCompany(scope);
  const people = await scope.db
    .selectFrom('employees')
    .innerJoin('employeeTerms as terms', 'terms.employeeId', 'employees.id')
    .innerJoin('workLocations', 'workLocations.id', 'terms.locationId')
    .select(['employees.id', 'joinDate', 'endDate', 'mustClock', 'workLocations.timeZone'])
    .where(isAnyOf('employees.id', employeeIds))
    .where('terms.validFrom', '<=', range.to)
    .where('terms.validTo', '>=', range.to)
    .execute();
  // People on one schedule share a calendar, and so go on sharing its part.
  const cut = remembering((calendar: Calendar) => calendar.filter(({ date }) => covers(range, date)));
  return new Map(
    people.map(({ id, joinDate, endDate, mustClock, timeZone }): [string, AttendanceFacts] => [
      id,
      {
        now: scope.now,
        zone: timeZone,
        calendar: cut(plans.calendarOf(id)),
        employment: { from: joinDate, to: endDate },
        mustClockFrom: (plans.mustClockOf?.(id) ?? mustClock) ? attendanceFrom : null,
        leave: plans.leaveOf(id),
        trips: plans.tripsOf(id),
      },
    ]),
  );
}

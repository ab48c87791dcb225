import { NEVER_AWAY, type Crew } from '@cloud-hr/rules/attendance';
import { groupBy } from '@cloud-hr/rules/lists';
import type { DateRange, LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { calendarsByPosting, postingColumns, type Posting } from '#modules/calendar';
import { findCompany } from '#modules/companies';
import { employedDuring } from '#modules/employees';
import { approvedLeaveFinder } from '#modules/leave';
import { approvedTrips } from '#modules/trips';
import type { Scope } from '#pipeline';
import { listOf, type Chosen } from '#platform/database';

/** Those who were employed in a posting on just its days. */
interface Staff extends Posting {
  mustClock: boolean;
  employeeIds: string[];
}

/** A row of `Staff` for each posting in a range. Join each person's clocks to it, and select them with `listOf`. */
export function staffDuring({ db }: Scope, { from, to }: DateRange) {
  return db
    .selectFrom('employees')
    .innerJoin('employeeTerms as terms', 'terms.employeeId', 'employees.id')
    .select([
      ...postingColumns,
      'mustClock',
      sql<LocalDate>`greatest(valid_from, join_date, ${from})`.as('from'),
      sql<LocalDate>`least(valid_to, end_date, ${to})`.as('to'),
      listOf('employees.id').as('employeeIds'),
    ])
    .where(employedDuring({ from, to }))
    .where('validFrom', '<=', to)
    .where('validTo', '>=', from)
    .groupBy(['positionId', 'locationId', 'mustClock', 'from', 'to']);
}

/** Sorts people by their duty, so that the rules work out a day once for all who share it. Checks no access. */
export async function formCrews<Row extends Staff, Clocks>(
  scope: Scope,
  { among, range }: { among: Chosen; range: DateRange },
  staff: readonly Row[],
  clocksOf: (row: Row, place: number) => Clocks,
): Promise<Crew<{ id: string; clocks: Clocks }>[]> {
  const { attendanceFrom } = await findCompany(scope);
  const calendarIn = await calendarsByPosting(scope, among, range);
  const leaveOf = await approvedLeaveFinder(scope, among, range);
  const trips = await approvedTrips(scope, among, range);
  return staff.flatMap((row) => {
    const calendarOf = calendarIn(row);
    const people = row.employeeIds.map((id, place) => {
      const calendar = calendarOf(id);
      return {
        id,
        calendar,
        leave: leaveOf(id, calendar),
        trips: trips.get(id) ?? NEVER_AWAY.trips,
        clocks: clocksOf(row, place),
      };
    });
    const mustClockFrom = row.mustClock ? attendanceFrom : null;
    return [...groupBy(people, ({ calendar }) => calendar)].map(([calendar, members]) => ({
      duty: { now: scope.now, zone: row.timeZone, employment: row, mustClockFrom, calendar },
      members,
    }));
  });
}

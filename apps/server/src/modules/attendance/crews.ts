import { NEVER_AWAY, type Crew } from '@cloud-hr/rules/attendance';
import type { Calendar } from '@cloud-hr/rules/calendar';
import { groupBy } from '@cloud-hr/rules/lists';
import type { DateRange, LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { calendarsByPosting, postingColumns, type Posting } from '#modules/calendar';
import { findCompany } from '#modules/companies';
import { employedDuring } from '#modules/employees';
import { approvedLeaveFinder } from '#modules/leave';
import { approvedTrips } from '#modules/trips';
import type { Scope } from '#pipeline';
import { isChosen, listOf, type Chosen } from '#platform/database';

/** Those who were employed in a posting on just its days. */
interface Staff extends Posting {
  /** They must clock. */
  isBound: boolean;
  employeeIds: string[];
}

/** A row of `Staff` for each posting in a range. Join each person's clocks to `terms`, and select them with `listOf`. */
export function staffDuring({ db }: Scope, among: Chosen, { from, to }: DateRange) {
  // Most people must clock on every day of the range, and need nothing from their record.
  const isUnusual = sql<boolean>`(join_date > ${from} or end_date < ${to} or not must_clock)`;
  return db
    .selectFrom('employeeTerms as terms')
    .leftJoin('employees', (join) =>
      join.onRef('employees.id', '=', 'terms.employeeId').on(isUnusual).on(isChosen('employees.id', among)),
    )
    .select([
      ...postingColumns,
      sql<boolean>`must_clock is not false`.as('isBound'),
      sql<LocalDate>`greatest(valid_from, join_date, ${from})`.as('from'),
      sql<LocalDate>`least(valid_to, end_date, ${to})`.as('to'),
      listOf('terms.employeeId').as('employeeIds'),
    ])
    .where(sql<boolean>`${employedDuring({ from, to })} is not false`)
    .where('validFrom', '<=', to)
    .where('validTo', '>=', from)
    .groupBy(['positionId', 'locationId', 'isBound', 'from', 'to']);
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

  // Hundreds of positions have the same hours in the same place.
  const alike = groupBy(staff, ({ timeZone, isBound, from, to }) => [timeZone, isBound, from, to].join());
  return [...alike.values()].flatMap((rows) => {
    const crews = new Map<Calendar, Crew<{ id: string; clocks: Clocks }>>();
    for (const row of rows) {
      const calendarOf = calendarIn(row);
      const duty = {
        now: scope.now,
        zone: row.timeZone,
        employment: row,
        mustClockFrom: row.isBound ? attendanceFrom : null,
      };
      row.employeeIds.forEach((id, place) => {
        const calendar = calendarOf(id);
        const member = {
          id,
          leave: leaveOf(id, calendar),
          trips: trips.get(id) ?? NEVER_AWAY.trips,
          clocks: clocksOf(row, place),
        };
        const crew = crews.get(calendar);
        if (crew) crew.members.push(member);
        else crews.set(calendar, { duty: { ...duty, calendar }, members: [member] });
      });
    }
    return [...crews.values()];
  });
}

import { refusals } from '@cloud-hr/contract/core';
import {
  calendarFinderByHolidays,
  type Assignee,
  type Calendar,
  type Placement,
  type RosterException,
  type ScheduleAssignment,
} from '@cloud-hr/rules/calendar';
import { employeeIdsOf, groupBy, groupByEach, remembering } from '@cloud-hr/rules/lists';
import { lineageFinder } from '@cloud-hr/rules/organization';
import { covers, overlapOf, type DateRange, type LocalDate, type TimeZone } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findTreeHistory } from '#modules/organization';
import type { Scope } from '#pipeline';
import { isAnyOf, isChosen, listOf, type Chosen } from '#platform/database';
import { findHolidays } from './company-holidays';

export interface Calendars {
  /** Every day of the range, before joining and after leaving too. People on one schedule share one array. */
  daysOf(employeeId: string): Calendar;
  /** The zone of the employee's work location on a day of the range. */
  timeZoneOf(employeeId: string, date: LocalDate): TimeZone;
}

/** Some days in one position at one location. */
export interface Posting extends DateRange {
  positionId: string;
  orgUnitId: string;
  locationId: string;
  timeZone: TimeZone;
}

/** A posting but for its dates, from `employee_terms` grouped by position and location. */
export const postingColumns = [
  'positionId',
  'locationId',
  sql<string>`(select org_unit_id from positions where id = position_id)`.as('orgUnitId'),
  sql<TimeZone>`(select time_zone from work_locations where id = location_id)`.as('timeZone'),
] as const;

/** Each employee's postings over the range, in order. People who have the same one share it. */
async function findPostings({ db }: Scope, employeeIds: readonly string[], range: DateRange) {
  const postings = await db
    .selectFrom('employeeTerms')
    .select([
      ...postingColumns,
      sql<LocalDate>`greatest(valid_from, ${range.from})`.as('from'),
      sql<LocalDate>`least(valid_to, ${range.to})`.as('to'),
      listOf('employeeId').as('employeeIds'),
    ])
    .where(isAnyOf('employeeId', employeeIds))
    .where('validFrom', '<=', range.to)
    .where('validTo', '>=', range.from)
    .groupBy(['from', 'to', 'positionId', 'locationId'])
    .orderBy('from')
    .execute();
  return groupByEach(postings, (posting) => posting.employeeIds);
}

export function assigneeOf({ employeeId, orgUnitId }: Record<'employeeId' | 'orgUnitId', string | null>): Assignee {
  if (employeeId) return { scope: 'employee', employeeId };
  return orgUnitId ? { scope: 'unit', orgUnitId } : { scope: 'company' };
}

async function findAssignments({ db }: Scope, employeeIds: Chosen, range: DateRange) {
  const rows = await db
    .selectFrom('scheduleAssignments')
    .select(['scheduleId', 'orgUnitId', 'validFrom as from', 'validTo as to'])
    .select(listOf<string | null>('employeeId').as('employeeIds'))
    .where((where) => where.or([where('employeeId', 'is', null), isChosen('employeeId', employeeIds)]))
    .where('validFrom', '<=', range.to)
    .where((where) => where.or([where('validTo', 'is', null), where('validTo', '>=', range.from)]))
    .groupBy(['scheduleId', 'orgUnitId', 'validFrom', 'validTo'])
    .execute();
  if (rows.length === 0) return [];
  const bySchedule = groupBy(rows, ({ scheduleId }) => scheduleId);
  const schedules = await db
    .selectFrom('workSchedules')
    .selectAll()
    .where(isAnyOf('id', [...bySchedule.keys()]))
    .execute();
  return schedules.flatMap((schedule): ScheduleAssignment[] =>
    (bySchedule.get(schedule.id) ?? []).flatMap(({ employeeIds, orgUnitId, from, to }) =>
      employeeIds.map((employeeId) => ({ from, to, schedule, ...assigneeOf({ employeeId, orgUnitId }) })),
    ),
  );
}

export async function findRosterDays({ db }: Scope, employeeIds: Chosen, range: DateRange): Promise<RosterException[]> {
  const shifts = await db
    .selectFrom('rosterDays')
    .select(['date', 'shift', listOf('employeeId').as('employeeIds')])
    .where(isChosen('employeeId', employeeIds))
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .groupBy(['date', 'shift'])
    .execute();
  return shifts.flatMap(({ date, shift, employeeIds }) =>
    employeeIds.map((employeeId) => ({ employeeId, date, shift })),
  );
}

/** Gives the calendar that someone has in a posting. It covers the whole range, and holds on the posting's days. */
export async function calendarsByPosting(
  scope: Scope,
  employeeIds: Chosen,
  range: DateRange,
): Promise<(posting: Posting) => (employeeId: string) => Calendar> {
  const assignments = await findAssignments(scope, employeeIds, range);
  const exceptions = await findRosterDays(scope, employeeIds, range);
  const holidays = (await findHolidays(scope, range)).filter(({ observed }) => observed);
  const history = assignments.some((assignment) => assignment.scope === 'unit')
    ? await findTreeHistory(scope, range)
    : [];
  const trees = history.map((tree) => ({ ...tree, lineageOf: remembering(lineageFinder(tree.units)) }));
  const finderWith = calendarFinderByHolidays({ assignments, exceptions }, range);
  const finderAt = remembering((locationId: string) =>
    finderWith(holidays.filter(({ locationIds }) => locationIds.length === 0 || locationIds.includes(locationId))),
  );
  const singledOut = new Set(employeeIdsOf([...exceptions, ...assignments.filter((one) => one.scope === 'employee')]));

  return remembering((posting: Posting) => {
    const placements = trees.flatMap((tree): Placement[] => {
      const days = overlapOf(posting, tree);
      const { orgUnitId } = tree.pastPositions.get(posting.positionId) ?? posting;
      return days ? [{ ...days, orgUnitIds: tree.lineageOf(orgUnitId) }] : [];
    });
    const calendarOf = (employeeId: string) => finderAt(posting.locationId)({ employeeId, placements });
    let usual: Calendar | undefined;
    return (employeeId: string) =>
      singledOut.has(employeeId) ? calendarOf(employeeId) : (usual ??= calendarOf(employeeId));
  });
}

/** The calendars of one person or ten thousand, with the same few queries. Checks nobody's access. */
export async function findCalendars(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
): Promise<Calendars> {
  const postings = await findPostings(scope, employeeIds, range);
  const calendarIn = await calendarsByPosting(scope, employeeIds, range);
  return {
    daysOf: remembering((employeeId: string) => {
      const own = postings.get(employeeId) ?? [];
      if (!own[0]) throw refusals.notFound();
      if (own.length === 1) return calendarIn(own[0])(employeeId);
      return own.flatMap((posting) => calendarIn(posting)(employeeId).filter(({ date }) => covers(posting, date)));
    }),
    timeZoneOf: (employeeId, date) =>
      postings.get(employeeId)?.find((posting) => covers(posting, date))?.timeZone ?? scope.timeZone,
  };
}

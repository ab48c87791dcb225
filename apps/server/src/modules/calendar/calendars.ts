import { refusals } from '@cloud-hr/contract/core';
import {
  calendarFinder,
  type Assignee,
  type Calendar,
  type CalendarFinder,
  type Placement,
  type Roster,
  type ScheduleAssignment,
} from '@cloud-hr/rules/calendar';
import { groupBy, remembering } from '@cloud-hr/rules/lists';
import { lineageFinder } from '@cloud-hr/rules/organization';
import { covers, overlapOf, type DateRange, type LocalDate, type TimeZone } from '@cloud-hr/rules/time';
import { findTreeHistory } from '#modules/organization';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { findHolidays, type CompanyHoliday } from './company-holidays';

export interface Calendars {
  /** Every day of the range, before joining and after leaving too. People on one schedule share one array. */
  daysOf(employeeId: string): Calendar;
  /** The zone of the employee's work location on a day of the range. */
  timeZoneOf(employeeId: string, date: LocalDate): TimeZone;
}

/** Each employee's unit and location over the range, as consecutive spans. */
async function findPostings({ db }: Scope, employeeIds: readonly string[], range: DateRange) {
  const postings = await db
    .selectFrom('employeeTerms')
    .innerJoin('positions', 'positions.id', 'positionId')
    .innerJoin('workLocations', 'workLocations.id', 'locationId')
    .select(['employeeId', 'validFrom as from', 'validTo as to', 'positionId', 'orgUnitId', 'locationId', 'timeZone'])
    .where(isAnyOf('employeeId', employeeIds))
    .where('validFrom', '<=', range.to)
    .where('validTo', '>=', range.from)
    .orderBy('validFrom')
    .execute();
  return groupBy(postings, ({ employeeId }) => employeeId);
}

export function assigneeOf({ employeeId, orgUnitId }: Record<'employeeId' | 'orgUnitId', string | null>): Assignee {
  if (employeeId) return { scope: 'employee', employeeId };
  return orgUnitId ? { scope: 'unit', orgUnitId } : { scope: 'company' };
}

async function findAssignments({ db }: Scope, employeeIds: readonly string[], range: DateRange) {
  const rows = await db
    .selectFrom('scheduleAssignments')
    .select(['scheduleId', 'employeeId', 'orgUnitId', 'validFrom as from', 'validTo as to'])
    .where((where) => where.or([where('employeeId', 'is', null), isAnyOf('employeeId', employeeIds)]))
    .where('validFrom', '<=', range.to)
    .where((where) => where.or([where('validTo', 'is', null), where('validTo', '>=', range.from)]))
    .execute();
  if (rows.length === 0) return [];
  const bySchedule = groupBy(rows, ({ scheduleId }) => scheduleId);
  const schedules = await db
    .selectFrom('workSchedules')
    .selectAll()
    .where(isAnyOf('id', [...bySchedule.keys()]))
    .execute();
  return schedules.flatMap((schedule): ScheduleAssignment[] =>
    (bySchedule.get(schedule.id) ?? []).map((row) => ({ ...assigneeOf(row), from: row.from, to: row.to, schedule })),
  );
}

export function findRosterDays({ db }: Scope, employeeIds: readonly string[], range: DateRange) {
  return db
    .selectFrom('rosterDays')
    .select(['employeeId', 'date', 'shift'])
    .where(isAnyOf('employeeId', employeeIds))
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .execute();
}

function finderAt(
  locationId: string,
  holidays: CompanyHoliday[],
  roster: Pick<Roster, 'assignments' | 'exceptions'>,
  range: DateRange,
): CalendarFinder {
  const local = holidays.filter(
    ({ observed, locationIds }) => observed && (locationIds.length === 0 || locationIds.includes(locationId)),
  );
  return calendarFinder({ ...roster, holidays: local, observesCutiBersama: true }, range);
}

/** The calendars of one person or ten thousand, with the same few queries. Checks nobody's access. */
export async function findCalendars(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
): Promise<Calendars> {
  const postings = await findPostings(scope, employeeIds, range);
  const assignments = await findAssignments(scope, employeeIds, range);
  const exceptions = await findRosterDays(scope, employeeIds, range);
  const holidays = await findHolidays(scope, range);
  const history = assignments.some((assignment) => assignment.scope === 'unit')
    ? await findTreeHistory(scope, range)
    : [];
  const trees = history.map((tree) => ({ ...tree, lineageOf: remembering(lineageFinder(tree.units)) }));
  const finderOf = remembering((locationId) => finderAt(locationId, holidays, { assignments, exceptions }, range));

  const placementsOf = (posting: DateRange & { positionId: string; orgUnitId: string }): Placement[] =>
    trees.flatMap((tree) => {
      const days = overlapOf(posting, tree);
      const { orgUnitId } = tree.pastPositions.get(posting.positionId) ?? posting;
      return days ? [{ ...days, orgUnitIds: tree.lineageOf(orgUnitId) }] : [];
    });

  return {
    daysOf: remembering((employeeId) => {
      const stretches = (postings.get(employeeId) ?? []).map((posting) => ({
        posting,
        days: finderOf(posting.locationId)({ employeeId, placements: placementsOf(posting) }),
      }));
      if (!stretches[0]) throw refusals.notFound();
      if (stretches.length === 1) return stretches[0].days;
      return stretches.flatMap(({ posting, days }) => days.filter(({ date }) => covers(posting, date)));
    }),
    timeZoneOf: (employeeId, date) =>
      postings.get(employeeId)?.find((posting) => covers(posting, date))?.timeZone ?? scope.timeZone,
  };
}

import { FOREVER, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import {
  employedDuring,
  employeesOn,
  findVisibleIds,
  personColumns,
  visibleTo,
  worksInOrBelow,
} from '#modules/employees';
import { inOrBelowUnit } from '#modules/organization';
import { can, type Scope } from '#pipeline';
import { containsWords, type Chosen } from '#platform/database';

export interface PeopleFilter {
  search?: string;
  orgUnitId?: string | null;
}

/** By name, those whom the actor may see and who were employed in a range, as they stood at its end. */
export function peopleDuring(scope: Scope, range: DateRange, { search, orgUnitId }: PeopleFilter, asOf = range.to) {
  const people = employeesOn(scope, asOf)
    .select(personColumns)
    .where(visibleTo(scope, 'job', 'employees.id'))
    .where(employedDuring(range))
    .where(containsWords('searchText', search))
    .orderBy('searchText')
    .orderBy('employees.id');
  return orgUnitId ? people.where(inOrBelowUnit('orgUnitId', orgUnitId)) : people;
}

/** Those whom the actor may see and who pass the filter on a day, employed then or not. */
export function findTeam(scope: Scope, { search, orgUnitId }: PeopleFilter, day: LocalDate): Promise<Chosen> {
  return findVisibleIds(scope, 'job', [
    !!search && containsWords('searchText', search),
    !!orgUnitId && worksInOrBelow(orgUnitId, day),
  ]);
}

const WORTH_LISTING = 1000;

/** For facts that are then looked up by person. Reading everyone's costs less than listing thousands of ids. */
export const orEveryone = (team: Chosen): Chosen => (team && team.length <= WORTH_LISTING ? team : null);

/** Whose faces the actor may see, besides their own. Narrower than `managedBy`: seeing everyone's pay is not enough. */
export function reviewedBy(scope: Scope): RawBuilder<boolean> {
  const { actor, today } = scope;
  if (can(scope, 'attendance.manage')) return sql`true`;
  if (!can(scope, 'attendance.review')) return sql`false`;
  return actor.kind === 'key' ? sql`true` : sql`employee_id in (select managed_by(${actor.employeeId}, ${today}))`;
}

export function faceVisibleTo(scope: Scope): RawBuilder<boolean> {
  return sql`(employee_id = ${scope.actor.employeeId} or ${reviewedBy(scope)})`;
}

/** Those employed today or later. */
export function currentPeople(scope: Scope, filter: PeopleFilter) {
  return peopleDuring(scope, { from: scope.today, to: FOREVER }, filter, scope.today);
}

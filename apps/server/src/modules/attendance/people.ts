import { FOREVER, type DateRange } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { employedDuring, employeesOn, personColumns, visibleTo } from '#modules/employees';
import { inOrBelowUnit } from '#modules/organization';
import { can, type Scope } from '#pipeline';
import { containsWords } from '#platform/database';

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

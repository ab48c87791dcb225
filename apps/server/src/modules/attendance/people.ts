import type { Paging } from '@cloud-hr/contract/core';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { FOREVER, type DateRange } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { conditionsOf, employedDuring, pageOfPeople, visibleTo, type PeopleFilter } from '#modules/employees';
import { can, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/** By name, those whom the actor may see and who were employed in a range, as they stood at its end. */
export function pageOfTeam(scope: Scope, range: DateRange, input: PeopleFilter & Paging, asOf = range.to) {
  const conditions = [visibleTo(scope, 'job', 'id'), employedDuring(range), ...conditionsOf(input, asOf)];
  return pageOfPeople(scope, conditions, input, asOf);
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

/** Those employed today or later, each with what a query on `employees` adds. */
export async function pageOfCurrentTeam<Details>(
  scope: Scope,
  input: PeopleFilter & Paging,
  detailsOf: (onPage: RawBuilder<boolean>) => { execute(): Promise<(Details & { id: string })[]> },
) {
  const page = await pageOfTeam(scope, { from: scope.today, to: FOREVER }, input, scope.today);
  const details = groupBy(await detailsOf(isAnyOf('employees.id', idsOf(page.items))).execute(), ({ id }) => id);
  const items = page.items.flatMap((employee) => (details.get(employee.id) ?? []).map((row) => ({ ...row, employee })));
  return { ...page, items };
}

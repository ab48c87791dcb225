import type { Page, Paging } from '@cloud-hr/contract/core';
import type { Person } from '@cloud-hr/contract/employees';
import type { LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { inOrBelowUnit } from '#modules/organization';
import { pageAndTotalOf, toPage, type Scope } from '#pipeline';
import { asSet, containsWords, type Chosen } from '#platform/database';
import { findPeople } from './people';
import { findVisibleIds } from './visibility';

export interface PeopleFilter {
  search?: string;
  orgUnitId?: string | null;
}

function worksInOrBelow(orgUnitId: string, day: LocalDate): RawBuilder<boolean> {
  const positions = sql`select id from positions where ${inOrBelowUnit('orgUnitId', orgUnitId)}`;
  return asSet(sql`employees.id in (select employee_id from employee_terms
    where ${day} between valid_from and valid_to and ${asSet(sql`position_id in (${positions})`)})`);
}

/** Conditions on `employees` alone, as of a day. */
export function conditionsOf({ search, orgUnitId }: PeopleFilter, day: LocalDate): RawBuilder<boolean>[] {
  return [
    ...(search ? [containsWords('searchText', search)] : []),
    ...(orgUnitId ? [worksInOrBelow(orgUnitId, day)] : []),
  ];
}

/** Those whose job the actor may see and who pass the filter on a day, employed then or not. */
export function findTeam(scope: Scope, filter: PeopleFilter, day = scope.today): Promise<Chosen> {
  return findVisibleIds(scope, 'job', conditionsOf(filter, day));
}

export function idsByName({ db }: Scope, conditions: RawBuilder<boolean>[]) {
  return db
    .selectFrom('employees')
    .select('id')
    .where(({ and }) => and(conditions))
    .orderBy('searchText')
    .orderBy('id');
}

/** By name. Only the page is joined to its positions and units. */
export async function pageOfPeople(
  scope: Scope,
  conditions: RawBuilder<boolean>[],
  paging: Paging,
  day = scope.today,
): Promise<Page<Person>> {
  const sliced = pageAndTotalOf(sql`${idsByName(scope, conditions.map(asSet))}`, paging);
  const { rows } = await sql<{ page: string[]; total: number }>`select page, total from ${sliced}`.execute(scope.db);
  const { page = [], total = 0 } = rows[0] ?? {};
  const people = await findPeople(scope, page, day);
  return toPage(
    page.flatMap((id) => people.get(id) ?? []),
    total,
    paging,
  );
}

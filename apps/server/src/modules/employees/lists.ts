import type { Paging } from '@cloud-hr/contract/core';
import { employees, type EmployeeRow } from '@cloud-hr/contract/employees';
import { idsOf } from '@cloud-hr/rules/lists';
import { FOREVER, localDateAt, type Instant, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import { inOrBelowUnit, positionsOn, unitsOn } from '#modules/organization';
import { implement, toPage, type Scope } from '#pipeline';
import { asSet, containsWords, prepared } from '#platform/database';
import { employedDuring, findPeople } from './people';
import { seesPersonal, managedBy, visibleTo } from './visibility';

type Filters = z.output<typeof employees.list.input>;

const SUGGESTIONS = 20;

const sortColumns = { fullName: 'searchText', number: 'number', joinDate: 'joinDate' } as const;

/** These employees, in this order, with their job on a day. Each `limit 1` keeps a join a look-up by key. */
export function rowsOn(scope: Scope, ids: readonly string[], day: LocalDate): Promise<Required<EmployeeRow>[]> {
  const query = sql<Required<EmployeeRow>>`
    select wanted.id, employee.*, terms.*, held.*,
      case when end_date < ${day} then 'inactive' else 'active' end as status,
      (select name from ${unitsOn(scope, day)} units where id = held.org_unit_id) as org_unit_name,
      (select name from work_locations where id = terms.location_id) as location_name,
      (select full_name from employees where id = terms.manager_id) as manager_name
    from unnest(${ids}::uuid[]) with ordinality wanted (id, place),
      lateral (select number, full_name, nik, email, phone, join_date, end_date from employees
        where id = wanted.id limit 1) employee,
      lateral (select position_id, manager_id, location_id, worker_type, base_salary from employee_terms
        where employee_id = wanted.id and ${day} between valid_from and valid_to limit 1) terms,
      lateral (select title as position_title, grade, org_unit_id from ${positionsOn(scope, day)} positions
        where id = terms.position_id limit 1) held
    order by place`;
  return prepared(scope.db, query);
}

const holdsPositionIn = (scope: Scope, unitId: string, day: LocalDate) => sql`position_id = any(array(
  select id from ${positionsOn(scope, day)} positions
  where ${inOrBelowUnit('orgUnitId', unitId, unitsOn(scope, day))}))`;

function holdsJob(
  scope: Scope,
  { orgUnitId, positionId, managerId, locationId, workerType }: Filters,
  day: LocalDate,
): RawBuilder<boolean> {
  const conditions = Object.entries({ positionId, managerId, locationId, workerType })
    .filter(([, value]) => value)
    .map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  if (orgUnitId) conditions.push(holdsPositionIn(scope, orgUnitId, day));
  if (conditions.length === 0) return sql`true`;
  return asSet(sql`id in (select employee_id from employee_terms
    where ${day} between valid_from and valid_to and ${sql.join(conditions, sql` and `)})`);
}

/** A movement changes the employee on its date, with no write to show for it. */
function changedAfter({ today, timeZone }: Scope, since: Instant): RawBuilder<boolean> {
  const day = localDateAt(since, timeZone);
  return sql`(updated_at >= ${since} or (end_date >= ${day} and end_date < ${today})
    or id in (select employee_id from employee_terms where valid_from > ${day} and valid_from <= ${today}))`;
}

/** Reads ids alone, so that a page, a search and a count all stay inside one index. */
function idsMatching(scope: Scope, filters: Filters, day: LocalDate) {
  const { search, status, asOf, changedSince, sort, order } = filters;
  let query = scope.db
    .selectFrom('employees')
    .select('id')
    .where(visibleTo(scope, 'job', 'id'))
    .where(containsWords('searchText', search))
    .where(holdsJob(scope, filters, day));
  if (status) query = query.where(sql`coalesce(end_date < ${day}, false)`, '=', status === 'inactive');
  if (asOf) query = query.where('joinDate', '<=', asOf);
  if (changedSince) query = query.where(changedAfter(scope, changedSince));
  return query.orderBy(sortColumns[sort], order).orderBy('searchText', order);
}

/** The page and the total come from one pass, where `findPage` would make two. */
async function pageOfIds({ db }: Scope, matching: Expression<{ id: string }>, { limit, offset }: Paging) {
  const { ids, total } = await db
    .selectFrom(sql`(select array${matching} as ids offset 0)`.as('matching'))
    .select([sql<string[]>`ids[${offset + 1}:${offset + limit}]`.as('ids'), sql<number>`cardinality(ids)`.as('total')])
    .executeTakeFirstOrThrow();
  return toPage(ids, total, { limit, offset });
}

export const listHandlers = implement(employees, {
  async list(scope, filters) {
    const day = filters.asOf ?? scope.today;
    const page = await pageOfIds(scope, idsMatching(scope, filters, day), filters);
    const rows = await rowsOn(scope, page.items, day);
    const items = rows.map((row) =>
      seesPersonal(scope, row.id) ? row : { ...row, baseSalary: undefined, nik: undefined },
    );
    return { ...page, items };
  },

  async search(scope, { search, ids, managed }) {
    if (ids) return [...(await findPeople(scope, ids)).values()];
    const found = await scope.db
      .selectFrom('employees')
      .select('id')
      .where(employedDuring({ from: scope.today, to: FOREVER }))
      .where(containsWords('searchText', search))
      .$if(managed, (query) => query.where(managedBy(scope, 'job', 'id')))
      .orderBy('searchText')
      .limit(SUGGESTIONS)
      .execute();
    return rowsOn(scope, idsOf(found), scope.today);
  },
});

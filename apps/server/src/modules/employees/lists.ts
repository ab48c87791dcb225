import { employees, type EmployeeRow } from '@cloud-hr/contract/employees';
import { idsOf } from '@cloud-hr/rules/lists';
import { FOREVER, localDateAt, type Instant, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import { inOrBelowUnit, positionsOn, unitsOn } from '#modules/organization';
import { implement, pageAndTotalOf, toPage, type Scope } from '#pipeline';
import { asSet, containsWords, prepared } from '#platform/database';
import { employedDuring, findPeople } from './people';
import { seesPersonal, managedBy, visibleTo } from './visibility';

type Filters = z.output<typeof employees.list.input>;

const SUGGESTIONS = 20;

const sortColumns = { fullName: 'searchText', number: 'number', joinDate: 'joinDate' } as const;

type Row = Required<EmployeeRow>;

/** As one JSON value, which arrives sooner than fifty wide rows. Each `limit 1` keeps a join a look-up by key. */
function rowsOf(scope: Scope, ids: RawBuilder<unknown>, day: LocalDate) {
  return sql<Row[]>`to_json(array(select listed from (
    select wanted.id, number, full_name as "fullName", nik, email, phone, join_date as "joinDate", end_date as "endDate",
      position_id as "positionId", title as "positionTitle", grade, org_unit_id as "orgUnitId", manager_id as "managerId",
      location_id as "locationId", worker_type as "workerType", base_salary as "baseSalary",
      pay_basis as "payBasis",
      case when end_date < ${day} then 'inactive' else 'active' end as status,
      unit_name as "orgUnitName", location.name as "locationName",
      (select full_name from employees where id = terms.manager_id) as "managerName"
    from unnest(${ids}) with ordinality wanted (id, place),
      lateral (select number, full_name, nik, email, phone, join_date, end_date, pay_basis from employees
        where id = wanted.id limit 1) employee,
      lateral (select position_id, manager_id, location_id, worker_type, base_salary from employee_terms
        where employee_id = wanted.id and ${day} between valid_from and valid_to limit 1) terms,
      lateral (select title, grade, org_unit_id,
          (select name from ${unitsOn(scope, day)} units where id = org_unit_id limit 1) as unit_name
        from ${positionsOn(scope, day)} positions where id = terms.position_id limit 1) held,
      lateral (select name from work_locations where id = terms.location_id limit 1) location
    order by place) listed))`;
}

/** These employees, in this order, with their job on a day. */
export async function rowsOn(scope: Scope, ids: readonly string[], day: LocalDate): Promise<Row[]> {
  const rows = rowsOf(scope, sql`${ids}::uuid[]`, day);
  const [found] = await prepared(scope.db, sql<{ rows: Row[] }>`select ${rows} as rows`);
  return found?.rows ?? [];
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
  const conditions = [
    visibleTo(scope, 'job', 'id'),
    containsWords('searchText', search),
    holdsJob(scope, filters, day),
  ];
  if (status) conditions.push(status === 'active' ? sql`(end_date < ${day}) is not true` : sql`end_date < ${day}`);
  if (asOf) conditions.push(sql`join_date <= ${asOf}`);
  if (changedSince) conditions.push(changedAfter(scope, changedSince));
  const direction = order === 'desc' ? sql`desc` : sql`asc`;
  return sql`select id from employees where ${sql.join(conditions, sql` and `)}
    order by ${sql.ref(sortColumns[sort])} ${direction}, search_text ${direction}`;
}

/** `findPageInOnePass` would turn off the look-ups that `rowsOf` is made of. */
async function findListed(scope: Scope, filters: Filters) {
  const day = filters.asOf ?? scope.today;
  const query = sql<{ rows: Row[]; total: number }>`
    select ${rowsOf(scope, sql`page`, day)} as rows, total from ${pageAndTotalOf(idsMatching(scope, filters, day), filters)}`;
  const [{ rows, total } = { rows: [], total: 0 }] = await prepared(scope.db, query);
  return { rows, total };
}

export const listHandlers = implement(employees, {
  async list(scope, filters) {
    const { rows, total } = await findListed(scope, filters);
    const items = rows.map((row) =>
      seesPersonal(scope, row.id) ? row : { ...row, baseSalary: undefined, payBasis: undefined, nik: undefined },
    );
    return toPage(items, total, filters);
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

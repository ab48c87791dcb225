import { compensation, type DatedPay } from '@cloud-hr/contract/compensation';
import { groupBy, idsOf, indexBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { FOREVER } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import { checkVisible, employedDuring, employeesOn, personColumns, visibleTo } from '#modules/employees';
import { findOne, implement, toPage, type Scope } from '#pipeline';
import { asSet, containsWords, inOnePass, isAnyOf } from '#platform/database';
import { readComponents } from './reading';

type Filters = z.output<typeof compensation.listRecipients.input>;

/** Those employed today or later who pass the filters, each with their `amount` of the component today, if any. */
function recipientsAmong(scope: Scope, { componentId, search, orgUnitId }: Filters) {
  const { today } = scope;
  const current = sql<{ employeeId: string }>`(
    select distinct on (employee_id) employee_id, amount, rate from recurring_amounts
    where component_id = ${componentId} and valid_from <= ${today} order by employee_id desc, valid_from desc)`;
  return employeesOn(scope, today)
    .leftJoin(current.as('current'), 'current.employeeId', 'employees.id')
    .select([
      'employees.id',
      'searchText',
      sql`nullif(coalesce(amount, round(base_salary * rate / 10000.0)::bigint), 0)`.as('amount'),
    ])
    .where(asSet(visibleTo(scope, 'personal', 'employees.id')))
    .where(employedDuring({ from: today, to: FOREVER }))
    .where(containsWords('searchText', search))
    .$call((query) => (orgUnitId ? query.where('orgUnitId', '=', orgUnitId) : query));
}

async function findRecipients(scope: Scope, filters: Filters) {
  const { sort, order, limit, offset } = filters;
  const sorted = {
    recipientsFirst: sql`amount is null, search_text`,
    fullName: sql`search_text`,
    amount: sql`coalesce(amount, 0)`,
  }[sort];
  const query = sql<{ page: { id: string; amount: Rupiah | null }[]; total: number; sum: Rupiah }>`
    with people as ${recipientsAmong(scope, filters)}, page as (
      select id, amount from people order by ${sorted} ${sql.raw(order)}, id limit ${limit} offset ${offset})
    select to_json(array(select page from page)) as page, count(*) as total, coalesce(sum(amount), 0) as sum from people`;
  const [found = { page: [], total: 0, sum: 0 }] = await inOnePass(scope.db, query);
  return found;
}

/** These people by id, each with the component's setting today and the one after it. */
async function readSettings(scope: Scope, componentId: string, employeeIds: readonly string[]) {
  const { today } = scope;
  const first = (chosen: RawBuilder<unknown>) => sql<DatedPay | null>`(
    select json_build_object('from', dated.valid_from, 'amount', amount, 'rate', rate) from recurring_amounts dated
    where dated.employee_id = employees.id and component_id = ${componentId} and ${chosen} limit 1)`;
  const people = await employeesOn(scope, today)
    .select([
      ...personColumns,
      first(sql`dated.valid_from <= ${today} order by dated.valid_from desc`).as('current'),
      first(sql`dated.valid_from > ${today} order by dated.valid_from`).as('next'),
    ])
    .where(isAnyOf('employees.id', employeeIds))
    .execute();
  return indexBy(people, ({ id }) => id);
}

export const amountListHandlers = implement(compensation, {
  async listRecipients(scope, filters) {
    const { componentId } = filters;
    await findOne(scope.db.selectFrom('payComponents').select('id').where('id', '=', componentId));
    const { page, total, sum } = await findRecipients(scope, filters);
    const people = await readSettings(scope, componentId, idsOf(page));
    const items = page.flatMap(({ id, amount }) => {
      const employee = people.get(id);
      return employee ? { ...employee, employee, amount } : [];
    });
    return { ...toPage(items, total, filters), sum };
  },

  async listAmounts(scope, { employeeId }) {
    await checkVisible(scope, 'personal', [employeeId]);
    const rows = await scope.db
      .selectFrom('recurringAmounts')
      .select(['componentId', 'validFrom as from', 'amount', 'rate'])
      .where('employeeId', '=', employeeId)
      .orderBy('validFrom')
      .execute();
    const histories = groupBy(rows, (row) => row.componentId);
    return Object.values(await readComponents(scope)).flatMap((component) => {
      const history = histories.get(component.id);
      return history ? [{ component, history }] : [];
    });
  },
});

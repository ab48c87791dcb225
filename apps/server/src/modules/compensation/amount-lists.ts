import { compensation, type DatedPay } from '@cloud-hr/contract/compensation';
import { groupBy } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { checkVisible, employedDuring, employeesOn, personColumns, visibleTo } from '#modules/employees';
import { findOne, implement, toPage } from '#pipeline';
import { containsWords } from '#platform/database';
import { readComponents } from './reading';

function datedPay(componentId: string, chosen: RawBuilder<unknown>, value: RawBuilder<unknown>) {
  return sql`(select ${value} from recurring_amounts dated
    where dated.employee_id = employees.id and component_id = ${componentId} and ${chosen} limit 1)`;
}

export const amountListHandlers = implement(compensation, {
  async listRecipients(scope, { componentId, search, orgUnitId, sort, order, ...paging }) {
    const { db, today } = scope;
    await findOne(db.selectFrom('payComponents').select('id').where('id', '=', componentId));
    const current = sql`dated.valid_from <= ${today} order by dated.valid_from desc`;
    const next = sql`dated.valid_from > ${today} order by dated.valid_from`;
    const whole = sql`json_build_object('from', dated.valid_from, 'amount', amount, 'rate', rate)`;
    const amount = datedPay(
      componentId,
      current,
      sql`nullif(coalesce(amount, round(base_salary * rate / 10000.0)), 0)`,
    );
    const people = employeesOn(scope, today)
      .where(visibleTo(scope, 'personal', 'employees.id'))
      .where(employedDuring({ from: today, to: FOREVER }))
      .where(containsWords('searchText', search))
      .$call((query) => (orgUnitId ? query.where('orgUnitId', '=', orgUnitId) : query));
    const rows = people
      .select([
        ...personColumns,
        amount.$castTo<number | null>().as('amount'),
        datedPay(componentId, current, whole).$castTo<DatedPay | null>().as('current'),
        datedPay(componentId, next, whole).$castTo<DatedPay | null>().as('next'),
      ])
      .$if(sort === 'recipientsFirst', (query) => query.orderBy(sql`${amount} is null`))
      .orderBy(sort === 'amount' ? sql`coalesce(${amount}, 0)` : 'searchText', order)
      .orderBy('employees.id');
    const items = (await rows.limit(paging.limit).offset(paging.offset).execute()).map((row) => ({
      ...row,
      employee: row,
    }));
    const { total, sum } = await findOne(
      people.select([sql<number>`count(*)`.as('total'), sql<number>`coalesce(sum(${amount}), 0)`.as('sum')]),
    );
    return { ...toPage(items, total, paging), sum };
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

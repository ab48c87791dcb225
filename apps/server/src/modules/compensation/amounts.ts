import { amountRefusals, compensation, type DatedPay } from '@cloud-hr/contract/compensation';
import { refusals } from '@cloud-hr/contract/core';
import { indexBy, unique } from '@cloud-hr/rules/lists';
import { formatRate, formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { addDays, FOREVER, formatDate, formatDateRange, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { z } from 'zod';
import { checkManages, employedDuring, employeesOn } from '#modules/employees';
import { audit, findOne, implement, type Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';
import { amountSpans } from './reading';

type Setting = z.output<typeof compensation.setAmounts.input>;
type Pay = Pick<DatedPay, 'amount' | 'rate'>;

export interface NewAmount extends Partial<Pay> {
  employeeId: string;
  componentId: string;
  from: LocalDate;
}

/** Writers of a component's amounts take turns on its row, and so does whoever archives it. */
async function lockRecurring({ db }: Scope, ids: string[]) {
  const components = await db
    .selectFrom('payComponents')
    .selectAll()
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (components.length < ids.length) throw refusals.notFound();
  if (components.some(({ source, archived }) => archived || source === 'manual')) throw amountRefusals.notRecurring();
  return components;
}

/** Sets any number of dated amounts, each in place of one that starts on the same day. */
export async function setRecurringAmounts(scope: Scope, amounts: readonly NewAmount[]): Promise<void> {
  if (amounts.length === 0) return;
  await lockRecurring(scope, unique(amounts.map((row) => row.componentId)));
  await insertMany(
    scope.db,
    'recurringAmounts',
    amounts.map(({ employeeId, componentId, from, amount, rate }) => ({
      employeeId,
      componentId,
      validFrom: from,
      amount,
      rate,
    })),
    sql`on conflict on constraint recurring_amounts_pkey do update set amount = excluded.amount, rate = excluded.rate`,
  );
}

async function findAudience(scope: Scope, setting: Setting): Promise<string[]> {
  const { audience, employeeIds, componentId, orgUnitId, positionId, from, to } = setting;
  if (audience === 'people') return checkManages(scope, 'personal', employeeIds).then(() => unique(employeeIds));
  const isStaff = sql<boolean>`worker_type <> 'nonEmployee'`;
  const conditions = {
    everyone: isStaff,
    position: sql<boolean>`${isStaff} and position_id = ${positionId}`,
    unit: sql<boolean>`${isStaff} and org_unit_id in (
      with recursive units as (
        select ${orgUnitId}::uuid as id union select child.id from org_units child join units on child.parent_id = units.id
      ) select id from units)`,
    recipients: sql<boolean>`employees.id = any(array(
      select employee_id from ${amountSpans(sql`component_id = ${componentId}`)} spans
      where ${from} between spans.valid_from and spans.valid_to and amount is distinct from 0))`,
  };
  const people = await employeesOn(scope, from)
    .select('employees.id')
    .where(employedDuring({ from, to: to ?? FOREVER }))
    .where(conditions[audience])
    .execute();
  if (people.length === 0) throw amountRefusals.nobodyChosen();
  return people.map(({ id }) => id);
}

const amountsOf = (componentId: string, employeeIds: readonly string[]) =>
  sql<boolean>`component_id = ${componentId} and ${isAnyOf('employeeId', employeeIds)}`;

async function payOn({ db }: Scope, componentId: string, employeeIds: readonly string[], day: LocalDate) {
  const rows = await db
    .selectFrom('recurringAmounts')
    .distinctOn('employeeId')
    .select(['employeeId', 'amount', 'rate'])
    .where(amountsOf(componentId, employeeIds))
    .where('validFrom', '<=', day)
    .orderBy('employeeId')
    .orderBy('validFrom', 'desc')
    .execute();
  return indexBy(rows, (row) => row.employeeId);
}

/** Empties a range, and gives the rows that put each person back on what they would have had after it. */
async function clearRange(scope: Scope, componentId: string, employeeIds: string[], { from, to }: DateRange) {
  const dayAfter = addDays(to, 1);
  const after = await payOn(scope, componentId, employeeIds, dayAfter);
  await scope.db
    .deleteFrom('recurringAmounts')
    .where(amountsOf(componentId, employeeIds))
    .where(({ between }) => between('validFrom', from, to))
    .execute();
  return employeeIds.map((employeeId) => ({
    employeeId,
    componentId,
    from: dayAfter,
    amount: 0,
    ...after.get(employeeId),
  }));
}

export function auditPay(
  scope: Scope,
  employeeId: string,
  subject: Wording,
  dates: Wording,
  [before, after]: (Pay | undefined)[],
) {
  const show = (pay?: Pay) => (pay ? (pay.rate ? formatRate(pay.rate) : formatRupiah(pay.amount ?? 0)) : null);
  const change = { field: joinWordings([subject, dates]), from: show(before), to: show(after) };
  audit(scope, { subject, employeeId, changes: [{ ...change, needs: 'pay.read' }] });
}

export const amountHandlers = implement(compensation, {
  async setAmounts(scope, setting) {
    const { componentId, from, to, amount, rate } = setting;
    const [component] = await lockRecurring(scope, [componentId]);
    const employeeIds = await findAudience(scope, setting);
    const before = await payOn(scope, componentId, employeeIds, from);
    const resumed = to ? await clearRange(scope, componentId, employeeIds, { from, to }) : [];
    const given = employeeIds.map((employeeId) => ({ employeeId, componentId, from, amount, rate }));
    await setRecurringAmounts(scope, [...given, ...resumed]);
    const dates = to ? formatDateRange({ from, to }) : formatDate(from);
    for (const id of employeeIds) auditPay(scope, id, component?.name ?? '', dates, [before.get(id), setting]);
    return { people: employeeIds.length };
  },

  async deleteAmount(scope, { employeeId, componentId, from }) {
    await checkManages(scope, 'personal', [employeeId]);
    const [component] = await lockRecurring(scope, [componentId]);
    const dated = scope.db.deleteFrom('recurringAmounts').where(amountsOf(componentId, [employeeId]));
    const before = await findOne(dated.where('validFrom', '=', from).returning(['amount', 'rate']));
    auditPay(scope, employeeId, component?.name ?? '', formatDate(from), [before]);
  },
});

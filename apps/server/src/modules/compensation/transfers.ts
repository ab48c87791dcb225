import { groupBy } from '@cloud-hr/rules/lists';
import { formatDate, later, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { findCompany } from '#modules/companies';
import { employeeTransferred } from '#modules/employees';
import type { Scope } from '#pipeline';
import { takeTurn } from '#platform/database';
import { auditPay, setRecurringAmounts, type NewAmount } from './amounts';
import { auditComponent } from './components';
import { amountSpans, readComponents, type OwnComponent } from './reading';

/** Each component that the person has on the day or later, with its dated amounts from that day on. */
async function readPayFrom(scope: Scope, employeeId: string, day: LocalDate) {
  const { rows } = await sql<Required<NewAmount>>`
    select employee_id, component_id, valid_from as "from", amount, rate
    from ${amountSpans(sql`employee_id = ${employeeId}`)} spans where valid_to >= ${day}`.execute(scope.db);
  const amountsOf = groupBy(rows, (row) => row.componentId);
  return Object.values(await readComponents(scope)).flatMap((component) => {
    const amounts = (amountsOf.get(component.id) ?? []).map((row) => ({ ...row, from: later(row.from, day) }));
    return amounts.some(({ amount }) => amount !== 0) ? [{ component, amounts }] : [];
  });
}

const paidAlike = ['kind', 'source', 'nonCash'] as const;

/**
 * The component here of the same name that is paid in the same way. A missing earning is added. A missing deduction
 * is not, since this company would withhold money for a cooperative, union or fund that it has no dealings with.
 */
async function counterpartOf(scope: Scope, component: OwnComponent, fromCompany: string) {
  await takeTurn(scope.db, 'payComponents', scope.companyId);
  const own = Object.values(await readComponents(scope)).filter(({ archived }) => !archived);
  for (const name of [component.name, `${component.name} (${fromCompany})`]) {
    const namesake = own.find((other) => other.name.toLowerCase() === name.toLowerCase());
    if (namesake && paidAlike.every((trait) => namesake[trait] === component[trait])) return namesake;
    if (namesake || component.kind === 'deduction') continue;
    const copy = { ...component, id: randomUUID(), companyId: scope.companyId, name, archived: false, revision: 0 };
    await scope.db.insertInto('payComponents').values(copy).execute();
    auditComponent(scope, null, copy);
    return copy;
  }
  return null;
}

/** Like the salary, they are copied when the transfer is recorded, so the new company can see and change them ahead. */
export const carryPay = employeeTransferred.listen(async (scope, transfer) => {
  const { fromEmployeeId, toEmployeeId: employeeId, effectiveDate, inNewCompany } = transfer;
  const pay = await readPayFrom(scope, fromEmployeeId, effectiveDate);
  const company = await findCompany(scope);
  await inNewCompany(async (there) => {
    for (const { component, amounts } of pay) {
      const counterpart = await counterpartOf(there, component, company.name);
      if (!counterpart) continue;
      const carried = amounts.map((dated) => ({ ...dated, employeeId, componentId: counterpart.id }));
      await setRecurringAmounts(there, carried);
      for (const dated of carried)
        auditPay(there, employeeId, counterpart.name, formatDate(dated.from), [undefined, dated]);
    }
  });
});

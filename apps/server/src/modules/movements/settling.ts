import { refusals } from '@cloud-hr/contract/core';
import { hiringRefusals } from '@cloud-hr/contract/employees';
import { movementRefusals } from '@cloud-hr/contract/movements';
import { indexBy, unique } from '@cloud-hr/rules/lists';
import type { LocalDate } from '@cloud-hr/rules/time';
import { loopFinder, type ReportingLine } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { checkHrAdminRemains } from '#modules/companies';
import { applyMovements, lockEmployee, type EmployeeRecord } from '#modules/employees';
import type { Scope } from '#pipeline';
import { isAnyOf, takeTurn } from '#platform/database';

/** A company's movements take turns, since two that are each sound can close a reporting loop together. */
export const takeMovementsTurn = ({ db, companyId }: Scope) => takeTurn(db, 'movements', companyId);

export async function lockForMovement(scope: Scope, employeeId: string): Promise<EmployeeRecord> {
  await takeMovementsTurn(scope);
  return lockEmployee(scope, employeeId);
}

const lastDaysOf = ({ db }: Scope, ids: readonly string[]) =>
  db.selectFrom('employees').select(['id', 'endDate']).where(isAnyOf('id', ids)).execute();

/** Gives the check that one of these managers has not left by a day. */
export async function managerChecker(scope: Scope, managerIds: readonly (string | null)[]) {
  const named = unique(managerIds).filter((id) => id !== null);
  const managers = indexBy(named.length > 0 ? await lastDaysOf(scope, named) : [], ({ id }) => id);
  return (managerId: string | null, day: LocalDate): void => {
    if (!managerId) return;
    const manager = managers.get(managerId);
    if (!manager) throw refusals.notFound();
    if (manager.endDate && manager.endDate < day) throw movementRefusals.managerLeft();
  };
}

export async function checkManager(scope: Scope, managerId: string | null, day: LocalDate): Promise<void> {
  (await managerChecker(scope, [managerId]))(managerId, day);
}

async function linesAbove({ db }: Scope, employeeIds: readonly string[]): Promise<ReportingLine[]> {
  const { rows } = await sql<ReportingLine>`
    with recursive lines as (
      select employee_id, manager_id, valid_from, valid_to from employee_terms
      where ${isAnyOf('employeeId', employeeIds)}
      union
      select above.* from lines, lateral (select employee_id, manager_id, valid_from, valid_to from employee_terms
        where employee_id = lines.manager_id offset 0) above
    )
    select employee_id, manager_id, valid_from as from, valid_to as to from lines`.execute(db);
  return rows;
}

/** Movements dated outside their employment. */
function findStranded({ db }: Scope, employeeIds: readonly string[]) {
  return db
    .selectFrom('movements')
    .select(['employeeId', 'effectiveDate'])
    .where(isAnyOf('employeeId', employeeIds))
    .where(
      sql<boolean>`(select effective_date < join_date or effective_date > end_date
        from employees where employees.id = movements.employee_id)`,
    )
    .execute();
}

/** Call after any change to people's movements. Derives their terms, and gives the check that a history can stand. */
export async function settleAll(scope: Scope, employeeIds: readonly string[]) {
  await applyMovements(scope, employeeIds);
  if ((await lastDaysOf(scope, employeeIds)).some(({ endDate }) => endDate)) await checkHrAdminRemains(scope);
  const stranded = indexBy(await findStranded(scope, employeeIds), ({ employeeId }) => employeeId);
  const isInLoop = loopFinder(await linesAbove(scope, employeeIds));
  return ({ id, fullName }: EmployeeRecord): void => {
    const date = stranded.get(id)?.effectiveDate;
    if (date) throw movementRefusals.strandsMovement({ date });
    if (isInLoop(id)) throw hiringRefusals.reportingLoop({ name: fullName });
  };
}

export async function settle(scope: Scope, employee: EmployeeRecord): Promise<void> {
  (await settleAll(scope, [employee.id]))(employee);
}

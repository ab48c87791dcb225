import { hiringRefusals } from '@cloud-hr/contract/employees';
import { movementRefusals } from '@cloud-hr/contract/movements';
import type { LocalDate } from '@cloud-hr/rules/time';
import { loopFinder, type ReportingLine } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { checkHrAdminRemains } from '#modules/companies';
import { applyMovements, lockEmployee, type EmployeeRecord } from '#modules/employees';
import { findOne, type Scope } from '#pipeline';
import { takeTurn } from '#platform/database';

/** A company's movements take turns, since two that are each sound can close a reporting loop together. */
export const takeMovementsTurn = ({ db, companyId }: Scope) => takeTurn(db, 'movements', companyId);

export async function lockForMovement(scope: Scope, employeeId: string): Promise<EmployeeRecord> {
  await takeMovementsTurn(scope);
  return lockEmployee(scope, employeeId);
}

export async function checkManager({ db }: Scope, managerId: string | null, day: LocalDate): Promise<void> {
  if (!managerId) return;
  const { endDate } = await findOne(db.selectFrom('employees').select('endDate').where('id', '=', managerId));
  if (endDate && endDate < day) throw movementRefusals.managerLeft();
}

async function linesAbove({ db }: Scope, employeeId: string): Promise<ReportingLine[]> {
  const { rows } = await sql<ReportingLine>`
    with recursive lines as (
      select employee_id, manager_id, valid_from, valid_to from employee_terms where employee_id = ${employeeId}
      union
      select above.* from lines, lateral (select employee_id, manager_id, valid_from, valid_to from employee_terms
        where employee_id = lines.manager_id offset 0) above
    )
    select employee_id, manager_id, valid_from as from, valid_to as to from lines`.execute(db);
  return rows;
}

/** Call after any change to someone's movements. Derives their terms, and refuses a history that cannot stand. */
export async function settle(scope: Scope, { id, fullName }: EmployeeRecord): Promise<void> {
  await applyMovements(scope, [id]);
  const { joinDate, endDate } = await lockEmployee(scope, id);
  const stranded = await scope.db
    .selectFrom('movements')
    .select('effectiveDate as date')
    .where('employeeId', '=', id)
    .where(sql<boolean>`(effective_date < ${joinDate} or effective_date > ${endDate})`)
    .executeTakeFirst();
  if (stranded) throw movementRefusals.strandsMovement(stranded);
  if (loopFinder(await linesAbove(scope, id))(id)) throw hiringRefusals.reportingLoop({ name: fullName });
  if (endDate) await checkHrAdminRemains(scope);
}

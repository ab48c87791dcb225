import { movementRefusals, movements } from '@cloud-hr/contract/movements';
import { FOREVER } from '@cloud-hr/rules/time';
import { employeesOn, exitWithdrawn, lockEmployee, type EmployeeRecord } from '#modules/employees';
import { withdrawRequest } from '#modules/requests';
import { findOne, implement, type Scope } from '#pipeline';
import { auditMovement, findEntry, historyOf, type Entry } from './history';
import { takeEmploymentsTurn } from './next-employment';
import { lockForMovement, settle } from './settling';
import { undoTransfer } from './transfers';

/** Since a last day that has passed, the person may have been rehired or their position deleted. */
async function checkCanReturn(scope: Scope, { id, personId }: EmployeeRecord): Promise<void> {
  await takeEmploymentsTurn(scope, personId);
  const rehire = scope.db.selectFrom('employees').select('id').where('previousEmployeeId', '=', id);
  if (await rehire.executeTakeFirst()) throw movementRefusals.rehiredSince();
  const { deletedOn } = await findOne(
    employeesOn(scope, FOREVER).select('positions.deletedOn').where('employees.id', '=', id).forKeyShare('positions'),
  );
  if (deletedOn) throw movementRefusals.positionGone();
}

async function erase(scope: Scope, employee: EmployeeRecord, entry: Entry): Promise<void> {
  await scope.db.deleteFrom('movements').where('id', '=', entry.id).execute();
  await settle(scope, employee);
  const changes = entry.changes.map((change) => ({ ...change, from: change.to, to: change.from }));
  auditMovement(scope, employee, { ...entry, changes });
}

async function takeReportsBack(scope: Scope, exitId: string): Promise<void> {
  const caused = scope.db.selectFrom('movements').select(['id', 'employeeId']).where('causeId', '=', exitId);
  for (const { id, employeeId } of await caused.execute()) {
    const report = await lockEmployee(scope, employeeId);
    await erase(scope, report, await findEntry(scope, employeeId, (entry) => entry.id === id));
  }
}

export async function undoMovement(scope: Scope, employeeId: string, id: string): Promise<void> {
  const employee = await lockForMovement(scope, employeeId);
  const entry = (await historyOf(scope, employeeId)).find((entry) => entry.id === id);
  if (!entry || !(entry.isUpcoming || entry.type === 'termination')) throw movementRefusals.inEffect();
  if (!entry.isUpcoming) await checkCanReturn(scope, employee);
  await erase(scope, employee, entry);

  const { leavingReason, otherCompanyId, otherEmployeeId } = entry;
  if (!leavingReason || !employee.endDate) return;
  await exitWithdrawn.emit(scope, { employeeId, lastDay: employee.endDate });
  await takeReportsBack(scope, id);
  if (otherCompanyId && otherEmployeeId) await undoTransfer(scope, otherCompanyId, otherEmployeeId);
}

export const withdrawingHandlers = implement(movements, {
  async withdraw(scope, { id }) {
    const { type, employeeId, requestId } = await findOne(
      scope.db.selectFrom('movements').select(['type', 'employeeId', 'requestId']).where('id', '=', id),
    );
    if (type === 'hire') throw movementRefusals.isHire();
    // Reversing the request undoes its movement, and shows on the request's timeline.
    await (requestId ? withdrawRequest(scope, requestId) : undoMovement(scope, employeeId, id));
  },
});

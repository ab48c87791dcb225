import type { NewEmployee } from '@cloud-hr/contract/employees';
import { movementRefusals, movements, type NextEmployment } from '@cloud-hr/contract/movements';
import { addDays } from '@cloud-hr/rules/time';
import {
  copyDocuments,
  employeeRehired,
  hireSuccessor,
  readPredecessor,
  suggestNumber,
  type Predecessor,
} from '#modules/employees';
import { findOne, implement, type Scope } from '#pipeline';
import { takeTurn } from '#platform/database';
import { checkManager } from './settling';

export const takeEmploymentsTurn = ({ db }: Scope, personId: string) => takeTurn(db, 'employments', personId);

/** One person has one employment in a company at a time, and their sign-in belongs to the latest. */
async function checkHasLeft(scope: Scope, personId: string, { effectiveDate }: NextEmployment): Promise<void> {
  const { db, today } = scope;
  await takeEmploymentsTurn(scope, personId);
  for (const { endDate } of await db
    .selectFrom('employees')
    .select('endDate')
    .where('personId', '=', personId)
    .execute()) {
    if (!endDate || endDate >= today) throw movementRefusals.stillEmployed();
    if (endDate >= effectiveDate) throw movementRefusals.tooEarly({ date: addDays(endDate, 1) });
  }
}

export async function openNextEmployment(
  scope: Scope,
  before: Predecessor,
  next: NextEmployment,
  particulars: Partial<NewEmployee>,
): Promise<string> {
  await checkHasLeft(scope, before.personId, next);
  await checkManager(scope, next.toManagerId, next.effectiveDate);
  return hireSuccessor(scope, before, {
    number: next.number ?? (await suggestNumber(scope)),
    joinDate: next.effectiveDate,
    positionId: next.toPositionId,
    managerId: next.toManagerId,
    locationId: next.toLocationId,
    workerType: next.toWorkerType ?? before.workerType,
    baseSalary: next.newSalary ?? before.baseSalary,
    contractEnd: next.contractEnd,
    ...particulars,
  });
}

/** Whichever of a person's employments HR starts from, the sign-in and the current details are on the last. */
async function lastEmploymentOf({ db }: Scope, employeeId: string): Promise<string> {
  const person = db.selectFrom('employees').select('personId').where('id', '=', employeeId);
  const latestFirst = db
    .selectFrom('employees')
    .select('id')
    .where('personId', '=', person)
    .orderBy('joinDate', 'desc');
  return (await findOne(latestFirst)).id;
}

export const rehireHandlers = implement(movements, {
  async rehire(scope, { keepsService, payBasis, ...next }) {
    const before = await readPredecessor(scope, await lastEmploymentOf(scope, next.employeeId), next.effectiveDate);
    const id = await openNextEmployment(scope, before, next, {
      serviceDate: keepsService ? before.serviceDate : null,
      bpjsEnrolment: null,
      ...(payBasis && payBasis !== before.payBasis && { payBasis, taxTreatment: null }),
    });
    await scope.db.updateTable('movements').set({ note: next.note }).where('employeeId', '=', id).execute();
    await copyDocuments(scope, before.id, id);
    await employeeRehired.emit(scope, { employeeId: id });
    return { id };
  },
});

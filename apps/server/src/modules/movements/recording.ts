import { employeeLabels } from '@cloud-hr/contract/employees';
import { movementRefusals, type NewMovement } from '@cloud-hr/contract/movements';
import type { Phrase } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { moveJoinDate, type EmployeeRecord } from '#modules/employees';
import { changesBetween, type Scope } from '#pipeline';
import { findEntry, isHire, standingFields, type Entry } from './history';
import { checkManager, settle } from './settling';
import type { Summary } from './tables';

export interface Identity {
  id: string;
  requestId: string | null;
  causeId?: string;
}

const hireCorrected: Phrase = { id: 'Koreksi data awal kerja', en: 'Correction of the hire' };

async function correctHire(scope: Scope, employee: EmployeeRecord, movement: NewMovement): Promise<Summary> {
  const { effectiveDate, note } = movement;
  const before = await findEntry(scope, employee.id, isHire);
  if (effectiveDate !== employee.joinDate) {
    if (employee.previousEmployeeId) throw movementRefusals.joinDateIsLinked();
    await moveJoinDate(scope, employee, effectiveDate);
  }
  await scope.db
    .updateTable('movements')
    .set({
      effectiveDate,
      toPositionId: movement.toPositionId ?? before.toPositionId,
      toManagerId: movement.clearsManager ? null : (movement.toManagerId ?? before.toManagerId),
      toLocationId: movement.toLocationId ?? before.toLocationId,
      toWorkerType: movement.toWorkerType ?? before.toWorkerType,
      newSalary: movement.newSalary ?? before.newSalary,
      note: note ?? before.note,
    })
    .where('id', '=', before.id)
    .execute();
  await settle(scope, employee);

  const after = await findEntry(scope, employee.id, isHire);
  const changes = [
    ...changesBetween(before, after, { effectiveDate: { label: employeeLabels.joinDate, show: formatDate } }),
    ...changesBetween(before.after, after.after, standingFields),
  ];
  return { title: hireCorrected, effectiveDate, changes, note };
}

export function checkTiming({ joinDate, endDate }: EmployeeRecord, { type, effectiveDate }: NewMovement): void {
  if (endDate && (type === 'termination' || effectiveDate > endDate))
    throw movementRefusals.alreadyLeaving({ date: endDate });
  if (type !== 'hire' && effectiveDate < joinDate) throw movementRefusals.tooEarly({ date: joinDate });
}

export function checkSense({ probationEnd }: EmployeeRecord, { type, effectiveDate, before, after }: Entry): void {
  const { grade: from = 0 } = before;
  const { grade: to = 0 } = after;
  if ((type === 'promotion' && to < from) || (type === 'demotion' && to > from))
    throw movementRefusals.wrongWay({ from, to });
  if ((before.workerType === 'nonEmployee') !== (after.workerType === 'nonEmployee'))
    throw movementRefusals.otherKindOfWorker();
  const isOnProbation = probationEnd !== null && effectiveDate <= probationEnd;
  if (after.leavingReason === 'contractEnd' && after.workerType === 'permanent' && !isOnProbation)
    throw movementRefusals.noContractToEnd();
}

async function addMovement(
  scope: Scope,
  employee: EmployeeRecord,
  { reportsGoToId, ...movement }: NewMovement,
  identity: Identity,
): Promise<Summary> {
  const { employeeId, type, effectiveDate, leavingReason, note } = movement;
  const facts = type === 'termination' ? { employeeId, type, effectiveDate, leavingReason, note } : movement;
  await scope.db
    .insertInto('movements')
    .values({ ...facts, ...identity, recordedAt: scope.now })
    .execute();
  await settle(scope, employee);
  const entry = await findEntry(scope, employeeId, ({ id }) => id === identity.id);
  checkSense(employee, entry);
  return { title: entry.title, effectiveDate, changes: entry.changes, note };
}

/** Puts a movement within one company on record, or refuses it. */
export async function recordMovement(
  scope: Scope,
  employee: EmployeeRecord,
  movement: NewMovement,
  identity: Identity,
): Promise<Summary> {
  const { type, effectiveDate, toManagerId } = movement;
  checkTiming(employee, movement);
  await checkManager(scope, toManagerId, effectiveDate);
  const summary =
    type === 'hire'
      ? await correctHire(scope, employee, movement)
      : await addMovement(scope, employee, movement, identity);
  if (summary.changes.length === 0) throw movementRefusals.nothingChanges();
  return summary;
}

import { Refusal, refusals } from '@cloud-hr/contract/core';
import { employeeLabels } from '@cloud-hr/contract/employees';
import { movementRefusals, type NewMovement } from '@cloud-hr/contract/movements';
import { unique } from '@cloud-hr/rules/lists';
import type { Phrase } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { moveJoinDate, type EmployeeRecord } from '#modules/employees';
import { changesBetween, type Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import { findEntry, historiesOf, isHire, standingFields, type Entry } from './history';
import { managerChecker, settleAll } from './settling';
import type { Summary } from './tables';

export interface Identity {
  id: string;
  requestId: string | null;
  causeId?: string;
}

interface Move {
  /** As locked before the movement. */
  employee: EmployeeRecord;
  movement: NewMovement;
  identity: Identity;
}

const hireCorrected: Phrase = { id: 'Koreksi data awal kerja', en: 'Correction of the hire' };

/** Gives a refusal instead of throwing it. */
export async function attempt<Result>(work: () => Result | Promise<Result>): Promise<Result | Refusal> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Gives the hire as it was. */
async function correctHire(scope: Scope, { employee, movement }: Move): Promise<Entry> {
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
  return before;
}

function summariseCorrection({ effectiveDate, note }: NewMovement, before: Entry, after: Entry): Summary {
  const changes = [
    ...changesBetween(before, after, { effectiveDate: { label: employeeLabels.joinDate, show: formatDate } }),
    ...changesBetween(before.after, after.after, standingFields),
  ];
  return { title: hireCorrected, effectiveDate, changes, note };
}

export function checkTiming(
  { joinDate, endDate }: Pick<EmployeeRecord, 'joinDate' | 'endDate'>,
  { type, effectiveDate }: NewMovement,
): void {
  if (endDate && (type === 'termination' || effectiveDate > endDate))
    throw movementRefusals.alreadyLeaving({ date: endDate });
  if (type !== 'hire' && effectiveDate < joinDate) throw movementRefusals.tooEarly({ date: joinDate });
}

function checkSense({ probationEnd }: EmployeeRecord, { type, effectiveDate, before, after }: Entry): void {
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

function rowOf({ now }: Scope, { movement: { reportsGoToId, ...movement }, identity }: Move) {
  const { employeeId, type, effectiveDate, leavingReason, note } = movement;
  const exit = { employeeId, type, effectiveDate, leavingReason, note, clearsManager: false };
  return { ...(type === 'termination' ? exit : movement), ...identity, recordedAt: now };
}

function summarise({ employee, movement, identity }: Move, history: Entry[], oldHire: Entry | null): Summary {
  const entry = history.find(({ id }) => id === (oldHire ?? identity).id);
  if (!entry) throw refusals.notFound();
  if (!oldHire) checkSense(employee, entry);
  const { effectiveDate, note } = movement;
  const summary = oldHire
    ? summariseCorrection(movement, oldHire, entry)
    : { title: entry.title, effectiveDate, changes: entry.changes, note };
  // Changes go by name, and two branches can each have a `Gudang` with the same titles.
  const keepsPosition = (oldHire?.after ?? entry.before).positionId === entry.after.positionId;
  if (summary.changes.length === 0 && keepsPosition) throw movementRefusals.nothingChanges();
  return summary;
}

/**
 * Puts any number of movements within one company on record, and gives each its summary or its refusal.
 * After a refusal the caller must roll back.
 */
export async function recordMoves(scope: Scope, moves: readonly Move[]): Promise<Map<Move, Summary | Refusal>> {
  const outcomes = new Map<Move, Summary | Refusal>();
  const timely: { move: Move; oldHire: Entry | null }[] = [];
  const checkManager = await managerChecker(
    scope,
    moves.map(({ movement }) => movement.toManagerId),
  );
  for (const move of moves) {
    const { employee, movement } = move;
    const oldHire = await attempt(() => {
      checkTiming(employee, movement);
      checkManager(movement.toManagerId, movement.effectiveDate);
      return movement.type === 'hire' ? correctHire(scope, move) : null;
    });
    if (oldHire instanceof Refusal) outcomes.set(move, oldHire);
    else timely.push({ move, oldHire });
  }
  if (timely.length === 0) return outcomes;

  const rows = timely.flatMap(({ move, oldHire }) => (oldHire ? [] : rowOf(scope, move)));
  await insertMany(scope.db, 'movements', rows);
  const ids = unique(timely.map(({ move }) => move.employee.id));
  const [checkHistory, histories] = [await settleAll(scope, ids), await historiesOf(scope, ids)];
  for (const { move, oldHire } of timely) {
    const outcome = await attempt(() => {
      checkHistory(move.employee);
      return summarise(move, histories.get(move.employee.id) ?? [], oldHire);
    });
    outcomes.set(move, outcome);
  }
  return outcomes;
}

/** Records one, and throws its refusal. */
export async function recordMovement(scope: Scope, move: Move): Promise<Summary> {
  const outcome = (await recordMoves(scope, [move])).get(move) ?? refusals.notFound();
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

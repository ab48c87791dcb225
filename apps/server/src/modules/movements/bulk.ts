import { Refusal, refusals } from '@cloud-hr/contract/core';
import type { NewMovement } from '@cloud-hr/contract/movements';
import { employeeIdsOf, groupBy, inBatches, indexBy } from '@cloud-hr/rules/lists';
import { randomUUID } from 'node:crypto';
import { needsApproval } from '#modules/requests';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { auditMovement } from './history';
import { propose } from './proposing';
import { attempt, checkTiming, recordMoves } from './recording';
import { takeMovementsTurn } from './settling';

async function lockMoves({ db }: Scope, movements: readonly NewMovement[]) {
  const ids = movements.map(({ employeeId }) => employeeId);
  const held = await db.selectFrom('employees').selectAll().where(isAnyOf('id', ids)).forNoKeyUpdate().execute();
  const people = indexBy(held, ({ id }) => id);
  return movements.map((movement) => {
    const employee = people.get(movement.employeeId);
    if (!employee) throw refusals.notFound();
    return { employee, movement, identity: { id: randomUUID(), requestId: null } };
  });
}

/**
 * Records any number of movements within the company, or proposes them where a workflow is set. Gives every refusal
 * and not just the first: if there is one, the caller must roll back. Checks no access.
 */
export async function recordMovements(
  scope: Scope,
  movements: readonly NewMovement[],
): Promise<Map<NewMovement, Refusal>> {
  await takeMovementsTurn(scope);
  const refused = new Map<NewMovement, Refusal>();
  const hasWorkflow = await needsApproval(scope, 'movement');
  // A corrected join date goes first, since the same person's other movements are checked against it.
  const goesAlone = ({ type, reportsGoToId }: NewMovement) => hasWorkflow || type === 'hire' || reportsGoToId !== null;
  for (const movement of movements.filter(goesAlone)) {
    const outcome = await attempt(() => propose(scope, movement));
    if (outcome instanceof Refusal) refused.set(movement, outcome);
  }
  const others = await lockMoves(
    scope,
    movements.filter((movement) => !goesAlone(movement)),
  );
  for (const [{ employee, movement }, outcome] of await recordMoves(scope, others)) {
    if (outcome instanceof Refusal) refused.set(movement, outcome);
    else auditMovement(scope, employee, outcome);
  }
  return refused;
}

const PEOPLE_AT_ONCE = 1000;

const touchesOthers = ({ type, toManagerId, clearsManager }: NewMovement) =>
  type === 'termination' || toManagerId !== null || clearsManager;

/** Batches to record in turn. Exits and changes of manager stay in one, since some are only sound together. */
export function inMovementBatches(movements: readonly NewMovement[]): NewMovement[][] {
  const byPerson = groupBy(movements, ({ employeeId }) => employeeId);
  const byReach = groupBy(byPerson.values(), (own) => own.some(touchesOthers));
  const batches = [byReach.get(true) ?? [], ...inBatches(byReach.get(false) ?? [], PEOPLE_AT_ONCE)];
  return batches.map((batch) => batch.flat()).filter((batch) => batch.length > 0);
}

/** The refusals that recording would give for changes to another salary and to nothing else. Stores nothing. */
export async function checkSalaryChanges(
  { db }: Scope,
  changes: readonly NewMovement[],
): Promise<Map<NewMovement, Refusal>> {
  const employments = await db
    .selectFrom('employees')
    .select(['id', 'joinDate', 'endDate'])
    .where(isAnyOf('id', employeeIdsOf(changes)))
    .execute();
  const [byPerson, refused] = [groupBy(changes, ({ employeeId }) => employeeId), new Map<NewMovement, Refusal>()];
  for (const employment of employments)
    for (const change of byPerson.get(employment.id) ?? []) {
      const outcome = await attempt(() => checkTiming(employment, change));
      if (outcome instanceof Refusal) refused.set(change, outcome);
    }
  return refused;
}

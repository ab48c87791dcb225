import { Refusal, refusals } from '@cloud-hr/contract/core';
import type { NewMovement } from '@cloud-hr/contract/movements';
import { employeeIdsOf, groupBy, inBatches, indexBy } from '@cloud-hr/rules/lists';
import { randomUUID } from 'node:crypto';
import { needsApproval } from '#modules/requests';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { auditMovement } from './history';
import { propose, rehearse, sendForApproval } from './proposing';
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

type Refused = [NewMovement, Refusal][];

const touchesOthers = ({ type, toManagerId, clearsManager }: NewMovement) =>
  type === 'termination' || toManagerId !== null || clearsManager;

async function proposeEach(scope: Scope, movements: readonly NewMovement[]): Promise<Refused> {
  const refused: Refused = [];
  for (const movement of movements) {
    const outcome = await attempt(() => propose(scope, movement));
    if (outcome instanceof Refusal) refused.push([movement, outcome]);
  }
  return refused;
}

async function recordTogether(scope: Scope, movements: readonly NewMovement[]): Promise<Refused> {
  const refused: Refused = [];
  for (const [{ employee, movement }, outcome] of await recordMoves(scope, await lockMoves(scope, movements))) {
    if (outcome instanceof Refusal) refused.push([movement, outcome]);
    else auditMovement(scope, employee, outcome);
  }
  return refused;
}

async function proposeTogether(scope: Scope, movements: readonly NewMovement[]): Promise<Refused> {
  const moves = await lockMoves(scope, movements);
  const refused: Refused = [];
  const sound = [];
  for (const [{ movement, identity }, outcome] of await rehearse(scope, (stage) => recordMoves(stage, moves))) {
    if (outcome instanceof Refusal) refused.push([movement, outcome]);
    else sound.push({ id: identity.id, requestId: randomUUID(), details: movement, summary: outcome });
  }
  await sendForApproval(scope, sound);
  return refused;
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
  const hasWorkflow = await needsApproval(scope, 'movement');
  const byPerson = groupBy(movements, ({ employeeId }) => employeeId);
  // Each proposal is decided by itself, so none may be tried beside one that bears on it.
  const bearsOnAnother = (one: NewMovement) => touchesOthers(one) || byPerson.get(one.employeeId)?.length !== 1;
  const goesAlone = (one: NewMovement) =>
    one.type === 'hire' || one.reportsGoToId !== null || (hasWorkflow && bearsOnAnother(one));
  const others = movements.filter((one) => !goesAlone(one));
  // A corrected join date goes first, since the same person's other movements are checked against it.
  return new Map([
    ...(await proposeEach(scope, movements.filter(goesAlone))),
    ...(await (hasWorkflow ? proposeTogether : recordTogether)(scope, others)),
  ]);
}

const PEOPLE_AT_ONCE = 1000;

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
  const byPerson = groupBy(changes, ({ employeeId }) => employeeId);
  const refused = new Map<NewMovement, Refusal>();
  for (const employment of employments)
    for (const change of byPerson.get(employment.id) ?? []) {
      const outcome = await attempt(() => checkTiming(employment, change));
      if (outcome instanceof Refusal) refused.set(change, outcome);
    }
  return refused;
}

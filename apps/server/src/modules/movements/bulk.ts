import { Refusal, refusals } from '@cloud-hr/contract/core';
import { hiringRefusals } from '@cloud-hr/contract/employees';
import { movementRefusals, type NewMovement } from '@cloud-hr/contract/movements';
import { indexBy, unique } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import { loopFinder } from '@cloud-hr/rules/worker';
import { randomUUID } from 'node:crypto';
import { checkHrAdminRemains } from '#modules/companies';
import { applyMovements, type EmployeeRecord } from '#modules/employees';
import { needsApproval } from '#modules/requests';
import type { Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';
import { auditMovement, historiesOf } from './history';
import { propose } from './proposing';
import { checkSense, checkTiming } from './recording';
import { takeMovementsTurn } from './settling';

type Refused = Map<NewMovement, Refusal>;

interface Move {
  id: string;
  movement: NewMovement;
  employee: EmployeeRecord;
}

async function attempt(refused: Refused, movement: NewMovement, work: () => unknown): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    refused.set(movement, error);
  }
}

async function findTimely({ db }: Scope, movements: readonly NewMovement[], refused: Refused): Promise<Move[]> {
  const ids = unique(movements.flatMap(({ employeeId, toManagerId }) => [employeeId, toManagerId ?? employeeId]));
  const held = await db.selectFrom('employees').selectAll().where(isAnyOf('id', ids)).forNoKeyUpdate().execute();
  const people = indexBy(held, ({ id }) => id);
  const moves: Move[] = [];
  for (const movement of movements)
    await attempt(refused, movement, () => {
      const [employee, manager] = [people.get(movement.employeeId), people.get(movement.toManagerId ?? '')];
      if (!employee) throw refusals.notFound();
      checkTiming(employee, movement);
      if ((manager?.endDate ?? FOREVER) < movement.effectiveDate) throw movementRefusals.managerLeft();
      moves.push({ id: randomUUID(), movement, employee });
    });
  return moves;
}

async function enactTogether(scope: Scope, moves: readonly Move[], refused: Refused): Promise<void> {
  const { db, now } = scope;
  const ids = unique(moves.map(({ employee }) => employee.id));
  await insertMany(
    db,
    'movements',
    moves.map(({ id, movement: { reportsGoToId, ...movement } }) => ({ ...movement, id, recordedAt: now })),
  );
  await applyMovements(scope, ids);

  const histories = await historiesOf(scope, ids);
  const lines = db
    .selectFrom('employeeTerms')
    .select(['employeeId', 'managerId', 'validFrom as from', 'validTo as to']);
  const isInLoop = loopFinder(moves.some(({ movement }) => movement.toManagerId) ? await lines.execute() : []);
  for (const { id, movement, employee } of moves)
    await attempt(refused, movement, () => {
      const history = histories.get(employee.id) ?? [];
      const [entry, last] = [history.find((one) => one.id === id), history.at(-1)];
      if (!entry || !last) throw refusals.notFound();
      if (movement.leavingReason && last !== entry)
        throw movementRefusals.strandsMovement({ date: last.effectiveDate });
      if (movement.toManagerId && isInLoop(employee.id))
        throw hiringRefusals.reportingLoop({ name: employee.fullName });
      checkSense(employee, entry);
      auditMovement(scope, employee, entry);
    });
  if (moves.some(({ movement }) => movement.leavingReason)) await checkHrAdminRemains(scope);
}

/**
 * Records any number of movements within the company, or proposes them where a workflow is set. Gives every refusal
 * and not just the first: if there is one, the caller must roll back. Checks no access.
 */
export async function recordMovements(scope: Scope, movements: readonly NewMovement[]): Promise<Refused> {
  await takeMovementsTurn(scope);
  const refused: Refused = new Map();
  const hasWorkflow = await needsApproval(scope, 'movement');
  const goesAlone = ({ type, reportsGoToId }: NewMovement) => hasWorkflow || type === 'hire' || reportsGoToId !== null;
  for (const movement of movements.filter(goesAlone)) await attempt(refused, movement, () => propose(scope, movement));
  const others = movements.filter((movement) => !goesAlone(movement));
  if (others.length > 0) await enactTogether(scope, await findTimely(scope, others, refused), refused);
  return refused;
}

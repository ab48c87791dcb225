import { Refusal } from '@cloud-hr/contract/core';
import { movements } from '@cloud-hr/contract/movements';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { EmployeeRecord } from '#modules/employees';
import { needsApproval, requestClosed, submitForApproval } from '#modules/requests';
import { findOne, implement, type Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import { takeDraft } from './drafts';
import { handOverReports } from './handover';
import { auditMovement } from './history';
import { attempt, recordMovement, type Identity } from './recording';
import { lockForMovement } from './settling';
import type { Proposal, Summary } from './tables';
import { carryRecordsOver, recordTransfer } from './transfers';
import { undoMovement } from './withdrawing';

async function record(scope: Scope, employee: EmployeeRecord, proposal: Proposal, identity: Identity) {
  const isTransfer = 'toCompanyId' in proposal;
  const recorded = isTransfer
    ? await recordTransfer(scope, employee, proposal, identity)
    : { summary: await recordMovement(scope, { employee, movement: proposal, identity }), sides: null };
  if (proposal.reportsGoToId && (isTransfer || proposal.type === 'termination'))
    await handOverReports(scope, employee.id, identity.id, proposal.reportsGoToId);
  return recorded;
}

async function enact(scope: Scope, proposal: Proposal, identity: Identity): Promise<void> {
  const employee = await lockForMovement(scope, proposal.employeeId);
  const { summary, sides } = await record(scope, employee, proposal, identity);
  if (sides) await carryRecordsOver(scope, sides);
  auditMovement(scope, employee, summary);
}

/** Records and takes back, so that the proposer meets today the refusals that an approval would. */
export async function rehearse<Result>(scope: Scope, work: (stage: Scope) => Promise<Result>): Promise<Result> {
  await sql`savepoint rehearsal`.execute(scope.db);
  const outcome = await attempt(() => work({ ...scope, auditNotes: [] }));
  await sql`rollback to savepoint rehearsal`.execute(scope.db);
  // Or each of an import's thousands would nest in the one before, and hold a lock.
  await sql`release savepoint rehearsal`.execute(scope.db);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

interface Rehearsed {
  id: string;
  requestId: string;
  details: Proposal;
  summary: Summary;
}

export async function sendForApproval(scope: Scope, proposals: readonly Rehearsed[]): Promise<void> {
  const requests = proposals.map(({ requestId, details: { employeeId, effectiveDate }, summary }) => ({
    id: requestId,
    employeeId,
    title: summary.title,
    from: effectiveDate,
    to: effectiveDate,
  }));
  await submitForApproval(scope, 'movement', requests);
  const rows = proposals.map((one) => ({ ...one, employeeId: one.details.employeeId, proposedBy: scope.actor.name }));
  await insertMany(scope.db, 'movementProposals', rows);
}

export async function propose(scope: Scope, details: Proposal, id: string = randomUUID()): Promise<Identity> {
  const identity = { id, requestId: null };
  if (!(await needsApproval(scope, 'movement'))) {
    await enact(scope, details, identity);
    return identity;
  }
  const employee = await lockForMovement(scope, details.employeeId);
  const { summary } = await rehearse(scope, (stage) => record(stage, employee, details, identity));
  const requestId = randomUUID();
  await sendForApproval(scope, [{ id, requestId, details, summary }]);
  return { id, requestId };
}

export const proposingHandlers = implement(movements, {
  async record(scope, { draft, ...movement }) {
    if (draft) await takeDraft(scope, draft, movement.employeeId);
    return propose(scope, movement, draft?.id);
  },

  transfer: (scope, transfer) => propose(scope, transfer),
});

export const followDecisions = requestClosed.listen(async (scope, { id: requestId, subject, outcome, requesterId }) => {
  if (subject !== 'movement') return;
  const { id, details } = await findOne(
    scope.db.selectFrom('movementProposals').select(['id', 'details']).where('requestId', '=', requestId),
  );
  // An approver need have no role in a sister company, so a transfer goes there on its proposer's rights.
  if (outcome === 'approved')
    await enact({ ...scope, actor: { ...scope.actor, id: requesterId } }, details, { id, requestId });
  if (outcome === 'reversed') await undoMovement(scope, details.employeeId, id);
});

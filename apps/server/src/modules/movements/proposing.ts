import { movements } from '@cloud-hr/contract/movements';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { EmployeeRecord } from '#modules/employees';
import { draftRequest, needsApproval, requestClosed, submitRequest } from '#modules/requests';
import { findOne, implement, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { takeDraft } from './drafts';
import { handOverReports } from './handover';
import { auditMovement } from './history';
import { recordMovement, type Identity } from './recording';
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

/** Records it and takes it back, so that the proposer meets today the refusals that an approval would. */
async function rehearse(scope: Scope, proposal: Proposal, id: string): Promise<Summary> {
  const employee = await lockForMovement(scope, proposal.employeeId);
  await sql`savepoint rehearsal`.execute(scope.db);
  const { summary } = await record({ ...scope, auditNotes: [] }, employee, proposal, { id, requestId: null });
  await sql`rollback to savepoint rehearsal`.execute(scope.db);
  // Or each of an import's thousands would nest in the one before, and hold a lock.
  await sql`release savepoint rehearsal`.execute(scope.db);
  return summary;
}

export async function propose(scope: Scope, proposal: Proposal, id: string = randomUUID()): Promise<Identity> {
  if (!(await needsApproval(scope, 'movement'))) {
    await enact(scope, proposal, { id, requestId: null });
    return { id, requestId: null };
  }
  const { employeeId, effectiveDate } = proposal;
  const summary = await rehearse(scope, proposal, id);
  const requestId = await draftRequest(scope, {
    subject: 'movement',
    employeeId,
    title: summary.title,
    from: effectiveDate,
    to: effectiveDate,
  });
  await scope.db
    .insertInto('movementProposals')
    .values({
      id,
      employeeId,
      requestId,
      details: json(proposal),
      summary: json(summary),
      proposedBy: scope.actor.name,
    })
    .execute();
  await submitRequest(scope, requestId);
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

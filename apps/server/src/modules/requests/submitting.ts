import { refusals } from '@cloud-hr/contract/core';
import type { RequestSubject, Submitted } from '@cloud-hr/contract/requests';
import { employeeIdsOf, idsOf } from '@cloud-hr/rules/lists';
import type { Wording } from '@cloud-hr/rules/text';
import type { DateRange } from '@cloud-hr/rules/time';
import { copySteps, stepsOfOrder, type RequestStep } from '@cloud-hr/rules/workflow';
import { findOne, type Scope } from '#pipeline';
import { insertMany, isAnyOf, json } from '#platform/database';
import { setAttachments } from './attachments';
import { reportingLineFinder, reportingLineOf } from './directory';
import { tellDeciders } from './notices';
import { advance, auditRequest, historyEntry, lockRequest } from './progress';
import type { RequestRow } from './tables';
import { workflowOf } from './workflows';

export interface NewRequest extends DateRange {
  subject: RequestSubject;
  /** Whom it is about. Their manager and unit head decide it; with none, the requester's do. */
  employeeId: string | null;
  /** One line that every approver sees, so never a pay figure. */
  title: Wording;
  reason?: string | null;
  /** The form's values, for opening a draft again. Every approver can read them. */
  payload?: Record<string, unknown>;
  /** The caller's uploads. They are claimed here, and served beside the request. */
  fileIds?: readonly string[];
  /** The caller's own draft, which this replaces. */
  draftId?: string | null;
}

/** Saves a request that nobody else sees yet. Write the rows that refer to its id, then call `submitRequest`. */
export async function draftRequest(scope: Scope, request: NewRequest): Promise<string> {
  const { db, actor, now } = scope;
  const { subject, employeeId, title, reason = null, from, to, payload = {}, fileIds = [], draftId } = request;
  const content = {
    employeeId,
    title: json(title),
    reason,
    fromDate: from,
    toDate: to,
    payload: json(payload),
    createdAt: now,
    updatedAt: now,
  };
  const ownDraft = { subject, status: 'draft', requesterId: actor.id } as const;
  const { id } = await findOne(
    draftId
      ? db
          .updateTable('requests')
          .set(content)
          .where(({ and }) => and({ ...ownDraft, id: draftId }))
          .returning('id')
      : db
          .insertInto('requests')
          .values({ ...content, ...ownDraft, requesterName: actor.name })
          .returning('id'),
  );
  if (draftId || fileIds.length > 0) await setAttachments(scope, id, fileIds);
  return id;
}

/** `ordered` first asks the employee's consent. `entered` is recorded by HR as already decided. */
type Submission = 'submitted' | 'ordered' | 'entered';

async function stepsFor(scope: Scope, { subject, employeeId }: RequestRow, how: Submission): Promise<RequestStep[]> {
  if (how === 'entered') return [];
  const workflow = await workflowOf(scope, subject);
  const steps = copySteps(workflow.steps, await reportingLineOf(scope, employeeId ?? scope.actor.employeeId));
  return how === 'ordered' && employeeId ? stepsOfOrder(steps, employeeId, scope.actor) : steps;
}

/** Sends a draft into the company's workflow. With no step to take it is approved at once, and `requestClosed` fires. */
export async function submitRequest(scope: Scope, id: string, how: Submission = 'submitted'): Promise<Submitted> {
  const draft = await lockRequest(scope, id);
  const steps = await stepsFor(scope, draft, how);
  const status = steps.length > 0 ? 'pending' : 'approved';
  await advance(
    scope,
    draft,
    { status, steps },
    { action: status === 'approved' && how === 'submitted' ? 'passed' : how },
  );
  return { id, status };
}

/** Files any number of requests for a subject that `needsApproval`, in a fixed number of queries. */
export async function submitForApproval(
  scope: Scope,
  subject: RequestSubject,
  requests: readonly (DateRange & { id: string; employeeId: string; title: Wording })[],
): Promise<void> {
  const { db, actor, now, today } = scope;
  const workflow = await workflowOf(scope, subject);
  if (workflow.steps.length === 0) throw refusals.collided();
  const lineOf = await reportingLineFinder(scope, employeeIdsOf(requests));
  const rows = requests.map(({ from, to, ...request }) => ({
    ...request,
    subject,
    status: 'pending' as const,
    requesterId: actor.id,
    requesterName: actor.name,
    fromDate: from,
    toDate: to,
    payload: {},
    steps: copySteps(workflow.steps, lineOf(request.employeeId)),
    history: [historyEntry(scope, { action: 'submitted' })],
    notifiedOn: today,
    createdAt: now,
    updatedAt: now,
  }));
  await insertMany(db, 'requests', rows);
  const filed = await db
    .selectFrom('requests')
    .selectAll()
    .where(isAnyOf('id', idsOf(rows)))
    .orderBy('sequence')
    .execute();
  for (const request of filed) auditRequest(scope, null, request);
  await tellDeciders(scope, filed, 'waiting');
}

export async function needsApproval(scope: Scope, subject: RequestSubject): Promise<boolean> {
  return (await workflowOf(scope, subject)).steps.length > 0;
}

/** For when what a request costs has changed without anyone deciding anew. */
export async function retitleRequest({ db, now }: Scope, id: string, title: Wording): Promise<void> {
  await db
    .updateTable('requests')
    .set({ title: json(title), updatedAt: now })
    .where('id', '=', id)
    .execute();
}

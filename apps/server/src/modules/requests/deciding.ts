import { refusals } from '@cloud-hr/contract/core';
import { requestRefusals, requests } from '@cloud-hr/contract/requests';
import { unique } from '@cloud-hr/rules/lists';
import { afterDecision, type Decision } from '@cloud-hr/rules/workflow';
import { implement, type Scope } from '#pipeline';
import { setAttachments } from './attachments';
import { currentAssignment, loadAssigner } from './directory';
import { advance, lockRequest, withdrawRequest } from './progress';
import type { RequestRow } from './tables';
import { asDecider, findRequest, isReversible, mayCancel } from './visibility';

/** Access is judged before the lock, so whoever loses a race for a step is told that, and not that it has vanished. */
async function holdRequest(scope: Scope, id: string): Promise<RequestRow & { stepSeen: number }> {
  const { currentStep } = await findRequest(scope, id);
  return { ...(await lockRequest(scope, id)), stepSeen: currentStep };
}

async function decide(scope: Scope, id: string, step: number | undefined, decision: Decision, comment: string | null) {
  const { stepSeen, ...request } = await holdRequest(scope, id);
  if (request.status !== 'pending') throw requestRefusals.notPending({ status: request.status });
  if (request.currentStep !== (step ?? stepSeen)) throw requestRefusals.stepDecided();
  const assignment = currentAssignment(request, await loadAssigner(scope, request.steps));
  const decider = asDecider(scope, assignment);
  if (!decider) throw refusals.forbidden();
  return advance(scope, request, afterDecision(request, decision), {
    action: decision === 'approve' ? 'approved' : 'rejected',
    step: request.currentStep,
    comment,
    onBehalfOf: decider.onBehalfOf,
    escalation: assignment.escalation,
  });
}

export const decidingHandlers = implement(requests, {
  async act(scope, { ids, steps, action, comment }) {
    const decided = [];
    // In one order, so that two approvers with the same selection queue up instead of deadlocking.
    for (const id of unique(ids).sort())
      decided.push(await decide(scope, id, steps?.[ids.indexOf(id)], action, comment));
    return decided;
  },

  async cancel(scope, { id }) {
    const request = await holdRequest(scope, id);
    if (!mayCancel(scope, request)) throw refusals.forbidden();
    if (request.status !== 'pending') throw requestRefusals.notPending({ status: request.status });
    await withdrawRequest(scope, id);
  },

  async reverse(scope, { id, reason }) {
    if (!isReversible(await holdRequest(scope, id))) throw requestRefusals.notReversible();
    await withdrawRequest(scope, id, reason);
  },

  async deleteDraft(scope, { id }) {
    if ((await holdRequest(scope, id)).status !== 'draft') throw refusals.notFound();
    await setAttachments(scope, id, []);
    await scope.db.deleteFrom('requests').where('id', '=', id).execute();
  },
});

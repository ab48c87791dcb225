import { refusals } from '@cloud-hr/contract/core';
import {
  describeStep,
  requests,
  requestSubjectLabels,
  requestSubjects,
  type RequestSubject,
} from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import { copySteps, type WorkflowStep } from '@cloud-hr/rules/workflow';
import { checkVisible } from '#modules/employees';
import { audit, implement, type Scope } from '#pipeline';
import { json, takeTurn } from '#platform/database';
import { loadAssigner, reportingLineOf } from './directory';

/** What admins do needs no second pair of eyes unless the company asks for one. */
function defaultSteps(subject: RequestSubject): WorkflowStep[] {
  return subject === 'movement' || subject === 'payrollLock' ? [] : [{ approverType: 'directManager', role: null }];
}

export async function workflowOf({ db }: Scope, subject: RequestSubject) {
  const own = await db
    .selectFrom('workflows')
    .select(['steps', 'revision'])
    .where('subject', '=', subject)
    .executeTakeFirst();
  return { subject, ...(own ?? { steps: defaultSteps(subject), revision: 0 }) };
}

const describeSteps = (steps: readonly WorkflowStep[]) =>
  steps.length > 0 ? joinWordings(steps.map(describeStep), ' → ') : null;

export const workflowHandlers = implement(requests, {
  async listWorkflows(scope) {
    const workflows = [];
    for (const subject of requestSubjects) workflows.push(await workflowOf(scope, subject));
    return workflows;
  },

  async saveWorkflow(scope, { subject, steps, revision }) {
    await takeTurn(scope.db, 'workflow', scope.companyId, subject);
    const before = await workflowOf(scope, subject);
    if (before.revision !== revision) throw refusals.editedElsewhere();
    const saved = { steps: json(steps), revision: revision + 1 };
    await scope.db
      .insertInto('workflows')
      .values({ subject, ...saved })
      .onConflict((conflict) => conflict.columns(['companyId', 'subject']).doUpdateSet(saved))
      .execute();
    const change = { field: { id: 'Tahap', en: 'Steps' }, from: describeSteps(before.steps), to: describeSteps(steps) };
    audit(scope, { subject: requestSubjectLabels[subject], changes: [change] });
  },

  async previewWorkflow(scope, { employeeId, steps: workflow }) {
    await checkVisible(scope, 'job', [employeeId]);
    const steps = copySteps(workflow, await reportingLineOf(scope, employeeId));
    const assignStep = await loadAssigner(scope, steps);
    return steps.map((step) => ({ ...step, ...assignStep(step, { employeeId, requesterId: null }) }));
  },
});

import type { RequestSubject } from '@cloud-hr/contract/requests';
import type { WorkflowStep } from '@cloud-hr/rules/workflow';
import type { Scope } from '#pipeline';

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

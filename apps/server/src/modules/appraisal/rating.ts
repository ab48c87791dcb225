import { appraisal, appraisalRefusals, type Answers } from '@cloud-hr/contract/appraisal';
import { refusals } from '@cloud-hr/contract/core';
import { autoScore, unansweredNumbers } from '@cloud-hr/rules/appraisal';
import { idsOf } from '@cloud-hr/rules/lists';
import { implement, ownEmployeeId, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { auditAppraisal, change, lockAppraisal, type Locked } from './locks';

async function addToDraft(scope: Scope, { id, answers: added, comments }: Answers): Promise<Locked> {
  const draft = await lockAppraisal(scope, { id, raterId: ownEmployeeId(scope) });
  if (draft.status !== 'draft') throw appraisalRefusals.alreadySubmitted();
  const asked = new Set(idsOf(draft.cycle.questions));
  if (!Object.keys({ ...added, ...comments }).every((questionId) => asked.has(questionId))) throw refusals.notFound();
  const answers = { ...draft.answers, ...added };
  const kept = Object.entries({ ...draft.comments, ...comments }).flatMap(([key, text]) =>
    text ? [[key, text] as const] : [],
  );
  await change(scope, id, { answers: json(answers), comments: json(Object.fromEntries(kept)) });
  return { ...draft, answers };
}

export const ratingHandlers = implement(appraisal, {
  async saveDraft(scope, answers) {
    await addToDraft(scope, answers);
  },

  async submit(scope, answers) {
    const draft = await addToDraft(scope, answers);
    const score = autoScore(draft.cycle.questions, draft.answers);
    if (score === null)
      throw appraisalRefusals.unanswered({ numbers: unansweredNumbers(draft.cycle.questions, draft.answers) });
    await change(scope, draft.id, { status: 'submitted', autoScore: score });
    await auditAppraisal(scope, draft);
    return { autoScore: score };
  },
});

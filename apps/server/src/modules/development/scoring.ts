import { refusals } from '@cloud-hr/contract/core';
import { development, developmentRefusals } from '@cloud-hr/contract/development';
import { meetsEveryTarget } from '@cloud-hr/rules/development';
import { notify } from '#modules/notifications';
import { implement, ownEmployeeId, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { concludeActing } from './acting';
import { announce, lockPending } from './assessments';
import { checkLevels } from './competencies';
import { requireCriteria } from './criteria';
import { recordLevels } from './levels';
import { messages } from './messages';
import { findPerson } from './people';

interface Scoring {
  id: string;
  scores: Record<string, number>;
  note?: string | null;
}

const asLevels = (scores: Scoring['scores']) =>
  Object.entries(scores).map(([competencyId, level]) => ({ competencyId, level }));

/** Adds to the assessor's draft. A score saved for a competency that has since lost its target is dropped. */
async function addToDraft(scope: Scope, scoring: Scoring) {
  const assessment = await lockPending(scope, scoring.id, { assessorId: ownEmployeeId(scope) });
  const criteria = await requireCriteria(scope, assessment);
  const isAsked = (competencyId: string) => criteria.some(({ id }) => id === competencyId);
  if (!Object.keys(scoring.scores).every(isAsked)) throw refusals.notFound();
  await checkLevels(scope, asLevels(scoring.scores));
  const { note = assessment.note } = scoring;
  const scores = Object.fromEntries(
    Object.entries({ ...assessment.scores, ...scoring.scores }).filter(([id]) => isAsked(id)),
  );
  await scope.db
    .updateTable('assessments')
    .set({ scores: json(scores), note })
    .where('id', '=', scoring.id)
    .execute();
  return { assessment, criteria, scores };
}

export const scoringHandlers = implement(development, {
  async saveScores(scope, scoring) {
    await addToDraft(scope, scoring);
  },

  async completeAssessment(scope, { result, promotionDate, ...scoring }) {
    const { assessment, criteria, scores } = await addToDraft(scope, scoring);
    const { id, type, employeeId } = assessment;
    const names = criteria.filter((criterion) => !scores[criterion.id]).map(({ name }) => name);
    if (names.length > 0) throw developmentRefusals.unscored({ names });

    const outcome =
      type === 'acting'
        ? await concludeActing(scope, assessment, { result, promotionDate })
        : ({ result: meetsEveryTarget(criteria, scores) ? 'pass' : 'fail' } as const);
    await scope.db
      .updateTable('assessments')
      .set({ ...outcome, criteria: json(criteria), decidedOn: scope.today })
      .where('id', '=', id)
      .execute();
    await recordLevels(scope, { employeeId, source: 'assessment', note: null }, asLevels(scores));
    await announce(scope, id, assessment);

    const message = messages.assessed(id, (await findPerson(scope, employeeId)).fullName);
    const readers = type === 'acting' ? [{ employeeId }, { role: 'hrAdmin' } as const] : [{ employeeId }];
    await notify(
      scope,
      readers.map((to) => ({ to, ...message })),
    );
    return outcome;
  },
});

import { appraisal, appraisalLabels, appraisalRefusals } from '@cloud-hr/contract/appraisal';
import { formatScore } from '@cloud-hr/rules/appraisal';
import { joinWordings } from '@cloud-hr/rules/text';
import { employedDuring, findPeople, withPeople } from '#modules/employees';
import { notify } from '#modules/notifications';
import { audit, changesBetween, findOne, implement, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { auditAppraisal, change, lockAppraisal, type Cycle, type Locked } from './locks';
import { askRaters, resultIsFinal } from './messages';

const unadjusted = { adjustedScore: null, adjustReason: null, adjustedBy: null };
const unsubmitted = { ...unadjusted, status: 'draft', autoScore: null } as const;

const auditedFields = {
  autoScore: { label: appraisalLabels.autoScore, show: formatScore },
  adjustedScore: { label: appraisalLabels.adjustedScore, show: formatScore },
  adjustReason: appraisalLabels.adjustReason,
};

/** Finalizes a locked cycle's submitted appraisals, or the one named, and tells their employees. Gives how many. */
export async function finalizeSubmitted(scope: Scope, cycle: Cycle, id?: string): Promise<number> {
  const finalized = await scope.db
    .updateTable('appraisals')
    .set({ status: 'finalized' })
    .where(({ and }) => and({ id, cycleId: cycle.id, kind: 'manager', status: 'submitted' }))
    .returning(['id', 'employeeId', 'autoScore', 'adjustedScore', 'adjustReason'])
    .execute();
  await notify(
    scope,
    finalized.map((one) => resultIsFinal(cycle, one)),
  );
  for (const { employeeId, employee, ...scores } of await withPeople(scope, finalized))
    audit(scope, {
      subject: joinWordings([employee.fullName, cycle.period]),
      employeeId,
      changes: changesBetween(null, scores, auditedFields),
    });
  return finalized.length;
}

function checkSubmitted({ status }: Locked): void {
  if (status !== 'submitted') throw appraisalRefusals.notSubmitted();
}

/** An HR Admin can neither alter nor discard the rating that they were given. */
async function lockForReview(scope: Scope, only: Parameters<typeof lockAppraisal>[1]): Promise<Locked> {
  const locked = await lockAppraisal(scope, only);
  const isOwnRating =
    locked.employeeId === scope.actor.employeeId && locked.kind === 'manager' && locked.status !== 'draft';
  if (isOwnRating) throw appraisalRefusals.ownAppraisal();
  return locked;
}

async function setAdjustment(
  scope: Scope,
  id: string,
  adjustment: Pick<Locked, keyof typeof unadjusted>,
): Promise<void> {
  const locked = await lockForReview(scope, { id, kind: 'manager' });
  checkSubmitted(locked);
  await change(scope, id, adjustment);
  await auditAppraisal(scope, locked);
}

export const reviewHandlers = implement(appraisal, {
  adjust: (scope, { id, ...adjustment }) => setAdjustment(scope, id, { ...adjustment, adjustedBy: scope.actor.name }),

  removeAdjustment: (scope, { id }) => setAdjustment(scope, id, unadjusted),

  async finalize(scope, { id }) {
    const locked = await lockAppraisal(scope, { id, kind: 'manager' });
    checkSubmitted(locked);
    await finalizeSubmitted(scope, locked.cycle, id);
  },

  async sendBack(scope, { id }) {
    const locked = await lockForReview(scope, { id });
    checkSubmitted(locked);
    await change(scope, id, unsubmitted);
    await askRaters(scope, 'sentBack', locked.cycle, [locked]);
    await auditAppraisal(scope, locked);
  },

  async changeRater(scope, { id, raterId }) {
    const { db, today } = scope;
    const locked = await lockForReview(scope, { id, kind: 'manager' });
    const rater = await findOne(
      db
        .selectFrom('employees')
        .select('fullName')
        .where('id', '=', raterId)
        .where(employedDuring({ from: today, to: today })),
    );
    if (raterId === locked.raterId) return;
    await change(scope, id, { ...unsubmitted, raterId, answers: json({}), comments: json({}) });
    await askRaters(scope, 'opened', locked.cycle, [{ id, raterId }]);
    const [former = null] = (await findPeople(scope, locked.raterId ? [locked.raterId] : [])).values();
    await auditAppraisal(scope, locked, changesBetween(former, rater, { fullName: appraisalLabels.raterName }));
  },

  async removePerson(scope, { id }) {
    const locked = await lockForReview(scope, { id, kind: 'manager' });
    const { cycleId, employeeId } = locked;
    await scope.db
      .deleteFrom('appraisals')
      .where(({ and }) => and({ cycleId, employeeId }))
      .execute();
    await auditAppraisal(scope, locked);
  },
});

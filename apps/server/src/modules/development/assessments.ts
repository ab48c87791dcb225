import {
  assessmentLabels as labels,
  assessmentResultLabels,
  assessmentTypeLabels,
  development,
  developmentRefusals,
  type Assessment,
} from '@cloud-hr/contract/development';
import { formatRupiah } from '@cloud-hr/rules/money';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type Selectable, type Updateable } from 'kysely';
import { auditEmployee, visibleTo } from '#modules/employees';
import { notify } from '#modules/notifications';
import { can, changesBetween, demand, findOne, findPage, implement, updateRecord, type Scope } from '#pipeline';
import { containsWords, json, type Tables } from '#platform/database';
import { lastActingDay } from './allowances';
import { criteriaFor, requireCriteria } from './criteria';
import { seesMentorship } from './mentorships';
import { messages } from './messages';
import { checkEmployed, checkLeads, ledBy, peopleById } from './people';

export type StoredAssessment = Selectable<Tables['assessments']>;

/** After a pass, a trial ends when the promotion that HR records begins, if that comes first. */
export const endsOn = sql<LocalDate>`case result when 'pass' then greatest(starts_on, ${lastActingDay}) else due_date end`;

const visibleAssessments = (scope: Scope) =>
  scope.db
    .selectFrom('assessments')
    .selectAll('assessments')
    .select(endsOn.as('endsOn'))
    .select(sql<string | null>`(select title from positions where positions.id = position_id)`.as('positionTitle'))
    .where(sql<boolean>`(assessor_id = ${scope.actor.employeeId} or ${visibleTo(scope, 'talent', 'employeeId')})`);

/** Locks an assessment that has no result yet. `only` narrows it to a type, or to its assessor. */
export async function lockPending(
  scope: Scope,
  id: string,
  only: Partial<Pick<StoredAssessment, 'type' | 'assessorId'>> = {},
) {
  const assessment = await findOne(
    visibleAssessments(scope)
      .where(({ and }) => and({ id, ...only }))
      .forNoKeyUpdate(),
  );
  if (assessment.result !== 'pending') throw developmentRefusals.assessmentDecided();
  return assessment;
}

/** Audits the assessment as it now stands, and tells its assessor if they are new. */
export async function announce(scope: Scope, id: string, before: StoredAssessment | null): Promise<void> {
  const after = await findOne(scope.db.selectFrom('assessments').selectAll().where('id', '=', id));
  const { type, employeeId, assessorId, dueDate } = after;
  const person = await peopleById(scope, [employeeId, assessorId, (before ?? after).assessorId]);
  const changes = changesBetween(before, after, {
    assessorId: { label: labels.assessor, show: (assessor) => person(assessor).fullName },
    startsOn: { label: labels.from, show: formatDate },
    dueDate: { label: type === 'acting' ? labels.to : labels.dueDate, show: formatDate },
    allowance: { label: labels.allowance, show: formatRupiah, needs: 'pay.read' },
    promotionSalary: { label: labels.promotionSalary, show: formatRupiah, needs: 'pay.read' },
    result: { label: labels.result, show: (result) => assessmentResultLabels[result] },
  });
  await auditEmployee(scope, employeeId, assessmentTypeLabels[type], changes);
  if (assessorId === before?.assessorId) return;
  await notify(scope, [
    { to: { employeeId: assessorId }, ...messages.toAssess(id, person(employeeId).fullName, dueDate) },
  ]);
}

/** A new assessor starts with a blank form. */
export async function revise(
  scope: Scope,
  before: StoredAssessment,
  edit: Updateable<Tables['assessments']> & { id: string; revision: number; assessorId: string },
): Promise<void> {
  await checkLeads(scope, before.employeeId);
  await checkEmployed(scope, [edit.assessorId]);
  const blank = edit.assessorId !== before.assessorId && { scores: json({}), note: null };
  await updateRecord(scope, 'assessments', { ...edit, ...blank });
  await announce(scope, edit.id, before);
}

function payShown(scope: Scope, { employeeId, allowance, promotionSalary }: StoredAssessment): Partial<Assessment> {
  if (can(scope, 'pay.read')) return { allowance, promotionSalary };
  const hidden = { allowance: undefined, promotionSalary: undefined };
  return employeeId === scope.actor.employeeId ? { ...hidden, allowance } : hidden;
}

export const assessmentHandlers = implement(development, {
  async listAssessments(scope, { personId, type, search, ...paging }) {
    const query = visibleAssessments(scope)
      .innerJoin('employees', 'employees.id', 'employeeId')
      .$if(personId !== undefined, (all) => all.where(({ or }) => or({ employeeId: personId, assessorId: personId })))
      .where(({ and }) => and({ type }))
      .where(containsWords('searchText', search))
      .orderBy('decidedOn', 'desc')
      .orderBy('dueDate')
      .orderBy('assessments.id');
    const page = await findPage(query, paging);
    const person = await peopleById(
      scope,
      page.items.flatMap(({ employeeId, assessorId }) => [employeeId, assessorId]),
    );
    const items = page.items.map((row) => ({
      ...row,
      dueDate: row.endsOn,
      employee: person(row.employeeId),
      assessor: person(row.assessorId),
    }));
    return { ...page, items };
  },

  async getAssessment(scope, { id }) {
    const { mentorId, seesMentoring, leads, ...assessment } = await findOne(
      visibleAssessments(scope)
        .leftJoin('mentorships', 'mentorships.id', 'mentorshipId')
        .select(['mentorId', seesMentorship(scope).as('seesMentoring'), ledBy(scope, 'employeeId').as('leads')])
        .where('assessments.id', '=', id),
    );
    const { type, employeeId, assessorId, result, criteria, mentorshipId } = assessment;
    const person = await peopleById(scope, [employeeId, assessorId, mentorId ?? employeeId]);
    const isAnothersDraft = result === 'pending' && assessorId !== scope.actor.employeeId;
    return {
      ...assessment,
      ...payShown(scope, assessment),
      ...(isAnothersDraft && { scores: {}, note: null }),
      dueDate: assessment.endsOn,
      employee: person(employeeId),
      assessor: person(assessorId),
      mentor: mentorId ? person(mentorId) : null,
      mentorshipId: seesMentoring ? mentorshipId : null,
      criteria: criteria ?? (await criteriaFor(scope, assessment)),
      mayEdit: leads && (type === 'regular' || can(scope, 'talent.manage')),
    };
  },

  async startReview(scope, review) {
    await checkLeads(scope, review.employeeId);
    await checkEmployed(scope, [review.employeeId, review.assessorId]);
    await requireCriteria(scope, { ...review, positionId: null });
    const { id } = await findOne(
      scope.db
        .insertInto('assessments')
        .values({ ...review, type: 'regular' })
        .returning('id'),
    );
    await announce(scope, id, null);
    return { id };
  },

  updateReview: async (scope, review) =>
    revise(scope, await lockPending(scope, review.id, { type: 'regular' }), review),

  async deleteAssessment(scope, { id }) {
    const { type, employeeId, mentorshipId } = await lockPending(scope, id);
    await checkLeads(scope, employeeId);
    if (type === 'acting') demand(scope, 'talent.manage');
    await scope.db.deleteFrom('assessments').where('id', '=', id).execute();
    await sql`
      delete from mentorships
      where id = ${mentorshipId} and not exists (select from mentoring_sessions where mentorship_id = mentorships.id)`.execute(
      scope.db,
    );
    await auditEmployee(scope, employeeId, assessmentTypeLabels[type]);
  },
});

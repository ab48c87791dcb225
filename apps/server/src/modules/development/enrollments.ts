import { development } from '@cloud-hr/contract/development';
import { groupBy } from '@cloud-hr/rules/lists';
import { sql } from 'kysely';
import { visibleTo, withPeople } from '#modules/employees';
import { findOne, findPage, implement, type Scope } from '#pipeline';
import { containsWords } from '#platform/database';
import { findPerson } from './people';

const itsActivities = sql`from enrollment_activities where enrollment_id = enrollments.id`;

export const progressColumns = [
  sql<number>`(select count(*) ${itsActivities})`.as('activityCount'),
  sql<number>`(select count(done_on) ${itsActivities})`.as('doneCount'),
  sql<string | null>`(select min(due_date) ${itsActivities} and done_on is null and closed_on is null)`.as(
    'nextDueDate',
  ),
] as const;

const visibleEnrollments = (scope: Scope) =>
  scope.db
    .selectFrom('enrollments')
    .innerJoin('devPrograms', 'devPrograms.id', 'programId')
    .selectAll('enrollments')
    .select(['devPrograms.name as programName', 'description'])
    .where(visibleTo(scope, 'talent', 'employeeId'));

export const lockEnrollment = (scope: Scope, id: string) =>
  findOne(visibleEnrollments(scope).where('enrollments.id', '=', id).forNoKeyUpdate('enrollments'));

export const competenciesBuiltBy = ({ db }: Scope, programId: string) =>
  db
    .selectFrom('programCompetencies')
    .innerJoin('competencies', 'competencies.id', 'competencyId')
    .select(['id', 'name', 'levelDescriptions'])
    .where('programId', '=', programId)
    .orderBy('name')
    .execute();

async function activitiesOf({ db }: Scope, enrollmentId: string) {
  const activities = await db
    .selectFrom('enrollmentActivities')
    .select(['activityId as id', 'title', 'dueDate', 'doneOn'])
    .where('enrollmentId', '=', enrollmentId)
    .orderBy('place')
    .orderBy('title')
    .execute();
  const evidence = await db
    .selectFrom('activityEvidence')
    .leftJoin('files', 'files.id', 'fileId')
    .select(['activityEvidence.id', 'activityId', 'files.name as fileName', 'note'])
    .where('enrollmentId', '=', enrollmentId)
    .orderBy('addedAt')
    .execute();
  const byActivity = groupBy(evidence, ({ activityId }) => activityId);
  return activities.map((activity) => ({ ...activity, evidence: byActivity.get(activity.id) ?? [] }));
}

export const enrollmentHandlers = implement(development, {
  async listEnrollments(scope, { employeeId, programId, status, search, ...paging }) {
    const query = visibleEnrollments(scope)
      .innerJoin('employees', 'employees.id', 'employeeId')
      .select(progressColumns)
      .where(({ and }) => and({ employeeId, programId, status }))
      .where(containsWords('searchText', search))
      .orderBy('closedOn', 'desc')
      .orderBy(sql`status = 'requested'`, 'desc')
      .orderBy('searchText')
      .orderBy('enrollments.id');
    const page = await findPage(query, paging);
    return { ...page, items: await withPeople(scope, page.items) };
  },

  async getEnrollment(scope, { id }) {
    const enrollment = await findOne(
      visibleEnrollments(scope).select(progressColumns).where('enrollments.id', '=', id),
    );
    const { employeeId, programId, levelsBefore, levelsAfter } = enrollment;
    const competencies = await competenciesBuiltBy(scope, programId);
    return {
      ...enrollment,
      employee: await findPerson(scope, employeeId),
      activities: await activitiesOf(scope, id),
      competencies: competencies.map((scale) => ({
        ...scale,
        before: levelsBefore[scale.id] ?? null,
        after: levelsAfter[scale.id] ?? null,
      })),
    };
  },
});

import { development, programLabels, type DevProgram } from '@cloud-hr/contract/development';
import { averageOf } from '@cloud-hr/rules/appraisal';
import { activityDueDate, levelGain } from '@cloud-hr/rules/development';
import { idsOf, sumBy, unique } from '@cloud-hr/rules/lists';
import type { LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { auditorOf, can, findOne, implement, updateRecord, type AuditedFields, type Scope } from '#pipeline';
import { insertMany, isAnyOf, json } from '#platform/database';
import { competenciesBuiltBy, progressColumns } from './enrollments';
import { withIds } from './items';

const built = (column: 'id' | 'name') => sql<string[]>`array(
  select competencies.${sql.ref(column)}::text from program_competencies join competencies on competencies.id = competency_id
  where program_id = dev_programs.id order by competencies.name)`;

export const programsOf = ({ db }: Scope) =>
  db
    .selectFrom('devPrograms')
    .selectAll()
    .select([built('id').as('competencyIds'), built('name').as('competencyNames')])
    .orderBy('archived')
    .orderBy('name');

const findProgram = (scope: Scope, id: string) => findOne(programsOf(scope).where('id', '=', id));

const auditedFields: AuditedFields<DevProgram> = {
  ...programLabels,
  activities: {
    label: programLabels.activities,
    show: (activities) => activities.map(({ title }) => title).join('; '),
  },
  competencyNames: { label: programLabels.competencyNames, show: (names) => names.join(', ') },
};

const auditProgram = auditorOf<DevProgram>(({ name }) => name, auditedFields);

async function linkCompetencies({ db }: Scope, programId: string, competencyIds: string[]): Promise<void> {
  await db.deleteFrom('programCompetencies').where('programId', '=', programId).execute();
  const links = unique(competencyIds).map((competencyId) => ({ programId, competencyId }));
  await insertMany(db, 'programCompetencies', links);
}

/** Gives these enrollments the program's present activities. A dropped one stays with whoever has worked on it. */
export async function copyActivities(
  { db }: Scope,
  { activities }: Pick<DevProgram, 'activities'>,
  enrollments: readonly { id: string; startedOn: LocalDate }[],
): Promise<void> {
  const copies = enrollments.flatMap(({ id, startedOn }) =>
    activities.map((activity, place) => ({
      enrollmentId: id,
      activityId: activity.id,
      place,
      title: activity.title,
      dueDate: activityDueDate(activity, startedOn),
    })),
  );
  const enrollmentIds = idsOf(enrollments);
  const activityIds = idsOf(activities);
  await sql`
    delete from enrollment_activities dropped
    where ${isAnyOf('enrollmentId', enrollmentIds)} and not ${isAnyOf('activityId', activityIds)} and done_on is null
      and not exists (
        select from activity_evidence where (enrollment_id, activity_id) = (dropped.enrollment_id, dropped.activity_id)
      )`.execute(db);
  const keepingProgress = sql`on conflict (company_id, enrollment_id, activity_id)
    do update set place = excluded.place, title = excluded.title, due_date = excluded.due_date`;
  await insertMany(db, 'enrollmentActivities', copies, keepingProgress);
}

const enrolledIn = ({ db }: Scope, programId: string) =>
  db.selectFrom('enrollments').selectAll().where('programId', '=', programId);

export const programHandlers = implement(development, {
  listPrograms: (scope) =>
    programsOf(scope)
      .$if(!can(scope, 'talent.lead'), (all) => all.where('onOffer', '=', true).where('archived', '=', false))
      .execute(),

  async createProgram(scope, { competencyIds, activities, ...program }) {
    const values = { ...program, activities: json(withIds(activities, [])) };
    const { id } = await findOne(scope.db.insertInto('devPrograms').values(values).returning('id'));
    await linkCompetencies(scope, id, competencyIds);
    auditProgram(scope, null, await findProgram(scope, id));
    return { id };
  },

  async updateProgram(scope, { competencyIds, activities, ...program }) {
    const before = await findProgram(scope, program.id);
    await updateRecord(scope, 'devPrograms', { ...program, activities: json(withIds(activities, before.activities)) });
    await linkCompetencies(scope, program.id, competencyIds);
    const after = await findProgram(scope, program.id);
    await copyActivities(
      scope,
      after,
      await enrolledIn(scope, program.id).where('status', '=', 'active').forNoKeyUpdate().execute(),
    );
    auditProgram(scope, before, after);
  },

  async deleteProgram(scope, { id }) {
    auditProgram(scope, await findProgram(scope, id), null);
    await scope.db.deleteFrom('devPrograms').where('id', '=', id).execute();
  },

  async getProgramReport(scope, { id }) {
    const program = await findProgram(scope, id);
    const started = await enrolledIn(scope, id)
      .select(progressColumns)
      .where('status', 'in', ['active', 'completed'])
      .execute();
    const graduates = started.filter(({ status }) => status === 'completed');
    return {
      program,
      participants: started.length,
      completed: graduates.length,
      activities: sumBy(started, ({ activityCount }) => activityCount),
      activitiesDone: sumBy(started, ({ doneCount }) => doneCount),
      averageScore: averageOf(graduates.flatMap(({ score }) => score ?? [])),
      levels: (await competenciesBuiltBy(scope, id)).map(({ id, name }) => ({ name, ...levelGain(id, graduates) })),
    };
  },
});

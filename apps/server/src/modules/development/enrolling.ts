import { refusals } from '@cloud-hr/contract/core';
import {
  development,
  developmentRefusals,
  enrollmentStatusLabels,
  evaluationLabels,
} from '@cloud-hr/contract/development';
import { idsOf, indexBy, unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { auditEmployee, checkManages, employedDuring, withPeople } from '#modules/employees';
import { discardFiles } from '#modules/files';
import { notify, type Notification } from '#modules/notifications';
import { audit, can, changesBetween, findOne, implement, ownEmployeeId, type Scope } from '#pipeline';
import { insertMany, isAnyOf, type JsonText } from '#platform/database';
import { competenciesBuiltBy, lockEnrollment } from './enrollments';
import { recordLevels } from './levels';
import { messages } from './messages';
import { checkEmployed, checkLeads } from './people';
import { copyActivities } from './programs';

const presentLevels = sql<JsonText<Record<string, number>>>`(
  select coalesce(jsonb_object_agg(competency_id, actual), '{}') from employee_competencies
  where employee_id = enrollments.employee_id and actual is not null)`;

/** Someone who had no level at the start began from the first one recorded since. */
const startingLevels = sql<JsonText<Record<string, number>>>`(
  select coalesce(jsonb_object_agg(competency_id, level order by id desc), '{}') from level_changes
  where employee_id = enrollments.employee_id and source <> 'program') || levels_before`;

/** Holds off edits, so that nobody starts with activities that have just been replaced. */
async function holdProgram({ db }: Scope, id: string) {
  const program = await findOne(db.selectFrom('devPrograms').selectAll().where('id', '=', id).forShare());
  if (program.archived) throw developmentRefusals.programArchived();
  return program;
}

/** Starts those of these people who are waiting to join. Gives their enrollments' ids. */
async function start(scope: Scope, program: Awaited<ReturnType<typeof holdProgram>>, employeeIds: readonly string[]) {
  const started = await scope.db
    .updateTable('enrollments')
    .set({ status: 'active', startedOn: scope.today, levelsBefore: presentLevels })
    .where('programId', '=', program.id)
    .where('status', '=', 'requested')
    .where(isAnyOf('employeeId', employeeIds))
    .returning(['id', 'employeeId', 'startedOn'])
    .execute();
  await copyActivities(scope, program, started);
  await notify(
    scope,
    started.map(({ id, employeeId }) => ({ to: { employeeId }, ...messages.enrolled(id, program.name) })),
  );
  for (const { employeeId, employee } of await withPeople(scope, started))
    audit(scope, { subject: joinWordings([employee.fullName, program.name]), employeeId });
  return idsOf(started);
}

async function managerOrHr({ db, today }: Scope, employeeId: string): Promise<Notification['to']> {
  const manager = await db
    .selectFrom('employeeTerms')
    .innerJoin('employees', 'employees.id', 'managerId')
    .select('employees.id as employeeId')
    .where('employeeTerms.employeeId', '=', employeeId)
    .where(sql<boolean>`${today} between valid_from and valid_to`)
    .where(employedDuring({ from: today, to: today }))
    .executeTakeFirst();
  return manager ?? { role: 'hrAdmin' };
}

const closing = ({ today, actor }: Scope) => ({ closedOn: today, closedBy: actor.name });

export const enrollingHandlers = implement(development, {
  async assignProgram(scope, { programId, employeeIds }) {
    await checkManages(scope, 'talent', employeeIds);
    await checkEmployed(scope, employeeIds);
    const program = await holdProgram(scope, programId);
    const rows = unique(employeeIds).map((employeeId) => ({
      employeeId,
      programId,
      status: 'requested' as const,
      startedOn: scope.today,
    }));
    await insertMany(scope.db, 'enrollments', rows, sql`on conflict do nothing`);
    return { enrollmentIds: await start(scope, program, employeeIds) };
  },

  async askToJoin(scope, { programId }) {
    const employeeId = ownEmployeeId(scope);
    const { name, onOffer } = await holdProgram(scope, programId);
    if (!onOffer) throw refusals.notFound();
    const { id } = await findOne(
      scope.db
        .insertInto('enrollments')
        .values({ employeeId, programId, status: 'requested', startedOn: scope.today })
        .returning('id'),
    );
    await notify(scope, [
      { to: await managerOrHr(scope, employeeId), ...messages.askedToJoin(id, name, scope.actor.name) },
    ]);
    await auditEmployee(scope, employeeId, name);
    return { id };
  },

  async answerJoinRequest(scope, { id, accept, note }) {
    const { employeeId, programId, programName, status } = await lockEnrollment(scope, id);
    await checkLeads(scope, employeeId);
    if (status !== 'requested') throw developmentRefusals.alreadyAnswered();
    if (accept) {
      await start(scope, await holdProgram(scope, programId), [employeeId]);
      return;
    }
    await scope.db
      .updateTable('enrollments')
      .set({ ...closing(scope), status: 'declined', note })
      .where('id', '=', id)
      .execute();
    await notify(scope, [{ to: { employeeId }, ...messages.declined(id, programName) }]);
    await auditEmployee(scope, employeeId, joinWordings([programName, enrollmentStatusLabels.declined]));
  },

  async evaluateEnrollment(scope, { id, levels, ...evaluation }) {
    const { employeeId, programId, programName, status } = await lockEnrollment(scope, id);
    await checkLeads(scope, employeeId);
    if (status !== 'active') throw developmentRefusals.enrollmentNotActive();
    const built = idsOf(await competenciesBuiltBy(scope, programId));
    if (levels.some(({ competencyId }) => !built.includes(competencyId))) throw refusals.notFound();
    const given = [...indexBy(levels, ({ competencyId }) => competencyId).values()];
    const reached = given.flatMap(({ competencyId, level }) => (level ? [{ competencyId, level }] : []));
    await recordLevels(scope, { employeeId, source: 'program', note: programName }, reached);
    await scope.db
      .updateTable('enrollments')
      .set({
        ...evaluation,
        ...closing(scope),
        status: 'completed',
        levelsBefore: startingLevels,
        levelsAfter: presentLevels,
      })
      .where('id', '=', id)
      .execute();
    await notify(scope, [{ to: { employeeId }, ...messages.evaluated(id, programName) }]);
    await auditEmployee(scope, employeeId, programName, changesBetween(null, evaluation, evaluationLabels));
  },

  async deleteEnrollment(scope, { id }) {
    const { employeeId, programName, status } = await lockEnrollment(scope, id);
    const isOwnRequest = status === 'requested' && employeeId === scope.actor.employeeId;
    if (!isOwnRequest) await checkLeads(scope, employeeId);
    if (status === 'completed' && !can(scope, 'talent.manage')) throw developmentRefusals.enrollmentNotActive();
    const evidence = await scope.db
      .deleteFrom('activityEvidence')
      .where('enrollmentId', '=', id)
      .returning('fileId')
      .execute();
    await discardFiles(
      scope,
      evidence.flatMap(({ fileId }) => fileId ?? []),
    );
    await scope.db.deleteFrom('enrollments').where('id', '=', id).execute();
    await auditEmployee(scope, employeeId, programName);
  },
});

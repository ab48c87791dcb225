import { development, developmentRefusals } from '@cloud-hr/contract/development';
import { sql } from 'kysely';
import { auditEmployee, visibleTo } from '#modules/employees';
import { claimUpload, discardFiles, readFile } from '#modules/files';
import { findOne, implement, type Scope } from '#pipeline';
import { lockEnrollment } from './enrollments';
import { tickChanges } from './items';

const EVIDENCE_PER_ACTIVITY = 10;

async function lockActive(scope: Scope, id: string) {
  const enrollment = await lockEnrollment(scope, id);
  if (enrollment.status !== 'active') throw developmentRefusals.enrollmentNotActive();
  return enrollment;
}

export const activityHandlers = implement(development, {
  async markActivity(scope, { id, activityId, done }) {
    const { employeeId } = await lockActive(scope, id);
    const { title } = await findOne(
      scope.db
        .updateTable('enrollmentActivities')
        .set({ doneOn: done ? sql`coalesce(done_on, ${scope.today})` : null })
        .where(({ and }) => and({ enrollmentId: id, activityId }))
        .returning('title'),
    );
    await auditEmployee(scope, employeeId, title, tickChanges(done));
  },

  async addEvidence(scope, { id, activityId, fileId, note }) {
    const { db, now } = scope;
    const { employeeId } = await lockActive(scope, id);
    const activity = { enrollmentId: id, activityId };
    const { title } = await findOne(
      db
        .selectFrom('enrollmentActivities')
        .select('title')
        .where(({ and }) => and(activity)),
    );
    const held = await db
      .selectFrom('activityEvidence')
      .select('id')
      .where(({ and }) => and(activity))
      .execute();
    if (held.length >= EVIDENCE_PER_ACTIVITY)
      throw developmentRefusals.tooMuchEvidence({ limit: EVIDENCE_PER_ACTIVITY });
    if (fileId) await claimUpload(scope, fileId);
    await auditEmployee(scope, employeeId, title);
    return findOne(
      db
        .insertInto('activityEvidence')
        .values({ ...activity, fileId, note, addedAt: now })
        .returning('id'),
    );
  },

  async getEvidenceFile(scope, { id, evidenceId }) {
    const { fileId } = await findOne(
      scope.db
        .selectFrom('activityEvidence')
        .innerJoin('enrollments', 'enrollments.id', 'enrollmentId')
        .select('fileId')
        .where(({ and }) => and({ enrollmentId: id, 'activityEvidence.id': evidenceId }))
        .where(visibleTo(scope, 'talent', 'employeeId'))
        .where('fileId', 'is not', null)
        .$narrowType<{ fileId: string }>(),
    );
    return readFile(scope, fileId);
  },

  async deleteEvidence(scope, { id, evidenceId }) {
    const { employeeId, programName } = await lockActive(scope, id);
    const { fileId } = await findOne(
      scope.db
        .deleteFrom('activityEvidence')
        .where(({ and }) => and({ enrollmentId: id, id: evidenceId }))
        .returning('fileId'),
    );
    if (fileId) await discardFiles(scope, [fileId]);
    await auditEmployee(scope, employeeId, programName);
  },
});

import { attendance, faceRefusals } from '@cloud-hr/contract/attendance';
import { sql } from 'kysely';
import { auditEmployee } from '#modules/employees';
import { readFile, storeBytes } from '#modules/files';
import { findOne, implement, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { FACE_MODEL, readFacesInPool } from '#platform/faces';
import { consentStateOf, latestAnswer, takePersonsTurn } from './consent';
import { faceVisibleTo, pageOfCurrentTeam } from './people';
import { inspectPhoto, oneFaceOf } from './photos';
import { findSelfie } from './records';
import { eraseReferences } from './retention';
import { findRules } from './settings';

const latestClockId = sql<string | null>`(
  select id from clock_records where employee_id = employees.id and selfie_file_id is not null
    and review is distinct from 'rejected'
  order by date desc, at desc limit 1)`.as('latestClockId');

async function setReference(scope: Scope, employeeId: string, upload: File): Promise<void> {
  const { db, actor, now, services } = scope;
  await takePersonsTurn(scope, employeeId);
  const { answer } = await findOne(db.selectFrom('employees').select(latestAnswer).where('id', '=', employeeId));
  if (!answer?.given) throw faceRefusals.noConsent();

  const photo = await inspectPhoto(upload);
  const embedding = oneFaceOf(await readFacesInPool(services, { image: photo.bytes, embed: true }));
  if (!embedding) throw faceRefusals.faceNotDetected();
  await eraseReferences(scope, sql`employee_id = ${employeeId}`);
  const { id: fileId } = await storeBytes(scope, photo);
  await db
    .insertInto('faceReferences')
    .values({ employeeId, fileId, embedding: json(embedding), model: FACE_MODEL, setBy: actor.name, setAt: now })
    .execute();
  await auditEmployee(scope, employeeId, null);
}

export const referenceHandlers = implement(attendance, {
  async listFaceReferences(scope, input) {
    const rules = await findRules(scope);
    const page = await pageOfCurrentTeam(scope, input, (onPage) =>
      scope.db
        .selectFrom('employees')
        .leftJoin('faceReferences', 'faceReferences.employeeId', 'employees.id')
        .select(['id', 'setAt', 'setBy', latestAnswer, latestClockId])
        .where(onPage),
    );
    const items = page.items.map(({ answer, ...row }) => ({
      ...row,
      consent: consentStateOf(answer, rules),
      answeredAt: answer && new Date(answer.at).toISOString(),
    }));
    return { ...page, items };
  },

  async getReferencePhoto(scope, { employeeId }) {
    const reference = scope.db.selectFrom('faceReferences').select('fileId').where('employeeId', '=', employeeId);
    return readFile(scope, (await findOne(reference.where(faceVisibleTo(scope)))).fileId);
  },

  setReferencePhoto: (scope, { employeeId, photo }) => setReference(scope, employeeId, photo),

  async approveReferencePhoto(scope, { clockId }) {
    const { employeeId, selfie } = await findSelfie(scope, clockId);
    await setReference(scope, employeeId, selfie);
  },

  async removeReferencePhoto(scope, { employeeId }) {
    await auditEmployee(scope, employeeId, null);
    await eraseReferences(scope, sql`employee_id = ${employeeId}`);
  },
});

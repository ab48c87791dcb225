import { refusals } from '@cloud-hr/contract/core';
import {
  documentKindLabels,
  documentLabels,
  documentRefusals,
  employees,
  MAX_DOCUMENTS,
  type EmployeeDocument,
} from '@cloud-hr/contract/employees';
import { formatDate, type Instant } from '@cloud-hr/rules/time';
import { claimUpload, discardFiles, readFile, storeFile } from '#modules/files';
import {
  audit,
  can,
  changesBetween,
  demand,
  findOne,
  implement,
  updateRecord,
  type AuditedFields,
  type Scope,
} from '#pipeline';
import { confidential } from './audited';
import { inComingEmployment, isAboutToTransfer } from './coming-transfer';
import { lockEmployee } from './people';
import { checkVisible, visibleTo } from './visibility';

type Details = Pick<EmployeeDocument, 'kind' | 'title' | 'expiresOn'>;

type Original = Details & { id: string; uploadedAt: Instant; uploadedBy: string };

const auditedFields: AuditedFields<Details> = {
  kind: confidential(documentLabels.kind, (kind) => documentKindLabels[kind]),
  title: confidential(documentLabels.title),
  expiresOn: confidential(documentLabels.expiresOn, formatDate),
};

const mayChange = (scope: Scope, { uploadedBy }: { uploadedBy: string }) =>
  can(scope, 'employees.manage') || uploadedBy === scope.actor.id;

function findDocument(scope: Scope, id: string) {
  return findOne(
    scope.db
      .selectFrom('documents')
      .selectAll()
      .where('id', '=', id)
      .where(visibleTo(scope, 'personal', 'employeeId')),
  );
}

async function findChangeable(scope: Scope, id: string) {
  const document = await findDocument(scope, id);
  if (!mayChange(scope, document)) throw refusals.forbidden();
  return document;
}

/** Locks the owner, and gives their record. */
async function auditDocument(scope: Scope, employeeId: string, before: Details | null, after: Details | null) {
  const owner = await lockEmployee(scope, employeeId);
  audit(scope, { subject: owner.fullName, employeeId, changes: changesBetween(before, after, auditedFields) });
  return owner;
}

/** Each employment keeps files of its own, so that deleting one never takes the other's. */
export async function storeCopy(scope: Scope, employeeId: string, original: Original, file: File): Promise<void> {
  const { id: originalId, kind, title, expiresOn, uploadedAt, uploadedBy } = original;
  const { id: fileId } = await storeFile(scope, file);
  await scope.db
    .insertInto('documents')
    .values({ employeeId, originalId, fileId, kind, title, expiresOn, uploadedAt, uploadedBy })
    .execute();
}

const findCopy = ({ db }: Scope, employeeId: string, originalId: string) =>
  db
    .selectFrom('documents')
    .selectAll()
    .where(({ and }) => and({ employeeId, originalId }))
    .executeTakeFirst();

async function eraseDocument(scope: Scope, document: Details & { id: string; employeeId: string; fileId: string }) {
  await scope.db.deleteFrom('documents').where('id', '=', document.id).execute();
  await discardFiles(scope, [document.fileId]);
  return auditDocument(scope, document.employeeId, document, null);
}

export function documentsOf({ db }: Scope, employeeId: string) {
  return db
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'fileId')
    .selectAll('documents')
    .select(['files.name as fileName', 'files.type as fileType'])
    .where('employeeId', '=', employeeId)
    .orderBy('uploadedAt', 'desc')
    .orderBy('kind')
    .execute();
}

export const documentHandlers = implement(employees, {
  async listDocuments(scope, { employeeId }) {
    await checkVisible(scope, 'personal', [employeeId]);
    return (await documentsOf(scope, employeeId)).map((document) => ({
      ...document,
      canChange: mayChange(scope, document),
    }));
  },

  downloadDocument: async (scope, { id }) => readFile(scope, (await findDocument(scope, id)).fileId),

  async addDocument(scope, document) {
    const { db, actor, now } = scope;
    if (document.employeeId !== actor.employeeId) demand(scope, 'employees.manage');
    const owner = await auditDocument(scope, document.employeeId, null, document);
    if ((await documentsOf(scope, document.employeeId)).length >= MAX_DOCUMENTS) throw documentRefusals.tooMany();
    await claimUpload(scope, document.fileId);
    const added = await findOne(
      db
        .insertInto('documents')
        .values({ ...document, uploadedAt: now, uploadedBy: actor.id })
        .returningAll(),
    );
    if (isAboutToTransfer(scope, owner)) {
      const file = await readFile(scope, added.fileId);
      await inComingEmployment(scope, owner, async (there, employeeId) => {
        await auditDocument(there, employeeId, null, added);
        await storeCopy(there, employeeId, added, file);
      });
    }
    return { id: added.id };
  },

  async updateDocument(scope, document) {
    const before = await findChangeable(scope, document.id);
    await updateRecord(scope, 'documents', document);
    const owner = await auditDocument(scope, before.employeeId, before, document);
    await inComingEmployment(scope, owner, async (there, employeeId) => {
      const copy = await findCopy(there, employeeId, document.id);
      if (!copy) return;
      await updateRecord(there, 'documents', { ...document, id: copy.id, revision: copy.revision });
      await auditDocument(there, employeeId, copy, document);
    });
  },

  async deleteDocument(scope, { id }) {
    const owner = await eraseDocument(scope, await findChangeable(scope, id));
    await inComingEmployment(scope, owner, async (there, employeeId) => {
      const copy = await findCopy(there, employeeId, id);
      if (copy) await eraseDocument(there, copy);
    });
  },
});

import { refusals } from '@cloud-hr/contract/core';
import {
  documentKindLabels,
  documentLabels,
  documentRefusals,
  employees,
  MAX_DOCUMENTS,
  type EmployeeDocument,
} from '@cloud-hr/contract/employees';
import { formatDate } from '@cloud-hr/rules/time';
import { claimUpload, discardFiles, readFile } from '#modules/files';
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
import { lockEmployee } from './people';
import { checkVisible, visibleTo } from './visibility';

type Details = Pick<EmployeeDocument, 'kind' | 'title' | 'expiresOn'>;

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

async function auditDocument(scope: Scope, employeeId: string, before: Details | null, after: Details | null) {
  const { fullName } = await lockEmployee(scope, employeeId);
  audit(scope, { subject: fullName, employeeId, changes: changesBetween(before, after, auditedFields) });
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
    await auditDocument(scope, document.employeeId, null, document);
    if ((await documentsOf(scope, document.employeeId)).length >= MAX_DOCUMENTS) throw documentRefusals.tooMany();
    await claimUpload(scope, document.fileId);
    return findOne(
      db
        .insertInto('documents')
        .values({ ...document, uploadedAt: now, uploadedBy: actor.id })
        .returning('id'),
    );
  },

  async updateDocument(scope, document) {
    const before = await findChangeable(scope, document.id);
    await updateRecord(scope, 'documents', document);
    await auditDocument(scope, before.employeeId, before, document);
  },

  async deleteDocument(scope, { id }) {
    const document = await findChangeable(scope, id);
    await scope.db.deleteFrom('documents').where('id', '=', id).execute();
    await discardFiles(scope, [document.fileId]);
    await auditDocument(scope, document.employeeId, document, null);
  },
});

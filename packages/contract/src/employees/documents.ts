import { z } from 'zod';
import { byId, field, operation, refusal, shown } from '../core';
import { documentKinds } from './labels';

export const MAX_DOCUMENTS = 100;

export const EmployeeDocument = z.object({
  id: shown.id,
  employeeId: shown.id,
  kind: z.enum(documentKinds),
  title: z.string().nullable(),
  fileName: z.string(),
  fileType: z.string(),
  expiresOn: shown.date.nullable(),
  uploadedAt: shown.instant,
  /** An HR Admin may change any document, and an employee those that they uploaded. */
  canChange: z.boolean(),
  revision: z.int(),
});
export type EmployeeDocument = z.infer<typeof EmployeeDocument>;

const DocumentDetails = z.object({
  kind: z.enum(documentKinds),
  title: field.optional(field.name),
  expiresOn: field.optional(field.date),
});

export const documentRefusals = {
  tooMany: refusal('employees.tooManyDocuments', {
    id: `Satu karyawan menyimpan paling banyak ${MAX_DOCUMENTS} dokumen. Hapus yang tidak diperlukan lagi.`,
    en: `An employee can have ${MAX_DOCUMENTS} documents at most. Delete one that is no longer needed.`,
  }),
};

export const documentOperations = {
  listDocuments: operation({
    route: 'GET /employees/{employeeId}/documents',
    summary: { id: 'Daftar dokumen', en: "List an employee's documents" },
    access: 'employees.read',
    input: z.object({ employeeId: field.id }),
    output: z.array(EmployeeDocument),
  }),
  downloadDocument: operation({
    route: 'GET /documents/{id}/file',
    summary: { id: 'Unduh dokumen', en: "Download a document's file" },
    access: 'employees.read',
    input: byId,
    output: shown.download,
  }),
  addDocument: operation({
    route: 'POST /employees/{employeeId}/documents',
    summary: { id: 'Tambah dokumen', en: 'Add a document' },
    access: 'employees.read',
    input: DocumentDetails.extend({ employeeId: field.id, fileId: field.id }),
    output: shown.created,
  }),
  updateDocument: operation({
    route: 'PUT /documents/{id}',
    summary: { id: 'Ubah dokumen', en: 'Edit a document' },
    access: 'employees.read',
    input: DocumentDetails.extend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  deleteDocument: operation({
    route: 'DELETE /documents/{id}',
    summary: { id: 'Hapus dokumen', en: 'Delete a document' },
    access: 'employees.read',
    input: byId,
    output: shown.nothing,
  }),
};

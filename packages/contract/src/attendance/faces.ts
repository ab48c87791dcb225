import { z } from 'zod';
import { field, operation, pageOf, paging, shown } from '../core';
import { Person } from '../employees';
import { consentStates } from './consent';

export const FaceReference = z.object({
  employee: Person,
  consent: z.enum(consentStates),
  answeredAt: shown.instant.nullable(),
  /** Null while there is no reference photo. */
  setAt: shown.instant.nullable(),
  setBy: z.string().nullable(),
  /** The latest clock with a selfie, which HR can approve as the reference. */
  latestClockId: shown.id.nullable(),
});
export type FaceReference = z.infer<typeof FaceReference>;

const byEmployee = z.object({ employeeId: field.id });

export const faceOperations = {
  listFaceReferences: operation({
    route: 'GET /face-references',
    summary: { id: 'Daftar persetujuan dan foto acuan', en: "List each employee's consent and reference photo" },
    access: 'attendance.manage',
    input: z.object({ ...paging, search: field.search, orgUnitId: field.id.optional() }),
    output: pageOf(FaceReference),
  }),
  getReferencePhoto: operation({
    route: 'GET /face-references/{employeeId}/photo',
    summary: { id: 'Lihat foto acuan', en: 'Read a reference photo' },
    access: 'attendance.read',
    input: byEmployee,
    output: shown.download,
  }),
  setReferencePhoto: operation({
    route: 'PUT /face-references/{employeeId}/photo',
    summary: { id: 'Unggah foto acuan', en: 'Upload a reference photo' },
    access: 'attendance.manage',
    input: byEmployee.extend({ photo: field.file(10) }),
    output: shown.nothing,
  }),
  approveReferencePhoto: operation({
    route: 'POST /face-references',
    summary: { id: 'Setujui selfie sebagai foto acuan', en: "Approve a clock's selfie as the reference photo" },
    access: 'attendance.manage',
    input: z.object({ clockId: field.id }),
    output: shown.nothing,
  }),
  removeReferencePhoto: operation({
    route: 'DELETE /face-references/{employeeId}',
    summary: { id: 'Hapus foto acuan', en: 'Remove a reference photo' },
    access: 'attendance.manage',
    input: byEmployee,
    output: shown.nothing,
  }),
};

import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, operation, pageOf, paging, refusal, shown } from '../core';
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

const unreadableCauses = {
  unsupported: { id: 'Berkas ini bukan foto JPEG, PNG, atau WebP.', en: 'This file is not a JPEG, PNG or WebP photo.' },
  tooLarge: { id: 'Foto ini lebih dari 50 megapiksel.', en: 'This photo has more than 50 megapixels.' },
  damaged: {
    id: 'Foto ini rusak atau terpotong. Ambil ulang.',
    en: 'This photo is damaged or cut off. Take it again.',
  },
} satisfies Record<string, Phrase>;

export const faceRefusals = {
  unreadablePhoto: refusal(
    'attendance.unreadablePhoto',
    ({ cause }: { cause: keyof typeof unreadableCauses }) => unreadableCauses[cause],
  ),
  faceNotDetected: refusal('attendance.faceNotDetected', { id: 'Wajah tidak terdeteksi', en: 'Face not detected' }),
  multipleFaces: refusal('attendance.multipleFaces', { id: 'Lebih dari satu wajah', en: 'Multiple faces' }),
  /** A clock that is sent again with the `resendTicket` keeps the time of this try. */
  busy: refusal<{ retryAfterSeconds: number; resendTicket?: string }>(
    'attendance.busy',
    {
      id: 'Server sedang sibuk memeriksa wajah. Coba sebentar lagi.',
      en: 'The server is busy checking faces. Try again shortly.',
    },
    { status: 503 },
  ),
  noConsent: refusal('attendance.noConsent', {
    id: 'Karyawan ini belum menyetujui penggunaan foto wajahnya.',
    en: 'This employee has not agreed to the use of their photo.',
  }),
};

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

import { z } from 'zod';
import { byId, field, longPageOf, operation, pageOf, paging, shown } from '../core';
import { StoredFile } from '../files';
import { RequestDetail, requestStatuses, requestSubjects, RequestSummary, Submitted } from './request';

export const MAX_DECISIONS = 100;

export const InboxItem = RequestSummary.extend({
  attachments: z.array(StoredFile),
  /** The approver who delegated it to the caller. */
  onBehalfOf: z.string().nullable(),
});
export type InboxItem = z.infer<typeof InboxItem>;

export const requestOperations = {
  list: operation({
    route: 'GET /requests',
    summary: { id: 'Daftar pengajuan', en: 'List the requests that the caller may see, newest first' },
    access: 'requests.read',
    input: z.object({
      employeeId: field.id.optional(),
      subject: z.enum(requestSubjects).optional(),
      status: z.enum(requestStatuses).optional(),
      /** In the employee's name or number. */
      search: field.search,
      changedSince: field.instant.optional(),
      ...paging,
    }),
    output: longPageOf(RequestSummary),
  }),
  get: operation({
    route: 'GET /requests/{id}',
    summary: { id: 'Lihat pengajuan', en: 'Read a request with its timeline' },
    access: 'requests.read',
    input: byId,
    output: RequestDetail,
  }),
  getAttachment: operation({
    route: 'GET /requests/{id}/attachments/{fileId}',
    summary: { id: 'Unduh lampiran pengajuan', en: "Download a request's attachment or receipt" },
    access: 'requests.read',
    input: byId.extend({ fileId: field.id }),
    output: shown.download,
  }),
  inbox: operation({
    route: 'GET /approvals',
    summary: { id: 'Kotak persetujuan', en: 'List the requests that wait for the caller, oldest first' },
    access: 'requests.decide',
    input: z.object(paging),
    output: pageOf(InboxItem),
  }),
  act: operation({
    route: 'POST /approvals',
    summary: { id: 'Putuskan pengajuan', en: 'Approve or reject requests' },
    access: 'requests.decide',
    input: z.object({
      /** All are decided, or none. */
      ids: z.array(field.id).min(1).max(MAX_DECISIONS),
      /** The `currentStep` last read of each, so that a repeated call cannot take the next step too. */
      steps: z.array(z.int().min(0).max(99)).max(MAX_DECISIONS).optional(),
      action: z.enum(['approve', 'reject']),
      comment: field.optional(field.note),
    }),
    output: z.array(Submitted),
  }),
  cancel: operation({
    route: 'POST /requests/{id}/cancellation',
    summary: { id: 'Batalkan pengajuan', en: 'Cancel a pending request' },
    access: 'requests.submit',
    input: byId,
    output: shown.nothing,
  }),
  reverse: operation({
    route: 'POST /requests/{id}/reversal',
    summary: { id: 'Batalkan persetujuan', en: 'Reverse an approved request' },
    access: 'requests.manage',
    input: byId.extend({ reason: field.note }),
    output: shown.nothing,
  }),
  deleteDraft: operation({
    route: 'DELETE /requests/{id}',
    summary: { id: 'Hapus draf pengajuan', en: 'Delete a draft request' },
    access: 'requests.submit',
    audited: false,
    input: byId,
    output: shown.nothing,
  }),
};

import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { area, field, longPageOf, operation, paging, shown } from '../core';

const auditTopics = ['company', 'people', 'calendar', 'attendance', 'requests', 'pay', 'talent', 'data'] as const;
export type AuditTopic = (typeof auditTopics)[number];

export const auditTopicLabels: Record<AuditTopic, Phrase> = {
  company: { id: 'Perusahaan dan pengguna', en: 'Company and users' },
  people: { id: 'Karyawan dan organisasi', en: 'Employees and organization' },
  calendar: { id: 'Jadwal dan hari libur', en: 'Schedules and holidays' },
  attendance: { id: 'Kehadiran', en: 'Attendance' },
  requests: { id: 'Pengajuan dan cuti', en: 'Requests and leave' },
  pay: { id: 'Gaji dan pajak', en: 'Pay and tax' },
  talent: { id: 'Talenta', en: 'Talent' },
  data: { id: 'Impor dan integrasi', en: 'Imports and integrations' },
};

export const AuditEntry = z.object({
  id: z.int(),
  at: shown.instant,
  actorName: z.string(),
  operation: z.string(),
  action: shown.phrase,
  subject: shown.wording.nullable(),
  employeeId: shown.id.nullable(),
  employeeName: z.string().nullable(),
  changes: z.array(
    z.object({
      field: shown.phrase,
      from: shown.wording.nullable(),
      to: shown.wording.nullable(),
      /** The reader may know that it changed, but not the values. */
      hidden: z.boolean(),
    }),
  ),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const audit = area('audit', {
  list: operation({
    route: 'GET /audit-entries',
    summary: { id: 'Baca log audit', en: 'List who changed what, newest first' },
    access: 'audit.read',
    input: z.object({
      search: field.search,
      topic: z.enum(auditTopics).optional(),
      employeeId: field.id.optional(),
      from: field.date.optional(),
      to: field.date.optional(),
      ...paging,
    }),
    output: longPageOf(AuditEntry),
  }),
});

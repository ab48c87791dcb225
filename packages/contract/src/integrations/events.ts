import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { shown } from '../core';
import { requestSubjects } from '../requests';

/** What a webhook can ask for. */
export const webhookEvents = [
  'employee.changed',
  'employee.deleted',
  'request.decided',
  'clock.recorded',
  'payroll.locked',
] as const;
export type WebhookEvent = (typeof webhookEvents)[number];

/** `ping` is sent only by hand, to try a receiver. */
export type SentEvent = WebhookEvent | 'ping';

export const webhookEventLabels: Record<SentEvent, Phrase> = {
  'employee.changed': { id: 'Data karyawan berubah', en: 'Employee changed' },
  'employee.deleted': { id: 'Karyawan dihapus', en: 'Employee deleted' },
  'request.decided': { id: 'Pengajuan diputuskan', en: 'Request decided' },
  'clock.recorded': { id: 'Absen tercatat', en: 'Clock recorded' },
  'payroll.locked': { id: 'Penggajian dikunci', en: 'Payroll locked' },
  ping: { id: 'Kiriman uji', en: 'Test delivery' },
};

/** An event says which records to read. Names and amounts stay behind a key's scopes. */
const eventData = {
  'employee.changed': z.object({ employeeIds: z.array(shown.id) }),
  'employee.deleted': z.object({ employeeId: shown.id }),
  'request.decided': z.object({
    requestId: shown.id,
    employeeId: shown.id.nullable(),
    subject: z.enum(requestSubjects),
    outcome: z.enum(['approved', 'rejected', 'cancelled', 'reversed']),
  }),
  'clock.recorded': z.object({
    records: z.array(z.object({ id: shown.id, employeeId: shown.id, kind: z.enum(['in', 'out']), at: shown.instant })),
  }),
  'payroll.locked': z.object({ runId: shown.id, period: shown.period }),
  ping: z.object({}),
} satisfies Record<SentEvent, z.ZodObject>;

export type WebhookData<Event extends SentEvent> = z.infer<(typeof eventData)[Event]>;

export const webhookBody = (event: SentEvent) =>
  z.object({
    id: shown.id,
    type: z.literal(event),
    timestamp: shown.instant,
    companyId: shown.id,
    data: eventData[event],
  });

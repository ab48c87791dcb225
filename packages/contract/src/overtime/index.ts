import { minutesUntil } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { area, byId, field, operation, refusal, saying, shown } from '../core';
import { filing, Submitted } from '../requests';

const crew = z.array(field.id).min(1).max(100);

const hours = {
  /** The date on which it starts. */
  date: field.date,
  start: field.time,
  /** On the next day when it is before the start. */
  end: field.time,
  /** Not paid. */
  breakMinutes: field.optional(z.int().min(0).max(720)),
};
export type OvertimeInput = z.infer<z.ZodObject<typeof hours>>;

const takesTime = [
  ({ start, end, breakMinutes }: OvertimeInput) => !(minutesUntil(start, end) <= (breakMinutes ?? 0)),
  saying(
    {
      id: 'Tidak ada waktu kerja di antara jam mulai dan jam selesai.',
      en: 'This leaves no working time between the start and the end.',
    },
    'end',
  ),
] as const;

export const OvertimeAssessment = z.object({
  minutes: z.int(),
  /** Working day, rest day or public holiday, by the employee's calendar. */
  dayKind: shown.phrase,
  /** Before tax. Null for a reader who may not see this employee's pay, and where none is due. */
  estimatedPay: shown.rupiah.nullable(),
  /** None of these refuses it. */
  warnings: z.array(shown.phrase),
});
export type OvertimeAssessment = z.infer<typeof OvertimeAssessment>;

export const overtimeRefusals = {
  overlap: refusal(
    'overtime.overlap',
    ({ name, hours: taken }: { name: string; hours: string; requestId: string }) => ({
      id: `Bertabrakan dengan lembur ${name} pukul ${taken}.`,
      en: `This overlaps ${name}'s overtime at ${taken}.`,
    }),
    { status: 409 },
  ),
  ownOrder: refusal(
    'overtime.ownOrder',
    { id: 'Ajukan lembur Anda sendiri secara terpisah.', en: 'Request your own overtime separately.' },
    { field: 'employeeIds' },
  ),
};

export const overtime = area('overtime', {
  preview: operation({
    route: 'POST /overtime-previews',
    summary: { id: 'Perkirakan lembur', en: 'See the kind of day, the estimated pay and any warnings for overtime' },
    access: 'requests.submit',
    audited: false,
    input: z.object({ employeeId: filing.employeeId, ...hours }).refine(...takesTime),
    output: OvertimeAssessment,
  }),
  request: operation({
    route: 'POST /overtime-requests',
    summary: { id: 'Ajukan lembur', en: 'Request overtime' },
    access: 'requests.submit',
    input: z.object({ ...filing, ...hours, reason: field.note }).refine(...takesTime),
    output: Submitted,
  }),
  previewOrder: operation({
    route: 'POST /overtime-order-previews',
    summary: {
      id: 'Periksa perintah lembur',
      en: 'List the members of a crew for whom overtime would raise a warning',
    },
    access: 'attendance.review',
    audited: false,
    input: z.object({ employeeIds: crew, ...hours }).refine(...takesTime),
    output: z.array(z.object({ employeeName: z.string(), warnings: z.array(shown.phrase) })),
  }),
  order: operation({
    route: 'POST /overtime-orders',
    summary: { id: 'Perintahkan lembur', en: 'Order overtime for a crew, each of whom is asked to consent' },
    access: 'attendance.review',
    input: z.object({ employeeIds: crew, ...hours, reason: field.note }).refine(...takesTime),
    output: z.array(Submitted),
  }),
  get: operation({
    route: 'GET /overtime-requests/{id}',
    summary: { id: 'Rincian lembur', en: 'Read an overtime request' },
    access: 'requests.read',
    input: byId,
    output: OvertimeAssessment,
  }),
});

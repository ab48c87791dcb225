import type { Phrase } from '@cloud-hr/rules/text';
import { daysBetween, formatDateRange, type DateRange } from '@cloud-hr/rules/time';
import { approverRoles, approverTypes, escalations, type RequestStep } from '@cloud-hr/rules/workflow';
import { z } from 'zod';
import { field, refusal, roleLabels, saying, shown } from '../core';
import { Person } from '../employees';
import { StoredFile } from '../files';

/** A `claim` is an expense claim, or the settlement of a trip. */
export const requestSubjects = [
  'leave',
  'trip',
  'claim',
  'overtime',
  'attendanceCorrection',
  'movement',
  'payrollLock',
] as const;
export type RequestSubject = (typeof requestSubjects)[number];

export const requestSubjectLabels: Record<RequestSubject, Phrase> = {
  leave: { id: 'Cuti', en: 'Leave' },
  trip: { id: 'Dinas luar', en: 'Business trip' },
  claim: { id: 'Klaim biaya', en: 'Expense claim' },
  overtime: { id: 'Lembur', en: 'Overtime' },
  attendanceCorrection: { id: 'Koreksi kehadiran', en: 'Attendance correction' },
  movement: { id: 'Pergerakan karyawan', en: 'Movement' },
  payrollLock: { id: 'Kunci penggajian', en: 'Payroll lock' },
};

export const requestStatuses = ['draft', 'pending', 'approved', 'rejected', 'cancelled'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const requestStatusLabels: Record<RequestStatus, Phrase> = {
  draft: { id: 'Draf', en: 'Draft' },
  pending: { id: 'Menunggu', en: 'Pending' },
  approved: { id: 'Disetujui', en: 'Approved' },
  rejected: { id: 'Ditolak', en: 'Rejected' },
  cancelled: { id: 'Dibatalkan', en: 'Cancelled' },
};

/** `entered` is approved as HR records it, and `passed` for want of any step. */
const requestActions = [
  'submitted',
  'ordered',
  'entered',
  'passed',
  'approved',
  'rejected',
  'cancelled',
  'reversed',
] as const;
export type RequestAction = (typeof requestActions)[number];

const approverTypeLabels: Record<RequestStep['approverType'], Phrase> = {
  directManager: { id: 'Atasan langsung', en: 'Direct manager' },
  unitHead: { id: 'Kepala unit', en: 'Unit head' },
  role: { id: 'Pemegang peran', en: 'Anyone with a role' },
  consent: { id: 'Kesediaan karyawan', en: "Employee's consent" },
};

export function describeStep({ approverType, role }: Pick<RequestStep, 'approverType' | 'role'>): Phrase {
  return role ? roleLabels[role] : approverTypeLabels[approverType];
}

export const HistoryEntry = z.object({
  action: z.enum(requestActions),
  /** The step that was decided, from zero. */
  step: z.int().nullable(),
  actorId: shown.id,
  actorName: z.string(),
  comment: z.string().nullable(),
  at: shown.instant,
  onBehalfOf: z.string().nullable(),
  escalation: z.enum(escalations).nullable(),
});
export type HistoryEntry = z.infer<typeof HistoryEntry>;

/** A step, with the people who would decide it today. */
export const AssignedStep = z.object({
  approverType: z.enum([...approverTypes, 'consent']),
  role: z.enum(approverRoles).nullable(),
  deciders: z.array(z.object({ name: z.string(), onBehalfOf: z.string().nullable() })),
  escalation: z.enum(escalations).nullable(),
});
export type AssignedStep = z.infer<typeof AssignedStep>;

export const RequestSummary = z.object({
  id: shown.id,
  subject: z.enum(requestSubjects),
  status: z.enum(requestStatuses),
  /** Whom it is about. A payroll lock is about nobody. */
  employee: Person.nullable(),
  requesterName: z.string(),
  /** One line, with no pay figure in it. */
  title: shown.wording,
  reason: z.string().nullable(),
  from: shown.date,
  to: shown.date,
  currentStep: z.int(),
  stepCount: z.int(),
  /** It was ordered for the employee, who has yet to answer. */
  awaitsConsent: z.boolean(),
  createdAt: shown.instant,
  updatedAt: shown.instant,
});
export type RequestSummary = z.infer<typeof RequestSummary>;

export const RequestDetail = RequestSummary.extend({
  /** What was filled in on the form, which a draft opens with. */
  payload: z.record(z.string(), z.unknown()),
  steps: z.array(AssignedStep),
  history: z.array(HistoryEntry),
  attachments: z.array(StoredFile),
  canDecide: z.boolean(),
  canCancel: z.boolean(),
  canReverse: z.boolean(),
});
export type RequestDetail = z.infer<typeof RequestDetail>;

/** Spread into the input of an operation that makes a request. */
export const filing = {
  /** The caller unless stated. What an HR Admin enters for someone else is approved at once. */
  employeeId: field.optional(field.id),
  /** The draft that this replaces. */
  draftId: field.optional(field.id),
  /** Keeps it for later, unchecked and seen by nobody else. */
  asDraft: z.boolean().default(false),
};

const MAX_DAYS = 366;

/** For an input with `from` and `to`, after `endsAfterStart`. */
export const lastsAYearAtMost = [
  ({ from, to }: DateRange) => !(daysBetween(from, to) >= MAX_DAYS),
  saying({ id: `Satu pengajuan maksimal ${MAX_DAYS} hari.`, en: `One request covers at most ${MAX_DAYS} days.` }, 'to'),
] as const;

export const Submitted = z.object({ id: shown.id, status: z.enum(requestStatuses) });
export type Submitted = z.infer<typeof Submitted>;

export const requestRefusals = {
  notPending: refusal(
    'requests.notPending',
    ({ status }: { status: RequestStatus }) => ({
      id: `Pengajuan ini tidak lagi menunggu. Statusnya: ${requestStatusLabels[status].id}.`,
      en: `This request is no longer pending. Its status is: ${requestStatusLabels[status].en}.`,
    }),
    { status: 409 },
  ),
  stepDecided: refusal(
    'requests.stepDecided',
    { id: 'Tahap ini baru saja diputuskan.', en: 'This step has just been decided.' },
    { status: 409 },
  ),
  notReversible: refusal(
    'requests.notReversible',
    {
      id: 'Hanya cuti, dinas luar, klaim, dan lembur yang masih berstatus disetujui yang dapat dibatalkan.',
      en: 'Only leave, trips, claims and overtime that still stand approved can be reversed.',
    },
    { status: 409 },
  ),
  overlap: refusal(
    'requests.overlap',
    ({ subject, ...dates }: DateRange & { subject: RequestSubject; requestId: string }) => ({
      id: `Bertabrakan dengan pengajuan lain: ${requestSubjectLabels[subject].id}, ${formatDateRange(dates).id}.`,
      en: `This overlaps another request: ${requestSubjectLabels[subject].en}, ${formatDateRange(dates).en}.`,
    }),
    { status: 409 },
  ),
  notEmployed: refusal('requests.notEmployed', ({ name }: { name: string }) => ({
    id: `Tanggal ini di luar masa kerja ${name}.`,
    en: `These dates are outside ${name}'s employment.`,
  })),
};

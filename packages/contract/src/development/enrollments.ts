import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, operation, pageOf, paging, saying, shown } from '../core';
import { Person } from '../employees';
import { Level, Scale } from './competencies';

const enrollmentStatuses = ['requested', 'active', 'completed', 'declined'] as const;
export type EnrollmentStatus = (typeof enrollmentStatuses)[number];

export const enrollmentStatusLabels: Record<EnrollmentStatus, Phrase> = {
  requested: { id: 'Menunggu jawaban', en: 'Asked to join' },
  active: { id: 'Berjalan', en: 'In progress' },
  completed: { id: 'Selesai', en: 'Completed' },
  declined: { id: 'Ditolak', en: 'Declined' },
};

export const evaluationLabels = {
  score: { id: 'Nilai evaluasi', en: 'Evaluation score' },
  note: { id: 'Catatan', en: 'Note' },
} satisfies Texts;

export const EnrollmentRow = z.object({
  id: shown.id,
  employee: Person,
  programId: shown.id,
  programName: z.string(),
  status: z.enum(enrollmentStatuses),
  startedOn: shown.date,
  closedOn: shown.date.nullable(),
  activityCount: z.int(),
  doneCount: z.int(),
  nextDueDate: shown.date.nullable(),
  /** The evaluation's, from 0 to 100. */
  score: z.int().nullable(),
  /** The evaluation's note, or why the request was declined. */
  note: z.string().nullable(),
});
export type EnrollmentRow = z.infer<typeof EnrollmentRow>;

export const Enrollment = EnrollmentRow.extend({
  description: z.string().nullable(),
  closedBy: z.string().nullable(),
  activities: z.array(
    z.object({
      id: shown.id,
      title: z.string(),
      dueDate: shown.date.nullable(),
      doneOn: shown.date.nullable(),
      evidence: z.array(z.object({ id: shown.id, fileName: z.string().nullable(), note: z.string().nullable() })),
    }),
  ),
  competencies: z.array(Scale.extend({ before: z.int().nullable(), after: z.int().nullable() })),
});
export type Enrollment = z.infer<typeof Enrollment>;

const ofActivity = byId.extend({ activityId: field.id });
const ofEvidence = byId.extend({ evidenceId: field.id });

export const enrollmentOperations = {
  listEnrollments: operation({
    route: 'GET /enrollments',
    summary: { id: 'Daftar peserta program', en: 'List enrollments, open ones first' },
    access: 'talent.use',
    input: z.object({
      employeeId: field.id.optional(),
      programId: field.id.optional(),
      status: z.enum(enrollmentStatuses).optional(),
      search: field.search,
      ...paging,
    }),
    output: pageOf(EnrollmentRow),
  }),
  getEnrollment: operation({
    route: 'GET /enrollments/{id}',
    summary: { id: 'Rincian keikutsertaan', en: 'Read an enrollment with its activities' },
    access: 'talent.use',
    input: byId,
    output: Enrollment,
  }),
  assignProgram: operation({
    route: 'POST /enrollments',
    summary: { id: 'Tugaskan program', en: 'Assign a program' },
    access: 'talent.lead',
    input: z.object({ programId: field.id, employeeIds: z.array(field.id).min(1).max(100) }),
    /** Someone who is already in the program is passed over. */
    output: z.object({ enrollmentIds: z.array(shown.id) }),
  }),
  askToJoin: operation({
    route: 'POST /development-programs/{programId}/join-requests',
    summary: { id: 'Minta ikut program', en: 'Ask to join a program' },
    access: 'profile.own',
    input: z.object({ programId: field.id }),
    output: shown.created,
  }),
  answerJoinRequest: operation({
    route: 'POST /enrollments/{id}/answer',
    summary: { id: 'Jawab permintaan ikut program', en: 'Accept or decline a request to join' },
    access: 'talent.lead',
    input: byId.extend({ accept: z.boolean(), note: field.optional(field.note) }),
    output: shown.nothing,
  }),
  markActivity: operation({
    route: 'PUT /enrollments/{id}/activities/{activityId}',
    summary: { id: 'Tandai kegiatan', en: 'Mark an activity done or not done' },
    access: 'talent.use',
    input: ofActivity.extend({ done: z.boolean() }),
    output: shown.nothing,
  }),
  addEvidence: operation({
    route: 'POST /enrollments/{id}/activities/{activityId}/evidence',
    summary: { id: 'Tambah bukti kegiatan', en: 'Add evidence to an activity' },
    access: 'talent.use',
    input: ofActivity
      .extend({ fileId: field.optional(field.id), note: field.optional(field.note) })
      .refine(
        ({ fileId, note }) => fileId ?? note,
        saying({ id: 'Lampirkan berkas atau tulis catatan.', en: 'Attach a file or write a note.' }, 'note'),
      ),
    output: shown.created,
  }),
  getEvidenceFile: operation({
    route: 'GET /enrollments/{id}/evidence/{evidenceId}/file',
    summary: { id: 'Unduh bukti kegiatan', en: 'Download a piece of evidence' },
    access: 'talent.use',
    input: ofEvidence,
    output: shown.download,
  }),
  deleteEvidence: operation({
    route: 'DELETE /enrollments/{id}/evidence/{evidenceId}',
    summary: { id: 'Hapus bukti kegiatan', en: 'Delete a piece of evidence' },
    access: 'talent.use',
    input: ofEvidence,
    output: shown.nothing,
  }),
  evaluateEnrollment: operation({
    route: 'POST /enrollments/{id}/evaluation',
    summary: { id: 'Evaluasi peserta program', en: 'Evaluate and close an enrollment' },
    access: 'talent.lead',
    input: byId.extend({
      score: z.int().min(0).max(100),
      note: field.note,
      /** New actual levels in the program's competencies. One with no level stays as it is. */
      levels: z
        .array(z.object({ competencyId: field.id, level: field.optional(Level) }))
        .max(50)
        .default([]),
    }),
    output: shown.nothing,
  }),
  deleteEnrollment: operation({
    route: 'DELETE /enrollments/{id}',
    summary: { id: 'Batalkan keikutsertaan', en: 'Withdraw a request to join, or take someone out of a program' },
    access: 'talent.use',
    input: byId,
    output: shown.nothing,
  }),
};

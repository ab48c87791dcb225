import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, endsAfterStart, field, operation, pageOf, paging, shown } from '../core';
import { Person } from '../employees';
import { Level, Scale } from './competencies';

const assessmentTypes = ['regular', 'acting'] as const;
export type AssessmentType = (typeof assessmentTypes)[number];

export const assessmentTypeLabels: Record<AssessmentType, Phrase> = {
  regular: { id: 'Asesmen reguler', en: 'Regular assessment' },
  acting: { id: 'Penugasan Pjs', en: 'Acting assignment' },
};

const assessmentResults = ['pending', 'pass', 'fail'] as const;
export type AssessmentResult = (typeof assessmentResults)[number];

export const assessmentResultLabels: Record<AssessmentResult, Phrase> = {
  pending: { id: 'Berjalan', en: 'In progress' },
  pass: { id: 'Lulus', en: 'Passed' },
  fail: { id: 'Tidak lulus', en: 'Not passed' },
};

export const assessmentLabels = {
  assessor: { id: 'Asesor', en: 'Assessor' },
  dueDate: { id: 'Tenggat', en: 'Due date' },
  position: { id: 'Jabatan yang dijalankan', en: 'Acting position' },
  from: { id: 'Hari pertama', en: 'First day' },
  to: { id: 'Hari terakhir', en: 'Last day' },
  allowance: { id: 'Tunjangan Pjs per bulan', en: 'Monthly acting allowance' },
  promotionSalary: { id: 'Gaji pokok jika dipromosikan', en: 'Base salary if promoted' },
  result: { id: 'Hasil', en: 'Result' },
} satisfies Texts;

export const AssessmentRow = z.object({
  id: shown.id,
  type: z.enum(assessmentTypes),
  employee: Person,
  assessor: Person,
  /** For an acting assignment, also its last day. */
  dueDate: shown.date,
  startsOn: shown.date.nullable(),
  positionTitle: z.string().nullable(),
  result: z.enum(assessmentResults),
  decidedOn: shown.date.nullable(),
});
export type AssessmentRow = z.infer<typeof AssessmentRow>;

/** `actual` is the level before this assessment. */
export const Criterion = Scale.extend({ target: z.int(), actual: z.int().nullable() });
export type Criterion = z.infer<typeof Criterion>;

const Extension = z.object({ date: shown.date, by: z.string(), to: shown.date, reason: z.string() });
export type Extension = z.infer<typeof Extension>;

export const Assessment = AssessmentRow.extend({
  criteria: z.array(Criterion),
  /** Levels by competency id. Until there is a result, only the assessor gets these and the note. */
  scores: z.record(z.string(), z.int()),
  note: z.string().nullable(),
  positionId: shown.id.nullable(),
  mentor: Person.nullable(),
  /** Null for a reader who may not open the mentoring. */
  mentorshipId: shown.id.nullable(),
  /** Only for the employee and those who see pay. */
  allowance: shown.rupiah.nullable().optional(),
  /** Only for those who see pay. */
  promotionSalary: shown.rupiah.nullable().optional(),
  extensions: z.array(Extension),
  mayEdit: z.boolean(),
  revision: z.int(),
});
export type Assessment = z.infer<typeof Assessment>;

const edited = { id: field.id, revision: field.revision };
const review = { assessorId: field.id, dueDate: field.date };
const acting = {
  from: field.date,
  to: field.date,
  mentorId: field.id,
  assessorId: field.id,
  /** A month's worth. Payroll prorates it over the days from `from` to `to`. */
  allowance: field.optional(field.rupiah),
  /** Goes into the promotion that a pass drafts, so that the assessor never handles pay. */
  promotionSalary: field.optional(field.rupiah),
};

/** What is left out stays as it was last saved. */
const Scoring = byId.extend({
  scores: field.record(field.id, Level, 1000).default({}),
  note: field.note.nullable().optional(),
});

export const assessmentOperations = {
  listAssessments: operation({
    route: 'GET /assessments',
    summary: { id: 'Daftar asesmen', en: 'List assessments, open ones first' },
    access: 'talent.use',
    input: z.object({
      /** The one who is assessed, or the assessor. */
      personId: field.id.optional(),
      type: z.enum(assessmentTypes).optional(),
      search: field.search,
      ...paging,
    }),
    output: pageOf(AssessmentRow),
  }),
  getAssessment: operation({
    route: 'GET /assessments/{id}',
    summary: { id: 'Rincian asesmen', en: 'Read an assessment' },
    access: 'talent.use',
    input: byId,
    output: Assessment,
  }),
  startReview: operation({
    route: 'POST /assessments',
    summary: { id: 'Mulai asesmen reguler', en: 'Start a regular assessment' },
    access: 'talent.lead',
    input: z.object({ employeeId: field.id, ...review }),
    output: shown.created,
  }),
  updateReview: operation({
    route: 'PUT /assessments/{id}',
    summary: { id: 'Ubah asesmen reguler', en: 'Edit a regular assessment' },
    access: 'talent.lead',
    input: z.object({ ...edited, ...review }),
    output: shown.nothing,
  }),
  startActing: operation({
    route: 'POST /acting-assignments',
    summary: { id: 'Mulai penugasan Pjs', en: 'Start an acting assignment' },
    access: 'talent.manage',
    input: z.object({ employeeId: field.id, positionId: field.id, ...acting }).refine(...endsAfterStart),
    output: shown.created,
  }),
  updateActing: operation({
    route: 'PUT /acting-assignments/{id}',
    summary: { id: 'Ubah penugasan Pjs', en: 'Edit an acting assignment' },
    access: 'talent.manage',
    input: z.object({ ...edited, ...acting }).refine(...endsAfterStart),
    output: shown.nothing,
  }),
  extendActing: operation({
    route: 'POST /acting-assignments/{id}/extensions',
    summary: { id: 'Perpanjang penugasan Pjs', en: 'Extend an acting assignment' },
    access: 'talent.use',
    input: byId.extend({ to: field.date, reason: field.note }),
    output: shown.nothing,
  }),
  saveScores: operation({
    route: 'PATCH /assessments/{id}/scores',
    summary: { id: 'Simpan draf asesmen', en: "Save an assessor's draft" },
    access: 'talent.use',
    audited: false,
    input: Scoring,
    output: shown.nothing,
  }),
  completeAssessment: operation({
    route: 'POST /assessments/{id}/result',
    summary: { id: 'Selesaikan asesmen', en: 'Complete an assessment' },
    access: 'talent.use',
    input: Scoring.extend({
      /** For an acting assignment. A regular assessment's result follows from its scores. */
      result: field.optional(z.enum(['pass', 'fail'])),
      /** Unless stated, the day after the assignment, or today if that has passed. */
      promotionDate: field.optional(field.date),
    }),
    output: z.object({ result: z.enum(assessmentResults) }),
  }),
  deleteAssessment: operation({
    route: 'DELETE /assessments/{id}',
    summary: { id: 'Hapus asesmen', en: 'Delete an assessment that has no result' },
    access: 'talent.lead',
    input: byId,
    output: shown.nothing,
  }),
};

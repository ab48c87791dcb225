import { SCORE_PLACES, type Rating } from '@cloud-hr/rules/appraisal';
import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, pageOf, paging, shown, sorting } from '../core';
import { Person } from '../employees';
import { cycleStatuses } from './cycles';
import { atMostPlaces, Question } from './templates';

const appraisalKinds = ['self', 'manager'] as const;
export type AppraisalKind = (typeof appraisalKinds)[number];

export const appraisalKindLabels: Record<AppraisalKind, Phrase> = {
  self: { id: 'Penilaian diri', en: 'Self-appraisal' },
  manager: { id: 'Penilaian atasan', en: "Manager's appraisal" },
};

const appraisalStatuses = ['draft', 'submitted', 'finalized'] as const;
export type AppraisalStatus = (typeof appraisalStatuses)[number];

export const appraisalStatusLabels: Record<AppraisalStatus, Phrase> = {
  draft: { id: 'Belum dikirim', en: 'Not submitted' },
  submitted: { id: 'Terkirim', en: 'Submitted' },
  finalized: { id: 'Final', en: 'Final' },
};

export const ratingLabels: Record<Rating, Phrase> = {
  1: { id: 'Sangat kurang', en: 'Poor' },
  2: { id: 'Kurang', en: 'Weak' },
  3: { id: 'Cukup', en: 'Adequate' },
  4: { id: 'Baik', en: 'Good' },
  5: { id: 'Sangat baik', en: 'Excellent' },
};

export const appraisalLabels = {
  raterName: { id: 'Penilai', en: 'Rater' },
  autoScore: { id: 'Skor dari penilai', en: "Rater's score" },
  adjustedScore: { id: 'Skor penyesuaian', en: 'Adjusted score' },
  adjustReason: { id: 'Alasan penyesuaian', en: 'Reason for the adjustment' },
  score: { id: 'Skor akhir', en: 'Final score' },
} satisfies Texts;

const Status = z.enum(appraisalStatuses);

/** All null to the employee concerned until the appraisal is final. */
const scores = {
  autoScore: z.number().nullable(),
  adjustedScore: z.number().nullable(),
  adjustReason: z.string().nullable(),
  adjustedBy: z.string().nullable(),
  /** The adjusted score if there is one, and otherwise the rater's. A self-appraisal never counts. */
  score: z.number().nullable(),
};

/** One person in one cycle. `id` and `status` are those of the manager's appraisal. */
export const AppraisalRow = z.object({
  id: shown.id,
  cycleId: shown.id,
  period: z.string(),
  dueDate: shown.date,
  cycleStatus: z.enum(cycleStatuses),
  employee: Person,
  hasLeft: z.boolean(),
  orgUnitId: shown.id,
  raterId: shown.id.nullable(),
  raterName: z.string().nullable(),
  /** Why an appraisal that is still to be rated may need another rater. */
  raterConcern: z.enum(['missing', 'left', 'notManager']).nullable(),
  status: Status,
  /** Null in a cycle with no self-appraisal. */
  selfStatus: Status.nullable(),
  selfScore: z.number().nullable(),
  ...scores,
});
export type AppraisalRow = z.infer<typeof AppraisalRow>;

/** Ratings and comments by question id. They are empty to a reader who may not see them yet. */
export const Sheet = z.object({
  id: shown.id,
  answers: z.record(z.string(), z.int()),
  comments: z.record(z.string(), z.string()),
});
export type Sheet = z.infer<typeof Sheet>;

export const Appraisal = AppraisalRow.extend({ questions: z.array(Question), self: Sheet.nullable(), manager: Sheet });
export type Appraisal = z.infer<typeof Appraisal>;

/** By question id. What is left out stays as it was last saved, and a null comment is removed. */
const Answers = byId.extend({
  answers: field.record(field.id, z.int().min(1).max(5), 200).default({}),
  comments: field.record(field.id, field.note.nullable(), 200).default({}),
});
export type Answers = z.infer<typeof Answers>;

export const AppraisalTask = z.object({
  kind: z.enum(appraisalKinds),
  period: z.string(),
  dueDate: shown.date,
  count: z.int(),
  /** The first of them, by name. */
  appraisalId: shown.id,
  fullName: z.string(),
});
export type AppraisalTask = z.infer<typeof AppraisalTask>;

export const appraisalOperations = {
  list: operation({
    route: 'GET /appraisals',
    summary: { id: 'Daftar penilaian', en: 'List appraisals with their results' },
    access: 'talent.use',
    input: z.object({
      cycleId: field.id.optional(),
      employeeId: field.id.optional(),
      raterId: field.id.optional(),
      orgUnitId: field.id.optional(),
      status: z.enum([...appraisalStatuses, 'withoutRater']).optional(),
      search: field.search,
      ...sorting(['latest', 'fullName', 'score']),
      ...paging,
    }),
    output: pageOf(AppraisalRow),
  }),
  get: operation({
    route: 'GET /appraisals/{id}',
    summary: { id: 'Rincian penilaian', en: "Read someone's self and manager appraisals, by the id of either" },
    access: 'talent.use',
    input: byId,
    output: Appraisal,
  }),
  listTasks: operation({
    route: 'GET /appraisal-tasks',
    summary: { id: 'Penilaian yang harus saya isi', en: 'Count what the caller has to fill in, by cycle' },
    access: 'talent.use',
    input: noInput,
    output: z.array(AppraisalTask),
  }),
  saveDraft: operation({
    route: 'PATCH /appraisals/{id}/answers',
    summary: { id: 'Simpan draf penilaian', en: "Save a rater's draft" },
    access: 'talent.use',
    audited: false,
    input: Answers,
    output: shown.nothing,
  }),
  submit: operation({
    route: 'POST /appraisals/{id}/submission',
    summary: { id: 'Kirim penilaian', en: 'Submit an appraisal' },
    access: 'talent.use',
    input: Answers,
    output: z.object({ autoScore: z.number() }),
  }),
  sendBack: operation({
    route: 'DELETE /appraisals/{id}/submission',
    summary: { id: 'Kembalikan penilaian', en: 'Send an appraisal back to its rater' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
  adjust: operation({
    route: 'PUT /appraisals/{id}/adjustment',
    summary: { id: 'Sesuaikan skor', en: 'Adjust a score' },
    access: 'talent.manage',
    input: byId.extend({
      adjustedScore: z
        .number()
        .min(1)
        .max(5)
        .refine(...atMostPlaces(SCORE_PLACES)),
      adjustReason: field.note,
    }),
    output: shown.nothing,
  }),
  removeAdjustment: operation({
    route: 'DELETE /appraisals/{id}/adjustment',
    summary: { id: 'Batalkan penyesuaian skor', en: 'Remove an adjustment' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
  finalize: operation({
    route: 'POST /appraisals/{id}/finalization',
    summary: { id: 'Finalkan penilaian', en: 'Finalize an appraisal' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
  changeRater: operation({
    route: 'PUT /appraisals/{id}/rater',
    summary: { id: 'Ganti penilai', en: 'Change the rater, who starts afresh' },
    access: 'talent.manage',
    input: byId.extend({ raterId: field.id }),
    output: shown.nothing,
  }),
  removePerson: operation({
    route: 'DELETE /appraisals/{id}',
    summary: { id: 'Keluarkan peserta dari siklus', en: 'Take someone out of a cycle' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
};

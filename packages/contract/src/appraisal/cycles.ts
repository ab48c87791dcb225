import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, shown } from '../core';
import { Question } from './templates';

export const cycleStatuses = ['open', 'closed'] as const;
export type CycleStatus = (typeof cycleStatuses)[number];

export const cycleStatusLabels: Record<CycleStatus, Phrase> = {
  open: { id: 'Berjalan', en: 'Open' },
  closed: { id: 'Ditutup', en: 'Closed' },
};

export const cycleLabels = {
  period: { id: 'Periode', en: 'Period' },
  templateName: { id: 'Templat', en: 'Template' },
  dueDate: { id: 'Tenggat', en: 'Due date' },
  withSelf: { id: 'Sertakan penilaian diri', en: 'Include a self-appraisal' },
  people: { id: 'Peserta', en: 'People' },
} satisfies Texts;

export const CycleRow = z.object({
  id: shown.id,
  /** Null once the template is deleted. The cycle keeps its own copy of the name and questions. */
  templateId: shown.id.nullable(),
  templateName: z.string(),
  period: z.string(),
  dueDate: shown.date,
  withSelf: z.boolean(),
  status: z.enum(cycleStatuses),
  people: z.int(),
  selfSubmitted: z.int(),
  /** Submitted by the rater, whether or not final. */
  rated: z.int(),
  finalized: z.int(),
  revision: z.int(),
});
export type CycleRow = z.infer<typeof CycleRow>;

const Distribution = z.object({
  /** How many scores round to 1, 2, 3, 4 and 5. */
  bands: z.array(z.int()),
  average: z.number().nullable(),
});

export const AppraisalCycle = CycleRow.extend({
  questions: z.array(Question),
  /** Those still to be rated whose rater is missing or has left. */
  withoutRater: z.int(),
  distribution: Distribution,
  units: z.array(Distribution.extend({ id: shown.id, name: z.string(), people: z.int() })),
});
export type AppraisalCycle = z.infer<typeof AppraisalCycle>;

/** Current employees in any of these. `everyone` and units leave out non-employee workers. */
export const Participants = z.object({
  everyone: z.boolean().default(false),
  /** With the units below them. */
  orgUnitIds: z.array(field.id).max(500).default([]),
  employeeIds: z.array(field.id).max(100).default([]),
});
export type Participants = z.infer<typeof Participants>;

const timing = { period: field.text(60).meta({ examples: ['Semester 2 2026'] }), dueDate: field.date };
const Count = z.object({ count: z.int() });

export const cycleOperations = {
  listCycles: operation({
    route: 'GET /appraisal-cycles',
    summary: { id: 'Daftar siklus penilaian', en: 'List appraisal cycles' },
    access: 'talent.manage',
    input: noInput,
    output: z.array(CycleRow),
  }),
  getCycle: operation({
    route: 'GET /appraisal-cycles/{id}',
    summary: { id: 'Rincian siklus penilaian', en: "Read a cycle's completion and score distribution" },
    access: 'talent.manage',
    input: byId,
    output: AppraisalCycle,
  }),
  openCycle: operation({
    route: 'POST /appraisal-cycles',
    summary: { id: 'Buka siklus penilaian', en: 'Open an appraisal cycle' },
    access: 'talent.manage',
    input: Participants.extend({ templateId: field.id, ...timing, withSelf: z.boolean().default(true) }),
    output: shown.created,
  }),
  updateCycle: operation({
    route: 'PUT /appraisal-cycles/{id}',
    summary: { id: 'Ubah siklus penilaian', en: 'Edit an appraisal cycle' },
    access: 'talent.manage',
    input: byId.extend({ revision: field.revision, ...timing }),
    output: shown.nothing,
  }),
  addPeople: operation({
    route: 'POST /appraisal-cycles/{id}/people',
    summary: { id: 'Tambah peserta penilaian', en: 'Add people to an appraisal cycle' },
    access: 'talent.manage',
    input: Participants.extend({ id: field.id }),
    output: Count,
  }),
  remind: operation({
    route: 'POST /appraisal-cycles/{id}/reminders',
    summary: { id: 'Kirim pengingat penilaian', en: 'Remind those who have an appraisal to fill in' },
    access: 'talent.manage',
    input: byId,
    output: Count,
  }),
  finalizeSubmitted: operation({
    route: 'POST /appraisal-cycles/{id}/finalization',
    summary: { id: 'Finalkan semua penilaian yang terkirim', en: "Finalize a cycle's submitted appraisals" },
    access: 'talent.manage',
    input: byId,
    output: Count,
  }),
  closeCycle: operation({
    route: 'POST /appraisal-cycles/{id}/closing',
    summary: { id: 'Tutup siklus penilaian', en: 'Close a cycle, finalizing what is submitted' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
  reopenCycle: operation({
    route: 'DELETE /appraisal-cycles/{id}/closing',
    summary: { id: 'Buka kembali siklus penilaian', en: 'Reopen an appraisal cycle' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
  deleteCycle: operation({
    route: 'DELETE /appraisal-cycles/{id}',
    summary: { id: 'Hapus siklus penilaian', en: 'Delete a cycle in which nothing is submitted' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
};

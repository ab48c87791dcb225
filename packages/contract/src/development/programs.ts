import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, saying, shown } from '../core';

export const MAX_ACTIVITIES = 50;

export const DevProgram = z.object({
  id: shown.id,
  name: z.string(),
  description: z.string().nullable(),
  activities: z.array(
    z.object({ id: shown.id, title: z.string(), dueDate: shown.date.nullable(), dueAfterDays: z.int().nullable() }),
  ),
  competencyIds: z.array(shown.id),
  competencyNames: z.array(z.string()),
  /** Employees can see it and ask to join. */
  onOffer: z.boolean(),
  archived: z.boolean(),
  revision: z.int(),
});
export type DevProgram = z.infer<typeof DevProgram>;

export const programLabels = {
  name: { id: 'Nama program', en: 'Program name' },
  description: { id: 'Uraian', en: 'Description' },
  activities: { id: 'Kegiatan', en: 'Activities' },
  competencyNames: { id: 'Kompetensi yang dibangun', en: 'Competencies it builds' },
  onOffer: { id: 'Terbuka untuk karyawan', en: 'On offer to employees' },
  archived: { id: 'Diarsipkan', en: 'Archived' },
} satisfies Texts;

const Activity = z
  .object({
    /** Given for one that the program already has, so that progress on it is kept. */
    id: field.id.optional(),
    title: field.text(200),
    dueDate: field.optional(field.date),
    /** Counted from the day that each person starts. */
    dueAfterDays: field.optional(z.int().min(0).max(1000)),
  })
  .refine(
    ({ dueDate, dueAfterDays }) => dueDate === null || dueAfterDays === null,
    saying(
      { id: 'Isi tanggal atau jumlah hari, bukan keduanya.', en: 'Give a date or a number of days, not both.' },
      'dueAfterDays',
    ),
  );

const ProgramDetails = z.object({
  name: field.name,
  description: field.optional(field.note),
  activities: z.array(Activity).min(1).max(MAX_ACTIVITIES),
  competencyIds: z.array(field.id).max(50).default([]),
  onOffer: z.boolean().default(false),
  archived: z.boolean().default(false),
});

export const ProgramReport = z.object({
  program: DevProgram,
  /** Those who have started, whether or not they have finished. */
  participants: z.int(),
  completed: z.int(),
  activities: z.int(),
  activitiesDone: z.int(),
  averageScore: z.number().nullable(),
  levels: z.array(
    z.object({
      name: z.string(),
      people: z.int(),
      improved: z.int(),
      before: z.number().nullable(),
      after: z.number().nullable(),
    }),
  ),
});
export type ProgramReport = z.infer<typeof ProgramReport>;

export const programOperations = {
  listPrograms: operation({
    route: 'GET /development-programs',
    summary: { id: 'Daftar program pengembangan', en: 'List programs; an employee gets those on offer' },
    access: 'talent.use',
    input: noInput,
    output: z.array(DevProgram),
  }),
  createProgram: operation({
    route: 'POST /development-programs',
    summary: { id: 'Tambah program pengembangan', en: 'Add a development program' },
    access: 'talent.manage',
    input: ProgramDetails,
    output: shown.created,
  }),
  updateProgram: operation({
    route: 'PUT /development-programs/{id}',
    summary: { id: 'Ubah program pengembangan', en: 'Edit a development program' },
    access: 'talent.manage',
    input: ProgramDetails.extend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  deleteProgram: operation({
    route: 'DELETE /development-programs/{id}',
    summary: { id: 'Hapus program pengembangan', en: 'Delete a development program' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
  getProgramReport: operation({
    route: 'GET /development-programs/{id}/report',
    summary: { id: 'Hasil program', en: "Read a program's completion, scores and levels before and after" },
    access: 'talent.manage',
    input: byId,
    output: ProgramReport,
  }),
};

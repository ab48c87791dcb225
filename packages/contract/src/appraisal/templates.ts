import { hasAtMostPlaces, TOTAL_WEIGHT, WEIGHT_PLACES } from '@cloud-hr/rules/appraisal';
import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, saying, shown } from '../core';

export const MAX_QUESTIONS = 50;

export const atMostPlaces = (places: number) =>
  [
    (value: number) => hasAtMostPlaces(value, places),
    saying({ id: `Maksimal ${places} angka di belakang koma.`, en: `Use at most ${places} decimal places.` }),
  ] as const;

export const Question = z.object({ id: shown.id, text: z.string(), weight: z.number() });
export type Question = z.infer<typeof Question>;

export const AppraisalTemplate = z.object({
  id: shown.id,
  name: z.string(),
  questions: z.array(Question),
  revision: z.int(),
});
export type AppraisalTemplate = z.infer<typeof AppraisalTemplate>;

export const templateLabels = {
  name: { id: 'Nama templat', en: 'Template name' },
  questions: { id: 'Pertanyaan', en: 'Questions' },
} satisfies Texts;

const Weight = z
  .number()
  .positive()
  .max(TOTAL_WEIGHT)
  .refine(...atMostPlaces(WEIGHT_PLACES));

const TemplateDetails = z.object({
  name: field.name,
  /** In the order that they are asked. The weights must total exactly 100. */
  questions: z
    .array(z.object({ text: field.text(500), weight: Weight }))
    .min(1)
    .max(MAX_QUESTIONS),
});

export const templateOperations = {
  listTemplates: operation({
    route: 'GET /appraisal-templates',
    summary: { id: 'Daftar templat penilaian', en: 'List appraisal templates' },
    access: 'talent.manage',
    input: noInput,
    output: z.array(AppraisalTemplate),
  }),
  createTemplate: operation({
    route: 'POST /appraisal-templates',
    summary: { id: 'Tambah templat penilaian', en: 'Add an appraisal template' },
    access: 'talent.manage',
    input: TemplateDetails,
    output: shown.created,
  }),
  updateTemplate: operation({
    route: 'PUT /appraisal-templates/{id}',
    summary: { id: 'Ubah templat penilaian', en: 'Edit an appraisal template' },
    access: 'talent.manage',
    input: TemplateDetails.extend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  deleteTemplate: operation({
    route: 'DELETE /appraisal-templates/{id}',
    summary: { id: 'Hapus templat penilaian', en: 'Delete an appraisal template' },
    access: 'talent.manage',
    input: byId,
    output: shown.nothing,
  }),
};

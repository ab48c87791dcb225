import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, shown } from '../core';

export const legalTopics = ['tax', 'bpjs', 'overtime', 'wages', 'leaving'] as const;
export type LegalTopic = (typeof legalTopics)[number];

export const legalTopicLabels: Record<LegalTopic, Phrase> = {
  tax: { id: 'PPh 21 dan 26', en: 'PPh 21 and 26' },
  bpjs: { id: 'BPJS', en: 'BPJS' },
  overtime: { id: 'Lembur', en: 'Overtime' },
  wages: { id: 'Upah dan THR', en: 'Wages and THR' },
  leaving: { id: 'Pesangon dan PKWT', en: 'Severance and PKWT' },
};

/** One figure of a table's value. A `percent` and a `multiple` are both in basis points: 15,000 is 150%, or 1.5 times. */
export const Figure = z.object({
  key: z.string(),
  label: shown.phrase,
  unit: z.enum(['rupiah', 'percent', 'multiple', 'count', 'text', 'yesNo', 'choice']),
  options: z.array(z.object({ value: z.string(), label: shown.wording })).optional(),
  /** What null stands for, where it is allowed. */
  blank: shown.phrase.optional(),
  min: z.int().optional(),
  max: z.int().optional(),
});
export type Figure = z.infer<typeof Figure>;

/** A value is one figure, an object of figures, a list of objects, objects under some of `keys`, or a list under each. */
export const Layout = z.object({
  shape: z.enum(['single', 'object', 'list', 'keyed', 'lists']),
  figures: z.array(Figure),
  keys: z.array(z.object({ value: z.string(), label: shown.phrase })).optional(),
});
export type Layout = z.infer<typeof Layout>;

const scalar = z.union([z.number().min(-1e11).max(1e11), field.text(40), z.boolean(), z.null()]);
const key = field.verbatim(40);
const figures = field.record(key, scalar, 100);
const list = z.array(figures).max(100);

/** The server checks it against the table's `Layout`. */
export const LegalValue = z.union([scalar, figures, list, field.record(key, z.union([figures, list]), 100)]);
export type LegalValue = z.infer<typeof LegalValue>;

export const LegalRow = z.object({
  from: shown.date,
  to: shown.date.nullable(),
  value: LegalValue,
  source: z.string(),
  origin: z.enum(['shipped', 'company', 'provisional']),
  /** The company's row as it was entered, before any later row cut it short. */
  own: z.object({ id: shown.id, revision: z.int(), from: shown.date, to: shown.date.nullable() }).nullable(),
});
export type LegalRow = z.infer<typeof LegalRow>;

export const LegalTableSummary = z.object({
  table: z.string(),
  topic: z.enum(legalTopics),
  title: shown.phrase,
  /** Of the row in force today. One that is too long for `figure` may have the `range` of its rates or amounts. */
  current: z
    .object({
      from: shown.date,
      source: z.string(),
      origin: LegalRow.shape.origin,
      figure: shown.wording.nullable(),
      range: shown.wording.nullable(),
    })
    .nullable(),
  confirmedOn: shown.date,
  /** The first day with no figure, if that is past or near. */
  lapsesOn: shown.date.nullable(),
  /** The first day on which a figure is only carried on. */
  provisionalFrom: shown.date.nullable(),
});
export type LegalTableSummary = z.infer<typeof LegalTableSummary>;

import { joinWordings, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { shown } from '../core';

export const rowOutcomes = ['added', 'changed', 'unchanged', 'skipped'] as const;
export type RowOutcome = (typeof rowOutcomes)[number];

export const rowOutcomeLabels: Record<RowOutcome, Phrase> = {
  added: { id: 'Baru', en: 'New' },
  changed: { id: 'Berubah', en: 'Changed' },
  unchanged: { id: 'Tetap', en: 'Unchanged' },
  skipped: { id: 'Dilewati', en: 'Skipped' },
};

export const severities = ['error', 'question', 'warning'] as const;
export type Severity = (typeof severities)[number];

export const severityLabels: Record<Severity, Phrase> = {
  error: { id: 'Harus diperbaiki', en: 'Must be fixed' },
  question: { id: 'Perlu dijawab', en: 'Needs an answer' },
  warning: { id: 'Sebaiknya dicek', en: 'Worth checking' },
};

export const reportLabels = {
  row: { id: 'Baris', en: 'Row' },
  column: { id: 'Kolom', en: 'Column' },
  value: { id: 'Isi sel', en: 'Cell' },
  problem: { id: 'Masalah', en: 'Problem' },
  subject: { id: 'Tentang', en: 'About' },
  outcome: { id: 'Hasil', en: 'Result' },
  changes: { id: 'Rincian', en: 'Details' },
} satisfies Texts;

const count = z.int().min(0).max(10_000_000);

export const RowCounts = z.object({ added: count, changed: count, unchanged: count, skipped: count });
export type RowCounts = z.infer<typeof RowCounts>;

const Choice = z.object({ value: z.string(), label: shown.wording });

export const SheetColumn = z.object({
  letter: z.string(),
  title: z.string(),
  samples: z.array(z.string()),
  /** Null for a column that is not imported. */
  field: z.string().nullable(),
  /** Set until the column is named in `columns`. `field` is then only a suggestion. */
  doubt: shown.phrase.nullable(),
});
export type SheetColumn = z.infer<typeof SheetColumn>;

/** A value that only a person can explain, asked once however many rows hold it. */
export const ValueQuestion = z.object({
  field: z.string(),
  label: shown.wording,
  /** Empty for blank cells, and for a column that is missing. */
  text: z.string(),
  rows: z.int(),
  message: shown.phrase,
  choices: z.array(Choice),
  answer: z.string().nullable(),
});
export type ValueQuestion = z.infer<typeof ValueQuestion>;

/** One message, for all the rows of a column that it applies to. */
export const ImportProblem = z.object({
  severity: z.enum(severities),
  /** Its letter and title. Null for a whole row, or the whole file. */
  column: shown.wording.nullable(),
  message: shown.phrase,
  count: z.int(),
  examples: z.array(z.object({ row: z.int(), value: z.string() })),
});
export type ImportProblem = z.infer<typeof ImportProblem>;

export const PreviewRow = z.object({
  row: z.int(),
  subject: shown.wording,
  outcome: z.enum(rowOutcomes),
  changes: z.array(z.object({ field: shown.wording, from: shown.wording.nullable(), to: shown.wording.nullable() })),
});
export type PreviewRow = z.infer<typeof PreviewRow>;

/** `Gaji pokok: Rp5.000.000 → Rp5.250.000 · Agama: Islam` */
export function describeChanges(changes: PreviewRow['changes']): Phrase {
  return joinWordings(
    changes.map(({ field, from, to }) => joinWordings([field, joinWordings([from, to], ' → ')], ': ')),
  );
}

export const ImportPreview = z.object({
  fileName: z.string(),
  sheets: z.array(z.string()),
  sheet: z.int(),
  headerRow: z.int(),
  dateOrder: z.enum(['dayFirst', 'monthFirst']),
  columns: z.array(SheetColumn),
  /** What a column can be matched to. */
  fields: z.array(Choice),
  questions: z.array(ValueQuestion),
  problems: z.array(ImportProblem),
  notices: z.array(shown.phrase),
  counts: RowCounts,
  /** The first rows of each outcome. The report has them all. */
  rows: z.array(PreviewRow),
  /** No error, doubt or question is left. */
  isReady: z.boolean(),
});
export type ImportPreview = z.infer<typeof ImportPreview>;

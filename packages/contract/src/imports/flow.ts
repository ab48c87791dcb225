import { languages } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, operation, shown } from '../core';
import { importKinds, MAX_IMPORT_MEGABYTES, savedKinds } from './kinds';
import { ImportPreview, RowCounts } from './preview';

const language = z.enum(languages).default('id');

/** What a file does not say about itself. */
export const ImportTerms = z.object({
  /** When changes to jobs and pay take effect, or the day of the leave balances. Today unless stated. */
  date: field.date.optional(),
  /** The month, or the year, of rows that give none. */
  period: field.period.optional(),
  /** The run that manual inputs go into. */
  runId: field.id.optional(),
});
export type ImportTerms = z.infer<typeof ImportTerms>;

/** How to read an upload. Whatever is left out is worked out from the file. */
export const SheetReading = z.object({
  fileId: field.id,
  /** Counted from zero. */
  sheet: z.int().min(0).max(1000).optional(),
  /** As the spreadsheet numbers it. Zero for a file with no header. */
  headerRow: z.int().min(0).max(1000).optional(),
  lastRow: z.int().min(1).max(2_000_000).optional(),
  dateOrder: ImportPreview.shape.dateOrder.optional(),
  /** A null field leaves the column out. */
  columns: z
    .array(z.object({ letter: field.text(3), field: field.text(80).nullable() }))
    .max(500)
    .default([]),
  answers: z
    .array(z.object({ field: field.text(80), text: field.verbatim(200), value: field.verbatim(200) }))
    .max(1000)
    .default([]),
});
export type SheetReading = z.infer<typeof SheetReading>;

export const ImportRequest = SheetReading.extend({ kind: z.enum(importKinds), ...ImportTerms.shape });
export type ImportRequest = z.infer<typeof ImportRequest>;

/** The last stage of a preview is `matching`, and that of a save is `saving`. */
export const importStages = ['reading', 'checking', 'matching', 'saving'] as const;
export type ImportStage = (typeof importStages)[number];

export const flowOperations = {
  downloadTemplate: operation({
    route: 'GET /import-templates/{kind}',
    summary: { id: 'Unduh templat impor', en: 'Download the template for a kind of import' },
    access: 'imports.run',
    input: ImportTerms.extend({ kind: z.enum(importKinds), language }),
    output: shown.download,
  }),
  /** Only its uploader can use the file, and it is erased within two days. */
  upload: operation({
    route: 'POST /import-files',
    summary: { id: 'Unggah berkas untuk diimpor', en: 'Upload an XLSX, CSV or machine log to import' },
    access: 'imports.run',
    audited: false,
    input: z.object({ file: field.file(MAX_IMPORT_MEGABYTES) }),
    output: z.object({ fileId: shown.id }),
  }),
  preview: operation({
    route: 'POST /import-previews',
    summary: { id: 'Pratinjau impor', en: 'See what an import would add, change and leave' },
    access: 'imports.run',
    audited: false,
    input: ImportRequest,
    output: ImportPreview,
  }),
  downloadReport: operation({
    route: 'POST /import-reports',
    summary: { id: 'Unduh laporan impor', en: "Download all of a preview's problems, or all of its changes" },
    access: 'imports.run',
    audited: false,
    input: ImportRequest.extend({ report: z.enum(['problems', 'changes']), language }),
    output: shown.download,
  }),
  /** Saves all of the file or none of it. Saving the same file again changes nothing. */
  save: operation({
    route: 'POST /imports',
    summary: { id: 'Impor data', en: 'Import a file' },
    access: 'imports.run',
    input: ImportRequest.extend({
      kind: z.enum(savedKinds),
      /** The counts that the preview gave. The import is refused if they no longer hold. */
      expected: RowCounts.optional(),
    }),
    output: RowCounts,
  }),
  getProgress: operation({
    route: 'GET /import-files/{fileId}/progress',
    summary: { id: 'Kemajuan impor', en: 'See how far a preview or an import has come' },
    access: 'imports.run',
    input: z.object({ fileId: field.id }),
    output: z.object({ stage: z.enum(importStages), percent: z.int() }),
  }),
  exportEmployees: operation({
    route: 'POST /employee-exports',
    summary: { id: 'Ekspor data karyawan', en: 'Export every employee, in a sheet that imports again' },
    access: 'pay.read',
    input: z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx'), language }),
    output: shown.download,
  }),
};

import { z } from 'zod';
import { field, MAX_EXPORT_ROWS, operation, shown } from '../core';

const sheetFormats = ['xlsx', 'csv'] as const;

const MAX_COLUMNS = 200;

/** A spreadsheet keeps fifteen digits of a number. One bad cell ends the check, as there can be millions. */
const Cell = z.union([
  field.verbatim(10_000),
  z.number().min(-1e15, { abort: true }).max(1e15, { abort: true }),
  z.null(),
]);

export const tableExportOperations = {
  /** The rows come from the caller's own list calls, so an export never holds more than its reader may see. */
  exportTable: operation({
    route: 'POST /table-exports',
    summary: { id: 'Ekspor tabel', en: 'Export a table' },
    access: 'company.read',
    input: z.object({
      title: field.name,
      format: z.enum(sheetFormats),
      columns: z
        .array(z.object({ title: field.name, kind: z.enum(['text', 'number', 'money', 'date']) }))
        .min(1)
        .max(MAX_COLUMNS),
      rows: z.array(z.array(Cell).max(MAX_COLUMNS)).max(MAX_EXPORT_ROWS),
    }),
    output: shown.download,
  }),
};

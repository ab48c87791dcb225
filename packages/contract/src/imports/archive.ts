import { z } from 'zod';
import { field, noInput, operation, shown } from '../core';

/** The files stored from `from` until just before `to`. The part with no `from` also holds every record. */
export const ArchivePart = z.object({
  from: shown.instant.nullable(),
  to: shown.instant.nullable(),
  files: z.int(),
  bytes: z.int(),
});
export type ArchivePart = z.infer<typeof ArchivePart>;

// Both need `payroll.read` as well, so only a person with both admin roles can call them.
export const archiveOperations = {
  listArchiveParts: operation({
    route: 'GET /data-export-parts',
    summary: { id: 'Daftar bagian unduhan data', en: "List the parts that the company's data is downloaded in" },
    access: 'users.manage',
    input: noInput,
    output: z.array(ArchivePart),
  }),
  downloadArchive: operation({
    route: 'POST /data-exports',
    summary: { id: 'Unduh semua data', en: "Download all of the company's records and files" },
    access: 'users.manage',
    input: z.object({ from: field.optional(field.instant), to: field.optional(field.instant) }),
    output: shown.download,
  }),
};

import { holidayKinds } from '@cloud-hr/rules/calendar';
import type { Texts } from '@cloud-hr/rules/text';
import { religions } from '@cloud-hr/rules/worker';
import { z } from 'zod';
import { field, operation, refusal, shown } from '../core';

export const Holiday = z.object({
  /** Its date and kind: `2027-08-17-national`. */
  id: z.string(),
  date: shown.date,
  kind: z.enum(holidayKinds),
  name: shown.phrase,
  thrFor: z.array(z.enum(religions)).readonly(),
  /** Empty for every location. */
  locationIds: z.array(shown.id),
  source: z.string().nullable(),
  origin: z.enum(['shipped', 'edited', 'removed', 'own']),
  /** False for a cuti bersama on which the company stays open. */
  observed: z.boolean(),
  revision: z.int(),
});
export type Holiday = z.infer<typeof Holiday>;

export const holidayLabels = {
  name: { id: 'Nama hari libur', en: 'Holiday name' },
  date: { id: 'Tanggal', en: 'Date' },
  kind: { id: 'Jenis', en: 'Kind' },
  thrFor: { id: 'Hari raya THR bagi', en: 'THR holiday for' },
  locations: { id: 'Hanya di lokasi', en: 'Only at' },
  observed: { id: 'Perusahaan libur saat cuti bersama', en: 'The company closes on collective leave days' },
} satisfies Texts;

const ByHolidayId = z.object({
  id: z
    .string()
    .max(30)
    .regex(new RegExp(`^.{10}-(${holidayKinds.join('|')})$`))
    .refine((id) => field.date.safeParse(id.slice(0, 10)).success),
});

const HolidayDetails = z.object({
  date: field.date,
  kind: z.enum(holidayKinds),
  name: field.name,
  thrFor: z.array(z.enum(religions)).max(religions.length).default([]),
  locationIds: z.array(field.id).max(500).default([]),
});

export const holidayRefusals = {
  dateTaken: refusal(
    'calendar.dateTaken',
    { id: 'Tanggal ini sudah punya hari libur sejenis.', en: 'This date already has a holiday of that kind.' },
    { status: 409, field: 'date' },
  ),
};

export const holidayOperations = {
  listHolidays: operation({
    route: 'GET /holidays',
    summary: { id: 'Daftar hari libur', en: "List a year's holidays" },
    access: 'company.read',
    input: z.object({ year: field.year }),
    output: z.object({ observesCutiBersama: z.boolean(), holidays: z.array(Holiday) }),
  }),
  createHoliday: operation({
    route: 'POST /holidays',
    summary: { id: 'Tambah hari libur', en: 'Add a holiday' },
    access: 'calendar.manage',
    input: HolidayDetails,
    output: z.object({ id: z.string() }),
  }),
  updateHoliday: operation({
    route: 'PUT /holidays/{id}',
    summary: { id: 'Ubah hari libur', en: 'Edit or move a holiday' },
    access: 'calendar.manage',
    input: HolidayDetails.extend({ ...ByHolidayId.shape, revision: field.revision }),
    output: shown.nothing,
  }),
  deleteHoliday: operation({
    route: 'DELETE /holidays/{id}',
    summary: { id: 'Hapus hari libur', en: 'Remove a holiday' },
    access: 'calendar.manage',
    input: ByHolidayId,
    output: shown.nothing,
  }),
  restoreHoliday: operation({
    route: 'POST /holidays/{id}/restore',
    summary: { id: 'Pulihkan hari libur sesuai SKB', en: 'Restore a holiday as it was decreed' },
    access: 'calendar.manage',
    input: ByHolidayId,
    output: shown.nothing,
  }),
  /** Holds for later years too, until one of them has its own choice. */
  chooseCutiBersama: operation({
    route: 'PUT /cuti-bersama',
    summary: { id: 'Atur cuti bersama', en: 'Choose whether to close on cuti bersama' },
    access: 'calendar.manage',
    input: z.object({ year: field.year, observed: z.boolean() }),
    output: shown.nothing,
  }),
};

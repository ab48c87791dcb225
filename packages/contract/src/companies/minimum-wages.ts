import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, noInput, operation, refusal, shown } from '../core';

const MinimumWage = z.object({
  from: shown.date,
  to: shown.date.nullable(),
  amount: shown.rupiah,
  origin: z.enum(['shipped', 'company', 'provisional']),
  /** Where a shipped figure comes from. */
  source: z.string().nullable(),
  /** The source, for readers of either language. */
  sourceName: shown.wording.nullable(),
});
export type MinimumWage = z.infer<typeof MinimumWage>;

export const wageOriginLabels: Record<MinimumWage['origin'], Phrase> = {
  shipped: { id: 'Bawaan', en: 'Built in' },
  company: { id: 'Diisi perusahaan', en: 'Entered by you' },
  provisional: { id: 'Sementara', en: 'Provisional' },
};

export const LocationWages = z.object({
  locationId: shown.id,
  locationName: z.string(),
  regionName: z.string(),
  /** Newest first. */
  wages: z.array(MinimumWage),
  /** Today, or next 1 January once it is near, if no figure is known for that day. */
  missingOn: shown.date.nullable(),
  revision: z.int(),
});
export type LocationWages = z.infer<typeof LocationWages>;

export const wageRefusals = {
  nothingToCarry: refusal('companies.nothingToCarry', {
    id: 'Belum ada upah minimum sebelumnya untuk lokasi ini. Isi angkanya.',
    en: 'This location has no earlier minimum wage. Enter the figure.',
  }),
};

const WageStart = z.object({ locationId: field.id, from: field.date });

export const minimumWageOperations = {
  listMinimumWages: operation({
    route: 'GET /minimum-wages',
    summary: { id: 'Daftar upah minimum', en: "List each location's minimum wages" },
    access: 'pay.read',
    input: noInput,
    output: z.array(LocationWages),
  }),
  /** It holds until the end of that year, or until a later figure starts. */
  setMinimumWage: operation({
    route: 'PUT /work-locations/{locationId}/minimum-wages/{from}',
    summary: { id: 'Isi upah minimum', en: 'Set a minimum wage from a date' },
    access: 'pay.manage',
    input: WageStart.extend({ amount: field.rupiah.min(1), revision: field.revision.optional() }),
    output: shown.nothing,
  }),
  /** Fills the year of `from`, and gives way to the real figure once that is entered or shipped. */
  carryMinimumWage: operation({
    route: 'POST /work-locations/{locationId}/minimum-wages/{from}/carry',
    summary: { id: 'Pakai upah minimum terakhir untuk sementara', en: 'Carry the last minimum wage on as provisional' },
    access: 'pay.manage',
    input: WageStart,
    output: shown.nothing,
  }),
  deleteMinimumWage: operation({
    route: 'DELETE /work-locations/{locationId}/minimum-wages/{from}',
    summary: { id: 'Hapus upah minimum', en: 'Delete a minimum wage that was entered' },
    access: 'pay.manage',
    input: WageStart,
    output: shown.nothing,
  }),
};

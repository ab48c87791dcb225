import { riskClasses } from '@cloud-hr/rules/worker';
import { z } from 'zod';
import { field, noInput, operation, refusal, shown } from '../core';

export const Region = z.object({
  code: z.string(),
  name: z.string(),
  provinceName: z.string(),
  timeZone: field.timeZone,
  /** Today's figure, where one is known. */
  minimumWage: shown.rupiah.nullable(),
});
export type Region = z.infer<typeof Region>;

export const companyRefusals = {
  unknownRegion: refusal(
    'companies.unknownRegion',
    { id: 'Pilih wilayah dari daftar.', en: 'Choose a region from the list.' },
    { field: 'regionCode' },
  ),
};

export const companyOperations = {
  listRegions: operation({
    route: 'GET /regions',
    summary: { id: 'Daftar wilayah', en: 'List provinces, regencies and cities with their minimum wage' },
    access: 'account',
    input: noInput,
    output: z.array(Region),
  }),
  create: operation({
    route: 'POST /companies',
    summary: { id: 'Buat perusahaan', en: 'Create a company' },
    access: 'account',
    input: z.object({
      name: field.name,
      npwp: field.optional(field.npwp),
      regionCode: field.text(10),
      minimumWage: field.rupiah.min(1),
      riskClass: z.enum(riskClasses),
      /** Puts the new company in one group with this one, of which the caller must be an HR Admin. */
      sisterCompanyId: field.optional(field.id),
    }),
    output: shown.created,
  }),
};

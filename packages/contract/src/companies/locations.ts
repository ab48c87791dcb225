import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, refusal, shown } from '../core';
import { Nitku } from './profile';

export const WorkLocation = z.object({
  id: shown.id,
  name: z.string(),
  isHeadOffice: z.boolean(),
  regionCode: z.string(),
  regionName: z.string(),
  timeZone: field.timeZone,
  nitku: z.string().nullable(),
  revision: z.int(),
});
export type WorkLocation = z.infer<typeof WorkLocation>;

export const locationLabels = {
  name: { id: 'Nama lokasi', en: 'Location name' },
  regionName: { id: 'Wilayah', en: 'Region' },
  timeZone: { id: 'Zona waktu', en: 'Time zone' },
  nitku: { id: 'NITKU', en: 'NITKU' },
} satisfies Texts;

const LocationDetails = z.object({
  name: field.name,
  regionCode: field.text(10),
  timeZone: field.timeZone,
  nitku: field.optional(Nitku),
});

export const locationRefusals = {
  locationNameTaken: refusal(
    'companies.locationNameTaken',
    { id: 'Sudah ada lokasi dengan nama itu.', en: 'There is already a location with that name.' },
    { status: 409, field: 'name' },
  ),
  headOfficeStays: refusal(
    'companies.headOfficeStays',
    { id: 'Kantor pusat tidak dapat dihapus.', en: 'The head office cannot be deleted.' },
    { status: 409 },
  ),
};

export const locationOperations = {
  listLocations: operation({
    route: 'GET /work-locations',
    summary: { id: 'Daftar lokasi kerja', en: 'List work locations' },
    access: 'company.read',
    input: noInput,
    output: z.array(WorkLocation),
  }),
  createLocation: operation({
    route: 'POST /work-locations',
    summary: { id: 'Tambah lokasi kerja', en: 'Add a work location' },
    access: 'company.manage',
    /** `minimumWage` is this year's. Without it the region's shipped figure applies, if there is one. */
    input: LocationDetails.extend({ minimumWage: field.optional(field.rupiah.min(1)) }),
    output: shown.created,
  }),
  updateLocation: operation({
    route: 'PUT /work-locations/{id}',
    summary: { id: 'Ubah lokasi kerja', en: 'Edit a work location' },
    access: 'company.manage',
    input: LocationDetails.extend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  deleteLocation: operation({
    route: 'DELETE /work-locations/{id}',
    summary: { id: 'Hapus lokasi kerja', en: 'Delete a work location' },
    access: 'company.manage',
    input: byId,
    output: shown.nothing,
  }),
};

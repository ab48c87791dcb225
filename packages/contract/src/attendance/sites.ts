import { siteRadiusM, type GeoPoint } from '@cloud-hr/rules/attendance';
import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, refusal, saying, shown } from '../core';

const [MAX_LAT, MAX_LNG] = [90, 180];

export const coordinates = { lat: z.number().min(-MAX_LAT).max(MAX_LAT), lng: z.number().min(-MAX_LNG).max(MAX_LNG) };

export const isOnEarth = (lat: unknown, lng: unknown): boolean =>
  typeof lat === 'number' && typeof lng === 'number' && Math.abs(lat) <= MAX_LAT && Math.abs(lng) <= MAX_LNG;

/** A device with no fix reports 0, 0, which is in the Atlantic. */
export const isRealPlace = [
  ({ lat, lng }: GeoPoint) => lat !== 0 || lng !== 0,
  saying({ id: 'Koordinat 0, 0 bukan posisi yang nyata.', en: 'The coordinates 0, 0 are not a real position.' }, 'lat'),
] as const;

export const Point = z.object({ lat: z.number(), lng: z.number() });
export const Fence = Point.extend({ radiusM: z.int() });

export const Site = Fence.extend({ id: shown.id, name: z.string(), revision: z.int() });
export type Site = z.infer<typeof Site>;

export const siteLabels = {
  name: { id: 'Nama titik', en: 'Site name' },
  lat: { id: 'Lintang', en: 'Latitude' },
  lng: { id: 'Bujur', en: 'Longitude' },
  radiusM: { id: 'Radius (m)', en: 'Radius (m)' },
} satisfies Texts;

const siteDetails = {
  name: field.name,
  ...coordinates,
  radiusM: z.int().min(siteRadiusM.least).max(siteRadiusM.most).default(siteRadiusM.usual),
};

export const siteRefusals = {
  nameTaken: refusal(
    'attendance.siteNameTaken',
    { id: 'Sudah ada titik absen dengan nama itu.', en: 'There is already a site with that name.' },
    { status: 409, field: 'name' },
  ),
};

export const siteOperations = {
  listSites: operation({
    route: 'GET /sites',
    summary: { id: 'Daftar titik absen', en: 'List attendance sites' },
    access: 'attendance.read',
    input: noInput,
    output: z.array(Site),
  }),
  createSite: operation({
    route: 'POST /sites',
    summary: { id: 'Tambah titik absen', en: 'Add an attendance site' },
    access: 'attendance.manage',
    input: z.object(siteDetails).refine(...isRealPlace),
    output: shown.created,
  }),
  updateSite: operation({
    route: 'PUT /sites/{id}',
    summary: { id: 'Ubah titik absen', en: 'Edit an attendance site' },
    access: 'attendance.manage',
    input: z.object({ ...siteDetails, id: field.id, revision: field.revision }).refine(...isRealPlace),
    output: shown.nothing,
  }),
  deleteSite: operation({
    route: 'DELETE /sites/{id}',
    summary: { id: 'Hapus titik absen', en: 'Delete an attendance site' },
    access: 'attendance.manage',
    input: byId,
    output: shown.nothing,
  }),
};

import { unique } from '@cloud-hr/rules/lists';
import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, keyScopes, noInput, operation, refusal, saying, shown, type KeyScope } from '../core';

export const scopeLabels: Record<KeyScope, Phrase> = {
  'company.read': { id: 'Baca perusahaan dan organisasi', en: 'Read the company and organization' },
  'company.manage': { id: 'Ubah pengaturan perusahaan', en: 'Change company settings' },
  'organization.manage': { id: 'Ubah unit dan jabatan', en: 'Change units and positions' },
  'audit.read': { id: 'Baca log audit', en: 'Read the audit log' },
  'reports.read': { id: 'Baca laporan', en: 'Read reports' },
  'imports.run': { id: 'Impor data', en: 'Import data' },
  'employees.read': { id: 'Baca karyawan', en: 'Read employees' },
  'employees.manage': { id: 'Tambah dan ubah karyawan', en: 'Add and change employees' },
  'pay.read': { id: 'Baca gaji dan data pribadi', en: 'Read salaries and personal data' },
  'pay.manage': { id: 'Ubah gaji dan rekening', en: 'Change salaries and bank accounts' },
  'attendance.read': { id: 'Baca kehadiran', en: 'Read attendance' },
  'attendance.review': { id: 'Tinjau kehadiran', en: 'Review attendance' },
  'attendance.manage': { id: 'Kirim absen mesin dan atur kehadiran', en: 'Send machine clocks and set up attendance' },
  'calendar.manage': { id: 'Ubah jadwal dan hari libur', en: 'Change schedules and holidays' },
  'requests.read': { id: 'Baca pengajuan dan saldo cuti', en: 'Read requests and leave balances' },
  'requests.manage': { id: 'Kelola pengajuan dan cuti', en: 'Manage requests and leave' },
  'payroll.read': { id: 'Baca penggajian, slip, dan pinjaman', en: 'Read payroll, slips and loans' },
  'payroll.manage': { id: 'Siapkan dan hitung penggajian', en: 'Prepare and calculate payroll' },
  'payroll.lock': { id: 'Kunci penggajian', en: 'Lock payroll' },
  'talent.use': { id: 'Baca pengembangan dan penilaian', en: 'Read development and appraisals' },
  'talent.manage': { id: 'Kelola pengembangan dan penilaian', en: 'Manage development and appraisals' },
};

const keyStatuses = ['active', 'suspended', 'expired', 'revoked'] as const;
export type KeyStatus = (typeof keyStatuses)[number];

export const keyStatusLabels: Record<KeyStatus, Phrase> = {
  active: { id: 'Aktif', en: 'Active' },
  suspended: { id: 'Ditangguhkan', en: 'Suspended' },
  expired: { id: 'Kedaluwarsa', en: 'Expired' },
  revoked: { id: 'Dicabut', en: 'Revoked' },
};

export const keyLabels = {
  label: { id: 'Nama kunci', en: 'Label' },
  scopes: { id: 'Cakupan', en: 'Scopes' },
  expiresOn: { id: 'Berlaku sampai', en: 'Valid until' },
} satisfies Texts;

const Scopes = z.array(z.enum(keyScopes));

export const ApiKey = z.object({
  id: shown.id,
  label: z.string(),
  lastFour: z.string(),
  scopes: Scopes,
  /** Those of its scopes that do not work, because its creator no longer has the role for them. */
  lapsedScopes: Scopes,
  status: z.enum(keyStatuses),
  creatorName: z.string().nullable(),
  createdAt: shown.instant,
  expiresOn: shown.date.nullable(),
  lastUsedAt: shown.instant.nullable(),
});
export type ApiKey = z.infer<typeof ApiKey>;

/** One or more of the options, each once. */
export const someOf = <const Options extends readonly string[]>(options: Options) =>
  z
    .array(z.enum(options))
    .max(options.length)
    .overwrite(unique)
    .refine((chosen) => chosen.length > 0, saying({ id: 'Pilih minimal satu.', en: 'Choose at least one.' }));

export const keyRefusals = {
  scopeNotHeld: refusal(
    'integrations.scopeNotHeld',
    ({ scopes }: { scopes: KeyScope[] }) => ({
      id: `Peran Anda sendiri tidak mencakup ${scopes.join(', ')}.`,
      en: `Your own roles do not include ${scopes.join(', ')}.`,
    }),
    { status: 403, field: 'scopes' },
  ),
  expiryPassed: refusal(
    'integrations.expiryPassed',
    { id: 'Tanggal ini sudah lewat.', en: 'This date has passed.' },
    { field: 'expiresOn' },
  ),
};

export const keyOperations = {
  listKeys: operation({
    route: 'GET /api-keys',
    summary: { id: 'Daftar kunci API', en: 'List API keys' },
    access: 'integrations.manage',
    input: noInput,
    output: z.array(ApiKey),
  }),
  createKey: operation({
    route: 'POST /api-keys',
    summary: { id: 'Buat kunci API', en: 'Create an API key' },
    access: 'integrations.manage',
    input: z.object({ label: field.name, scopes: someOf(keyScopes), expiresOn: field.optional(field.date) }),
    output: shown.created.extend({ key: z.string().describe('Shown only this once.') }),
  }),
  renameKey: operation({
    route: 'PATCH /api-keys/{id}',
    summary: { id: 'Ganti nama kunci API', en: 'Rename an API key' },
    access: 'integrations.manage',
    input: byId.extend({ label: field.name }),
    output: shown.nothing,
  }),
  revokeKey: operation({
    route: 'POST /api-keys/{id}/revoke',
    summary: { id: 'Cabut kunci API', en: 'Revoke an API key' },
    access: 'integrations.manage',
    input: byId,
    output: shown.nothing,
  }),
};

import type { Texts } from '@cloud-hr/rules/text';
import { riskClasses } from '@cloud-hr/rules/worker';
import { z } from 'zod';
import { field, noInput, operation, refusal, shown } from '../core';

export const Nitku = field.digits(22, 22, { id: 'NITKU harus 22 digit.', en: 'A NITKU has 22 digits.' });

export const CompanyProfile = z.object({
  name: z.string(),
  address: z.string().nullable(),
  npwp: z.string().nullable(),
  /** The head office's. */
  nitku: z.string().nullable(),
  bpjsNumbers: z.object({ kesehatan: z.string().nullable(), ketenagakerjaan: z.string().nullable() }),
  riskClass: z.enum(riskClasses),
  signerName: z.string().nullable(),
  signerNpwp: z.string().nullable(),
  hasLogo: z.boolean(),
  /** Null until the company starts attendance. */
  attendanceFrom: shown.date.nullable(),
  showsSetup: z.boolean(),
  revision: z.int(),
});
export type CompanyProfile = z.infer<typeof CompanyProfile>;

export const companyLabels = {
  name: { id: 'Nama perusahaan', en: 'Company name' },
  address: { id: 'Alamat', en: 'Address' },
  npwp: { id: 'NPWP', en: 'NPWP' },
  nitku: { id: 'NITKU kantor pusat', en: 'NITKU of the head office' },
  kesehatan: { id: 'Kode badan usaha BPJS Kesehatan', en: 'BPJS Kesehatan employer code' },
  ketenagakerjaan: { id: 'NPP BPJS Ketenagakerjaan', en: 'BPJS Ketenagakerjaan NPP' },
  riskClass: { id: 'Tingkat risiko JKK', en: 'JKK risk class' },
  signerName: { id: 'Nama penanda tangan', en: "Signer's name" },
  signerNpwp: { id: 'NPWP atau NIK penanda tangan', en: "Signer's NPWP or NIK" },
} satisfies Texts;

export const profileRefusals = {
  unreadableLogo: refusal(
    'companies.unreadableLogo',
    {
      id: 'Gambar ini rusak atau terlalu besar. Simpan ulang sebagai PNG atau JPEG yang lebih kecil.',
      en: 'This picture is damaged or too large. Save it again as a smaller PNG or JPEG.',
    },
    { field: 'fileId' },
  ),
  foreignNitku: refusal(
    'companies.foreignNitku',
    ({ npwp }: { npwp: string }) => ({
      id: `NITKU diawali 16 digit NPWP perusahaan: ${npwp}.`,
      en: `A NITKU starts with the company's 16-digit NPWP: ${npwp}.`,
    }),
    { field: 'nitku' },
  ),
};

export const profileOperations = {
  get: operation({
    route: 'GET /company',
    summary: { id: 'Lihat profil perusahaan', en: "Read the company's profile" },
    access: 'company.manage',
    input: noInput,
    output: CompanyProfile,
  }),
  update: operation({
    route: 'PUT /company',
    summary: { id: 'Ubah profil perusahaan', en: "Edit the company's profile" },
    access: 'company.manage',
    input: z.object({
      revision: field.revision,
      name: field.name,
      address: field.optional(field.text(300)),
      npwp: field.optional(field.npwp),
      nitku: field.optional(Nitku),
      bpjsNumbers: z
        .object({ kesehatan: field.optional(field.text(20)), ketenagakerjaan: field.optional(field.text(20)) })
        .prefault({}),
      riskClass: z.enum(riskClasses),
      signerName: field.optional(field.name),
      signerNpwp: field.optional(field.npwp),
    }),
    output: shown.nothing,
  }),
  getLogo: operation({
    route: 'GET /company/logo',
    summary: { id: 'Unduh logo', en: 'Download the logo' },
    access: 'company.read',
    input: noInput,
    output: shown.download,
  }),
  setLogo: operation({
    route: 'PUT /company/logo',
    summary: { id: 'Ganti logo', en: 'Set the logo' },
    access: 'company.manage',
    input: z.object({ fileId: field.id }),
    output: shown.nothing,
  }),
  removeLogo: operation({
    route: 'DELETE /company/logo',
    summary: { id: 'Hapus logo', en: 'Remove the logo' },
    access: 'company.manage',
    input: noInput,
    output: shown.nothing,
  }),
  showSetup: operation({
    route: 'PUT /company/setup',
    summary: { id: 'Tampilkan atau sembunyikan panduan awal', en: 'Show or hide the set-up checklist' },
    access: 'company.manage',
    audited: false,
    input: z.object({ showsSetup: z.boolean() }),
    output: shown.nothing,
  }),
};

import { plural, type Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, operation, refusal, shown } from '../core';

export const coretaxForms = ['BPMP', 'BPA1', 'BP21', 'BP26'] as const;
export type CoretaxForm = (typeof coretaxForms)[number];

export const coretaxFormLabels: Record<CoretaxForm, Phrase> = {
  BPMP: { id: 'Pegawai tetap, bulanan', en: 'Permanent employees, monthly' },
  BPA1: { id: 'Masa pajak terakhir', en: 'Last tax period' },
  BP21: { id: 'Penerima lain dan pesangon', en: 'Other recipients and severance' },
  BP26: { id: 'Wajib pajak luar negeri', en: 'Non-residents' },
};

/** One person's part in a difference between two totals. */
export const NamedDifference = z.object({
  employeeId: shown.id,
  name: z.string(),
  reason: shown.phrase,
  amount: shown.rupiah,
});
export type NamedDifference = z.infer<typeof NamedDifference>;

export const CoretaxCheck = z.object({
  /** On the month's locked payslips, `dtp` included. */
  withheld: shown.rupiah,
  dtp: shown.rupiah,
  hasNpwp: z.boolean(),
  /** `tax` is what Coretax should work out from the file. People with missing data are not in it. */
  files: z.array(z.object({ form: z.enum(coretaxForms), people: z.int(), incomplete: z.int(), tax: shown.rupiah })),
  differences: z.array(NamedDifference.extend({ fixAt: z.string() })),
});
export type CoretaxCheck = z.infer<typeof CoretaxCheck>;

export const coretaxRefusals = {
  noNpwp: refusal('tax.noNpwp', {
    id: 'Isi NPWP di profil perusahaan sebelum membuat berkas Coretax.',
    en: 'Enter the NPWP in the company profile before making a Coretax file.',
  }),
  missingData: refusal('tax.missingData', ({ count, names }: { count: number; names: string[] }) => {
    const listed = `${names.join('; ')}${count > names.length ? '; …' : '.'}`;
    return {
      id: `Data ${count} orang belum lengkap: ${listed}`,
      en: `Data is missing for ${plural(count, 'person', 'people')}: ${listed}`,
    };
  }),
  nothingToReport: refusal('tax.nothingToReport', {
    id: 'Tidak ada yang dilaporkan dengan formulir ini pada masa tersebut.',
    en: 'There is nothing to report on this form for that month.',
  }),
};

export const coretaxOperations = {
  checkCoretax: operation({
    route: 'GET /tax-periods/{period}/coretax',
    summary: { id: 'Periksa data Coretax', en: "Check a month's Coretax files against its payslips" },
    access: 'payroll.read',
    storesWork: true,
    input: z.object({ period: field.period }),
    output: CoretaxCheck,
  }),
  downloadCoretax: operation({
    route: 'GET /tax-periods/{period}/coretax/{form}',
    summary: { id: 'Unduh XML Coretax', en: 'Download a Coretax import file' },
    access: 'payroll.read',
    input: z.object({
      period: field.period,
      form: z.enum(coretaxForms),
      leaveOutIncomplete: z.boolean().default(false),
    }),
    output: shown.download,
  }),
};

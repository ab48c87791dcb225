import { formatPeriod, type Period } from '@cloud-hr/rules/time';
import { bpjsProgrammes } from '@cloud-hr/rules/worker';
import { z } from 'zod';
import { field, operation, pageOf, paging, refusal, shown } from '../core';
import { Person } from '../employees';
import { NamedDifference } from '../tax';
import { byPeriod } from './payments';

export const bpjsAgencies = ['kesehatan', 'ketenagakerjaan'] as const;
export type BpjsAgency = (typeof bpjsAgencies)[number];

export const bpjsAgencyNames: Record<BpjsAgency, string> = {
  kesehatan: 'BPJS Kesehatan',
  ketenagakerjaan: 'BPJS Ketenagakerjaan',
};

const Shares = z.object({ employer: shown.rupiah, employee: shown.rupiah });
const ByProgramme = z.record(z.enum(bpjsProgrammes), Shares);
export type ByProgramme = z.infer<typeof ByProgramme>;

export const Contribution = z.object({ employee: Person, wage: shown.rupiah, programmes: ByProgramme });
export type Contribution = z.infer<typeof Contribution>;

export const MAX_SUSPECTS = 100;

export const AgencyMonth = z.object({
  agency: z.enum(bpjsAgencies),
  programmes: z.array(Shares.extend({ programme: z.enum(bpjsProgrammes) })),
  total: shown.rupiah,
  bill: shown.rupiah.nullable(),
  /** While the bill differs: the people whom it most likely has otherwise, largest amount first, up to 100. */
  suspects: z.array(NamedDifference),
  suspectCount: z.int(),
  /** The suspects' amounts are the difference exactly, each alone or all together. */
  explained: z.boolean(),
  joiners: z.array(z.string()),
  leavers: z.array(z.string()),
});
export type AgencyMonth = z.infer<typeof AgencyMonth>;

export const SippCheck = z.object({
  filled: z.int(),
  /** Their rows are left as they were. */
  onlyInSipp: z.array(z.string()),
  onlyInPayroll: z.array(z.string()),
  changed: z.array(z.object({ name: z.string(), from: shown.rupiah, to: shown.rupiah })),
});
export type SippCheck = z.infer<typeof SippCheck>;

export const sippRefusals = {
  notTemplate: refusal(
    'closing.notSippTemplate',
    {
      id: 'Ini bukan templat upah SIPP. Unduh template_upah (.xlsx) dari SIPP Online, lalu pilih berkas itu tanpa mengubahnya.',
      en: "This is not SIPP's wage template. Download template_upah (.xlsx) from SIPP Online and choose it unchanged.",
    },
    { field: 'file' },
  ),
  otherMonth: refusal('closing.sippOtherMonth', ({ period }: { period: Period }) => ({
    id: `Templat ini untuk ${formatPeriod(period).id}. Pilih bulan itu, atau unduh templat bulan ini dari SIPP.`,
    en: `This template is for ${formatPeriod(period).en}. Go to that month, or download this month's from SIPP.`,
  })),
};

const SippTemplate = byPeriod.extend({ file: field.file(5) });

export const bpjsOperations = {
  getBpjs: operation({
    route: 'GET /months/{period}/bpjs',
    summary: { id: 'Cocokkan iuran dengan tagihan BPJS', en: "Compare a month's contributions with the BPJS bills" },
    access: 'payroll.read',
    input: byPeriod,
    output: z.array(AgencyMonth),
  }),
  setBpjsBill: operation({
    route: 'PUT /months/{period}/bpjs-bills/{agency}',
    summary: { id: 'Catat tagihan BPJS', en: 'Enter or clear a BPJS bill' },
    access: 'payroll.manage',
    input: byPeriod.extend({ agency: z.enum(bpjsAgencies), amount: field.optional(field.rupiah) }),
    output: shown.nothing,
  }),
  listContributions: operation({
    route: 'GET /months/{period}/bpjs-contributions',
    summary: { id: 'Iuran BPJS per orang', en: 'List BPJS contributions by person and programme' },
    access: 'payroll.read',
    input: byPeriod.extend({ search: field.search, ...paging }),
    output: pageOf(Contribution).extend({ totals: ByProgramme }),
  }),
  downloadBpjsList: operation({
    route: 'GET /months/{period}/bpjs-lists/{list}',
    summary: { id: 'Unduh daftar peserta BPJS', en: "Download SIPP's joiners or leavers, or the health members" },
    access: 'payroll.read',
    input: byPeriod.extend({ list: z.enum(['joiners', 'leavers', 'kesehatan']) }),
    output: shown.download,
  }),
  checkSippWages: operation({
    route: 'POST /months/{period}/sipp-wages/check',
    summary: { id: 'Periksa templat upah SIPP', en: "Compare SIPP's wage template with the payroll" },
    access: 'payroll.read',
    audited: false,
    input: SippTemplate,
    output: SippCheck,
  }),
  fillSippWages: operation({
    route: 'POST /months/{period}/sipp-wages',
    summary: { id: 'Isi templat upah SIPP', en: "Fill in SIPP's wage template" },
    access: 'payroll.read',
    audited: false,
    input: SippTemplate,
    output: shown.download,
  }),
};

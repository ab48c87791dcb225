import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Phrase } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { byId, field, operation, pageOf, paging, refusal, shown } from '../core';
import { Person } from '../employees';

export const slipForms = ['BPA1', 'BP21', 'BP26'] as const;
export type SlipForm = (typeof slipForms)[number];

export const slipFormNames: Record<SlipForm, string> = { BPA1: '1721-A1 / BPA1', BP21: 'BP21', BP26: 'BP26' };

/** Why an annual slip was issued. Tax on salary is never a final tax, in either. */
export const slipVariants = ['final', 'notFinal'] as const;
export type SlipVariant = (typeof slipVariants)[number];

export const slipVariantLabels: Record<SlipVariant, Phrase> = {
  final: { id: 'Akhir tahun atau berhenti', en: 'Year end or exit' },
  notFinal: { id: 'Pindah dalam grup', en: 'Transfer within the group' },
};

export const TaxSlip = z.object({
  id: shown.id,
  employeeId: shown.id,
  form: z.enum(slipForms),
  year: z.int(),
  fromMonth: z.int(),
  toMonth: z.int(),
  variant: z.enum(slipVariants).nullable(),
  objectCode: z.string(),
  /** Zero at first, and one more with each correction, cancellation or new issue. */
  version: z.int(),
  /** Which correction this is. A slip that is issued after a cancellation starts from zero. */
  correction: z.int(),
  /** Set on a version that cancels the one before it. */
  cancelReason: z.string().nullable(),
  superseded: z.boolean(),
  /** `gross` and `tax`, and on an annual slip all 23 lines. */
  totals: z.object({ gross: shown.rupiah, tax: shown.rupiah }).catchall(shown.rupiah),
  number: z.string().nullable(),
  issuedOn: shown.date,
  pdfUrl: z.string(),
});
export type TaxSlip = z.infer<typeof TaxSlip>;

export const dueStatuses = ['ready', 'issued', 'outdated', 'notDue', 'cancelled', 'waiting'] as const;
export type DueStatus = (typeof dueStatuses)[number];

export const dueStatusLabels: Record<DueStatus, Phrase> = {
  ready: { id: 'Siap terbit', en: 'Ready' },
  issued: { id: 'Terbit', en: 'Issued' },
  outdated: { id: 'Perlu pembetulan', en: 'Needs correcting' },
  notDue: { id: 'Perlu dibatalkan', en: 'Needs cancelling' },
  cancelled: { id: 'Dibatalkan', en: 'Cancelled' },
  waiting: { id: 'Menunggu', en: 'Waiting' },
};

export const DueSlip = z.object({
  employee: Person,
  status: z.enum(dueStatuses),
  objectCode: z.string(),
  kind: shown.phrase,
  /** Whether issuing it by name would make a new version. */
  canIssue: z.boolean(),
  waitsFor: shown.phrase.nullable(),
  /** The screens where what it waits for is put right. */
  remedies: z.array(z.object({ label: shown.phrase, path: z.string() })),
  gross: shown.rupiah.nullable(),
  tax: shown.rupiah.nullable(),
  latest: TaxSlip.nullable(),
});
export type DueSlip = z.infer<typeof DueSlip>;

export const slipRefusals = {
  monthNotLocked: refusal(
    'tax.monthNotLocked',
    ({ period }: { period: Period }) => ({
      id: `Gaji ${formatPeriod(period).id} belum dikunci atau diisi sebagai saldo awal.`,
      en: `Pay for ${formatPeriod(period).en} is neither locked nor entered as opening figures.`,
    }),
    { status: 409 },
  ),
  notSettled: refusal(
    'tax.notSettled',
    ({ period, due, withheld }: { period: Period; due: Rupiah; withheld: Rupiah }) => ({
      id: `Menurut slip yang terkunci, pajak setahun ${formatRupiah(due)}, tetapi yang dipotong ${formatRupiah(withheld)}. Periksa saldo awalnya jika ada, lalu buat penggajian koreksi untuk ${formatPeriod(period).id}.`,
      en: `By the locked payslips the year's tax is ${formatRupiah(due)}, but ${formatRupiah(withheld)} was withheld. Check any opening figures, then make a correction run for ${formatPeriod(period).en}.`,
    }),
    { status: 409 },
  ),
  taxedOtherwise: refusal(
    'tax.taxedOtherwise',
    ({ period }: { period: Period }) => ({
      id: `Perlakuan pajaknya untuk ${formatPeriod(period).id} diubah setelah gajinya dikunci. Buat penggajian koreksi untuk bulan itu.`,
      en: `Their tax treatment for ${formatPeriod(period).en} was changed after its pay was locked. Make a correction run for that month.`,
    }),
    { status: 409 },
  ),
  noTables: refusal('tax.noTables', ({ year }: { year: number }) => ({
    id: `Tabel pajak untuk ${year} belum lengkap. Isi di Tabel peraturan.`,
    en: `The tax tables for ${year} are incomplete. Fill them in under Legal tables.`,
  })),
  nothingToIssue: refusal(
    'tax.nothingToIssue',
    { id: 'Tidak ada bukti potong baru atau yang berubah.', en: 'No slip is new or has changed.' },
    { status: 409 },
  ),
  notInForce: refusal(
    'tax.notInForce',
    { id: 'Bukti potong ini sudah dibatalkan atau diganti.', en: 'This slip is already cancelled or replaced.' },
    { status: 409 },
  ),
  notPrinted: refusal(
    'tax.notPrinted',
    {
      id: 'Bukti potongnya belum terbit atau masih disiapkan.',
      en: 'The slips are not issued yet, or are still being prepared.',
    },
    { status: 409 },
  ),
};

/** The annual slips of a year or, with a month, that month's BP21 and BP26. */
export const SlipSet = z.object({ year: field.year, month: z.int().min(1).max(12).optional() });
export type SlipSet = z.infer<typeof SlipSet>;

/** Picks one of a person's slips where a month has two, such as a fee and severance. */
const objectCode = field.text(9).optional();

export const slipOperations = {
  listDue: operation({
    route: 'GET /tax-years/{year}/due-slips',
    summary: { id: 'Daftar bukti potong yang harus terbit', en: 'List who is due a tax slip, and where each stands' },
    access: 'payroll.read',
    storesWork: true,
    input: SlipSet.extend({ search: field.search, status: z.enum(dueStatuses).optional(), ...paging }),
    output: pageOf(DueSlip).extend({
      counts: z.record(z.enum(dueStatuses), z.int()),
      gross: shown.rupiah,
      tax: shown.rupiah,
    }),
  }),
  previewSlip: operation({
    route: 'GET /tax-years/{year}/due-slips/{employeeId}/pdf',
    summary: { id: 'Pratinjau bukti potong', en: 'Download a tax slip as it would be issued now' },
    access: 'payroll.read',
    input: SlipSet.extend({ employeeId: field.id, objectCode }),
    output: shown.download,
  }),
  issue: operation({
    route: 'POST /tax-slips',
    summary: { id: 'Terbitkan bukti potong', en: "Issue one person's tax slips, or all that are ready" },
    access: 'payroll.manage',
    input: SlipSet.extend({ employeeId: field.id.optional(), objectCode }),
    output: z.object({ ids: z.array(shown.id), waiting: z.int() }),
  }),
  cancelSlip: operation({
    route: 'POST /tax-slips/{id}/cancellation',
    summary: { id: 'Batalkan bukti potong', en: 'Cancel an issued tax slip' },
    access: 'payroll.manage',
    input: z.object({ id: field.id, reason: field.text(200) }),
    output: z.object({ id: shown.id }),
  }),
  getProgress: operation({
    route: 'GET /tax-years/{year}/slip-progress',
    summary: { id: 'Kemajuan penerbitan bukti potong', en: 'See how many issued slips have their PDF' },
    access: 'payroll.read',
    input: SlipSet,
    output: z.object({ issued: z.int(), printed: z.int() }),
  }),
  downloadAll: operation({
    route: 'GET /tax-years/{year}/slip-archive',
    summary: { id: 'Unduh semua bukti potong', en: 'Download every slip that is in force, as one ZIP' },
    access: 'payroll.read',
    input: SlipSet,
    output: shown.download,
  }),
  listSlips: operation({
    route: 'GET /tax-slips',
    summary: { id: 'Daftar bukti potong', en: "List a person's issued tax slips: the caller's own unless stated" },
    access: 'payslips.read',
    input: z.object({ employeeId: field.id.optional(), year: field.year.optional() }),
    output: z.array(TaxSlip),
  }),
  downloadSlip: operation({
    route: 'GET /tax-slips/{id}/pdf',
    summary: { id: 'Unduh bukti potong', en: 'Download a tax slip' },
    access: 'payslips.read',
    input: byId,
    output: shown.download,
  }),
  setSlipNumber: operation({
    route: 'PUT /tax-slips/{id}/number',
    summary: { id: 'Catat nomor bukti potong dari Coretax', en: 'Record the number that Coretax gave a slip' },
    access: 'payroll.manage',
    input: z.object({ id: field.id, number: field.optional(field.text(40)) }),
    output: shown.nothing,
  }),
};

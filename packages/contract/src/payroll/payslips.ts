import { runKinds, slipSections } from '@cloud-hr/rules/payslip';
import { languages, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, operation, pageOf, paging, shown } from '../core';
import { Person } from '../employees';
import { PayChoices } from './inputs';
import { SlipProblem } from './preview';
import { slipTotals } from './runs';

export const payslipLabels = {
  payslip: { id: 'Slip gaji', en: 'Payslip' },
  oldAgeContributions: { id: 'Iuran JHT dan pensiun', en: 'Old-age and pension contributions' },
  benefitsHint: {
    id: 'Dibayar perusahaan di luar gaji, dan tidak mengurangi gaji bersih.',
    en: 'The company pays these on top of wages. They do not lower net pay.',
  },
} satisfies Texts;

export const PayslipSummary = z.object({
  id: shown.id,
  runId: shown.id,
  employeeId: shown.id,
  period: shown.period,
  kind: z.enum(runKinds),
  payDate: shown.date,
  ...slipTotals,
});
export type PayslipSummary = z.infer<typeof PayslipSummary>;

export const PayslipLine = z.object({
  componentId: z.string(),
  name: shown.phrase,
  section: z.enum(slipSections),
  /** Deductions and tax are positive, and negative when they are given back. */
  amount: shown.rupiah,
  /** The working in plain words. */
  steps: z.array(shown.phrase),
  /** The article behind it. */
  source: z.string().nullable(),
  /** The locked months that the line corrects. */
  corrects: z.array(shown.period),
});
export type PayslipLine = z.infer<typeof PayslipLine>;

export const Payslip = PayslipSummary.extend({
  employee: Person,
  /** Tax status, bank account and the days of attendance taken in. */
  particulars: z.array(z.object({ label: shown.phrase, value: shown.wording })),
  lines: z.array(PayslipLine),
  /** Up to and including this payslip, with opening figures. Severance is left out. */
  yearToDate: z.object({ taxableGross: shown.rupiah, oldAgeContributions: shown.rupiah, pph21: shown.rupiah }),
  /** If pay stays as it is. Null for those whose year is not settled in December. */
  decemberEstimate: z.object({ pph21: shown.rupiah, yearTax: shown.rupiah }).nullable(),
  /** Null once the run is locked. Until then only a Payroll Admin sees the payslip. */
  preview: z
    .object({ problems: z.array(SlipProblem), choices: PayChoices, offered: z.array(PayChoices.keyof()) })
    .nullable(),
});
export type Payslip = z.infer<typeof Payslip>;

/** Severance is taxed on its own, so a last payslip can show more than its whole year. */
export function titleOfYearToDate({ lines }: Payslip): Phrase {
  return lines.some(({ componentId }) => componentId === 'finalTax')
    ? { id: 'Tahun berjalan, tanpa pesangon', en: 'Year to date, without severance' }
    : { id: 'Tahun berjalan', en: 'Year to date' };
}

export const payslipOperations = {
  listPayslips: operation({
    route: 'GET /payslips',
    summary: { id: 'Daftar slip gaji', en: 'List payslips' },
    access: 'payslips.read',
    /** The caller's own, unless `employeeId` names someone. Newest first. */
    input: z.object({ ...paging, employeeId: field.id.optional(), year: field.year.optional() }),
    output: pageOf(PayslipSummary),
  }),
  getPayslip: operation({
    route: 'GET /payslips/{id}',
    summary: { id: 'Lihat slip gaji', en: 'Read a payslip' },
    access: 'payslips.read',
    input: byId,
    output: Payslip,
  }),
  downloadPayslip: operation({
    route: 'GET /payslips/{id}/pdf',
    summary: { id: 'Unduh slip gaji', en: 'Download a payslip' },
    access: 'payslips.read',
    input: byId.extend({ language: z.enum(languages).default('id') }),
    output: shown.download,
  }),
};

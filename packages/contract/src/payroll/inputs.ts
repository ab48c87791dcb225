import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, operation, pageOf, paging, saying, shown } from '../core';

export const MAX_INPUTS_AT_ONCE = 5000;

export const InputColumn = z.object({ id: z.string(), name: shown.wording, kind: z.enum(['earning', 'deduction']) });
export type InputColumn = z.infer<typeof InputColumn>;

export const InputRow = z.object({
  employeeId: shown.id,
  number: z.string(),
  fullName: z.string(),
  /** By component id. */
  entered: z.record(z.string(), shown.rupiah),
  /** What the last calculation gave where nothing was entered. */
  calculated: z.record(z.string(), shown.rupiah),
});
export type InputRow = z.infer<typeof InputRow>;

export const ManualInput = z.object({
  employeeId: field.id,
  /** A standard component's key, such as `bonus`, or the id of one of the company's own. */
  componentId: field.text(60),
  /** Takes the place of the calculated amount. Null gives that back. */
  amount: field.signedRupiah.nullable(),
  /** Shown on the payslip. Left out, the note stays as it is. */
  note: field.text(200).nullish(),
});
export type ManualInput = z.infer<typeof ManualInput>;

const pkwtTaxes = ['severance', 'irregular'] as const;

export const pkwtTaxLabels: Record<(typeof pkwtTaxes)[number], Phrase> = {
  severance: { id: 'Final, seperti pesangon', en: 'Final, as severance' },
  irregular: { id: 'Bersama gaji, seperti bonus', en: 'With salary, as a bonus' },
};

export const choiceLabels = {
  daysWorked: {
    id: 'Hari kerja untuk pajak harian, tanpa rapel',
    en: 'Days worked, for the daily tax, without back pay',
  },
  companyUangPisah: { id: 'Uang pisah menurut perusahaan', en: "The company's separation pay" },
  pensionBenefit: { id: 'Manfaat dana pensiun', en: 'Pension fund benefit' },
  pensionEmployerShare: { id: 'Bagian iuran perusahaan', en: "Employer's share of contributions" },
  pkwtTax: { id: 'Pajak uang kompensasi PKWT', en: 'Tax on PKWT compensation' },
  annualised: { id: 'Setahunkan penghasilan', en: 'Annualise the income' },
  waiveArrears: { id: 'Abaikan koreksi bulan terkunci', en: 'Waive the corrections to locked months' },
} satisfies Texts;

/** What only the admin can say about one person in one run. */
export const PayChoices = z.object({
  daysWorked: field.optional(z.int().min(1).max(62)),
  companyUangPisah: field.optional(field.rupiah),
  pensionBenefit: field.optional(field.rupiah),
  /** In hundredths of a percent. */
  pensionEmployerShare: field.optional(z.int().min(0).max(10_000)),
  pkwtTax: field.optional(z.enum(pkwtTaxes)),
  /** For someone whose tax residence starts or ends in the year. */
  annualised: z.boolean().default(false),
  waiveArrears: z.boolean().default(false),
});
export type PayChoices = z.infer<typeof PayChoices>;

export const inputOperations = {
  listInputColumns: operation({
    route: 'GET /payroll-runs/{id}/input-columns',
    summary: { id: 'Daftar komponen yang dapat diisi', en: 'List the components that can be entered' },
    access: 'payroll.read',
    input: byId,
    output: z.array(InputColumn),
  }),
  listInputs: operation({
    route: 'GET /payroll-runs/{id}/inputs',
    summary: { id: 'Daftar input manual', en: 'List manual inputs' },
    access: 'payroll.read',
    input: byId.extend(paging),
    output: pageOf(InputRow),
  }),
  setInputs: operation({
    route: 'PATCH /payroll-runs/{id}/inputs',
    summary: { id: 'Isi input manual', en: 'Set manual inputs' },
    access: 'payroll.manage',
    input: byId.extend({ inputs: z.array(ManualInput).min(1).max(MAX_INPUTS_AT_ONCE) }),
    output: shown.nothing,
  }),
  setChoices: operation({
    route: 'PUT /payroll-runs/{id}/choices/{employeeId}',
    summary: { id: 'Atur pilihan perhitungan seseorang', en: "Set the choices for one person's pay" },
    access: 'payroll.manage',
    input: PayChoices.extend({ id: field.id, employeeId: field.id }).refine(
      ({ pensionBenefit, pensionEmployerShare }) => pensionBenefit === null || pensionEmployerShare !== null,
      saying({ id: 'Isi bagian perusahaan juga.', en: "Enter the employer's share too." }, 'pensionEmployerShare'),
    ),
    output: shown.nothing,
  }),
};

import { keysOf, sumBy } from '@cloud-hr/rules/lists';
import { deductionLineLabels, incomeLineLabels, incomeLines } from '@cloud-hr/rules/taxpayer';
import type { Texts } from '@cloud-hr/rules/text';
import { formatPeriod, yearOf, type Period } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { field, operation, pageOf, paging, refusal, saying, shown } from '../core';
import { Person } from '../employees';

export const openingLabels = {
  ...incomeLineLabels,
  ...deductionLineLabels,
  tax: { id: 'PPh 21, termasuk yang DTP', en: 'PPh 21, with any DTP' },
  dtp: { id: 'Bagian yang ditanggung pemerintah (DTP)', en: 'The part borne by the government (DTP)' },
} satisfies Texts;

export const openingFigures = keysOf(openingLabels);
export type OpeningFigure = keyof typeof openingLabels;

function eachFigure<Schema extends z.ZodType>(schema: Schema) {
  return Object.fromEntries(openingFigures.map((figure) => [figure, schema])) as Record<OpeningFigure, Schema>;
}

export const OpeningMonth = z.object({ period: shown.period, ...eachFigure(shown.rupiah) });
export type OpeningMonth = z.infer<typeof OpeningMonth>;

/** `awaited` until the group company that was left locks the person's last month there, and then `group`. */
const earlierEmployerOrigins = ['entered', 'awaited', 'group'] as const;

export const EarlierEmployer = z.object({
  origin: z.enum(earlierEmployerOrigins),
  name: z.string(),
  slipNumber: z.string().nullable(),
  months: z.int(),
  net: shown.rupiah,
  tax: shown.rupiah,
});
export type EarlierEmployer = z.infer<typeof EarlierEmployer>;

export const earlierEmployerLabels = {
  name: { id: 'Nama pemberi kerja', en: "Employer's name" },
  slipNumber: { id: 'Nomor bukti potong Coretax', en: 'Coretax slip number' },
  months: { id: 'Jumlah bulan bekerja di sana', en: 'Months worked there' },
  net: { id: 'Penghasilan neto (baris 13)', en: 'Net income (line 13)' },
  tax: { id: 'PPh 21 yang dipotong (baris 21)', en: 'PPh 21 withheld (line 21)' },
} satisfies Texts;

export const OpeningSummary = z.object({
  employee: Person,
  periods: z.array(shown.period),
  gross: shown.rupiah.nullable(),
  tax: shown.rupiah.nullable(),
  earlierEmployer: EarlierEmployer.nullable(),
});
export type OpeningSummary = z.infer<typeof OpeningSummary>;

interface MonthOfPerson {
  name: string;
  period: Period;
}

export const openingRefusals = {
  notEmployed: refusal('compensation.notEmployed', ({ name, period }: MonthOfPerson) => ({
    id: `${name} tidak bekerja di perusahaan ini pada ${formatPeriod(period).id}.`,
    en: `${name} was not employed here in ${formatPeriod(period).en}.`,
  })),
  notYetPaid: refusal('compensation.notYetPaid', ({ period }: { period: Period }) => ({
    id: `${formatPeriod(period).id} belum tiba, jadi belum mungkin dibayar di sistem lain.`,
    en: `${formatPeriod(period).en} has not begun, so no other system can have paid it.`,
  })),
  paidHere: refusal(
    'compensation.paidHere',
    ({ name, period }: MonthOfPerson) => ({
      id: `Gaji ${name} untuk ${formatPeriod(period).id} sudah dikunci di sini. Saldo awal akan membuatnya terhitung dua kali.`,
      en: `${name}'s pay for ${formatPeriod(period).en} is already locked here. Opening figures would count it twice.`,
    }),
    { status: 409 },
  ),
  notJoinedThatYear: refusal('compensation.notJoinedThatYear', ({ year }: { year: number }) => ({
    id: `Karyawan ini tidak mulai bekerja pada ${year}, jadi tidak punya pemberi kerja sebelumnya di tahun itu.`,
    en: `This employee did not join in ${year}, so has no earlier employer in that year.`,
  })),
};

const yearOfPerson = z.object({ employeeId: field.id, year: field.year });

export const openingOperations = {
  listOpenings: operation({
    route: 'GET /opening-figures',
    summary: { id: 'Daftar saldo awal pajak', en: "List each person's opening figures for a tax year" },
    access: 'payroll.read',
    input: z.object({ year: field.year, search: field.search, ...paging }),
    output: pageOf(OpeningSummary),
  }),
  getOpening: operation({
    route: 'GET /employees/{employeeId}/opening-figures/{year}',
    summary: { id: 'Lihat saldo awal pajak karyawan', en: "Read a person's opening figures and earlier employer" },
    access: 'payroll.read',
    input: yearOfPerson,
    output: z.object({
      employee: Person.extend({ joinDate: shown.date }),
      months: z.array(OpeningMonth),
      earlierEmployer: EarlierEmployer.nullable(),
    }),
  }),
  saveOpening: operation({
    route: 'PUT /employees/{employeeId}/opening-months',
    summary: { id: 'Isi saldo awal pajak', en: 'Enter months that were paid in another system' },
    access: 'payroll.manage',
    /** Each month from `from` to `to` gets these same figures. One that is left out is zero. */
    input: z
      .object({
        employeeId: field.id,
        from: field.period,
        to: field.period,
        ...eachFigure(field.optional(field.rupiah)),
        tax: field.optional(field.signedRupiah),
      })
      .refine(
        ({ from, to }) => from <= to && yearOf(from) === yearOf(to),
        saying(
          {
            id: 'Pilih bulan yang sama atau sesudahnya, dalam satu tahun.',
            en: 'Choose the same or a later month of the same year.',
          },
          'to',
        ),
      )
      .refine(
        (month) => (month.tax ?? 0) <= sumBy(incomeLines, (line) => month[line] ?? 0),
        saying({ id: 'Pajak melebihi penghasilan sebulan.', en: "The tax is more than the month's income." }, 'tax'),
      )
      .refine(
        ({ tax, dtp }) => !dtp || dtp <= (tax ?? 0),
        saying({ id: 'DTP tidak dapat melebihi pajaknya.', en: 'DTP cannot be more than the tax.' }, 'dtp'),
      ),
    output: shown.nothing,
  }),
  deleteOpening: operation({
    route: 'DELETE /employees/{employeeId}/opening-months/{period}',
    summary: { id: 'Hapus saldo awal suatu bulan', en: "Delete a month's opening figures" },
    access: 'payroll.manage',
    input: z.object({ employeeId: field.id, period: field.period }),
    output: shown.nothing,
  }),
  saveEarlierEmployer: operation({
    route: 'PUT /employees/{employeeId}/earlier-employers/{year}',
    summary: { id: 'Isi data pemberi kerja sebelumnya', en: "Enter an earlier employer's figures for the year" },
    access: 'payroll.manage',
    input: yearOfPerson.extend({
      name: field.name,
      slipNumber: field.optional(field.text(40)),
      months: z.int().min(1).max(12),
      net: field.rupiah,
      tax: field.rupiah,
    }),
    output: shown.nothing,
  }),
  deleteEarlierEmployer: operation({
    route: 'DELETE /employees/{employeeId}/earlier-employers/{year}',
    summary: { id: 'Hapus data pemberi kerja sebelumnya', en: "Delete an earlier employer's figures" },
    access: 'payroll.manage',
    input: yearOfPerson,
    output: shown.nothing,
  }),
};

import { MAX_LOAN_MONTHS } from '@cloud-hr/rules/compensation';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { z } from 'zod';
import { area, byId, field, operation, pageOf, paging, refusal, saying, shown, sorting } from '../core';
import { Loan, LoanDetail } from './loan';

export * from './loan';

const terms = { purpose: field.name, installment: field.rupiah.min(1), firstPeriod: field.period };
const edited = { id: field.id, revision: field.revision };

export const NewLoan = z
  .object({
    employeeId: field.id,
    principal: field.rupiah.min(1),
    ...terms,
    /** Today unless stated. */
    grantedOn: field.optional(field.date),
    /** For a loan that began in another system. */
    repaidBefore: field.optional(field.rupiah),
  })
  .refine(
    ({ installment, principal }) => installment <= principal,
    saying({ id: 'Cicilan melebihi jumlah pinjaman.', en: 'The instalment is more than the loan.' }, 'installment'),
  )
  .refine(
    ({ repaidBefore, principal }) => (repaidBefore ?? 0) < principal,
    saying({ id: 'Harus kurang dari jumlah pinjaman.', en: 'Must be less than the loan.' }, 'repaidBefore'),
  );
export type NewLoan = z.infer<typeof NewLoan>;

export const loanRefusals = {
  tooLong: refusal(
    'loans.tooLong',
    ({ least }: { least: Rupiah }) => ({
      id: `Cicilan minimal ${formatRupiah(least)} agar lunas dalam ${MAX_LOAN_MONTHS} bulan.`,
      en: `The instalment must be at least ${formatRupiah(least)} to finish within ${MAX_LOAN_MONTHS} months.`,
    }),
    { field: 'installment' },
  ),
  moreThanOwed: refusal(
    'loans.moreThanOwed',
    ({ remaining }: { remaining: Rupiah }) => ({
      id: `Sisa pinjaman hanya ${formatRupiah(remaining)}.`,
      en: `Only ${formatRupiah(remaining)} is still owed.`,
    }),
    { field: 'amount' },
  ),
  notReversible: refusal(
    'loans.notReversible',
    {
      id: 'Hanya pembayaran langsung atau penghapusan yang dapat dibatalkan, satu kali, selama pinjaman belum dialihkan.',
      en: 'Only a direct repayment or a write-off can be reversed, once, and not after the loan has moved.',
    },
    { status: 409 },
  ),
  hasHistory: refusal(
    'loans.hasHistory',
    {
      id: 'Pinjaman ini sudah dipotong dari gaji atau dialihkan, jadi riwayatnya harus tetap ada. Catat pelunasan atau penghapusannya.',
      en: 'This loan has been taken from pay or moved, so its ledger must stay. Repay it or write it off instead.',
    },
    { status: 409 },
  ),
};

export const loans = area('loans', {
  list: operation({
    route: 'GET /loans',
    summary: { id: 'Daftar pinjaman', en: 'List the loans that the caller may see' },
    access: 'loans.read',
    input: z.object({
      employeeId: field.id.optional(),
      /** Whether anything is still owed. */
      open: z.boolean().optional(),
      search: field.search,
      ...sorting(['fullName', 'remaining', 'grantedOn']),
      ...paging,
    }),
    output: pageOf(Loan).extend({ remaining: shown.rupiah }),
  }),
  get: operation({
    route: 'GET /loans/{id}',
    summary: { id: 'Lihat pinjaman', en: 'Read a loan, with its ledger and schedule' },
    access: 'loans.read',
    input: byId,
    output: LoanDetail,
  }),
  create: operation({
    route: 'POST /loans',
    summary: { id: 'Tambah pinjaman', en: 'Add a loan' },
    access: 'payroll.manage',
    input: NewLoan,
    output: shown.created,
  }),
  update: operation({
    route: 'PUT /loans/{id}',
    summary: { id: 'Ubah jadwal pinjaman', en: "Change a loan's schedule" },
    access: 'payroll.manage',
    input: z.object({ ...edited, ...terms }),
    output: shown.nothing,
  }),
  pause: operation({
    route: 'PUT /loans/{id}/pause',
    summary: { id: 'Tunda cicilan', en: "Pause a loan's instalments" },
    access: 'payroll.manage',
    input: z
      .object({ id: field.id, from: field.period, to: field.optional(field.period) })
      .refine(
        ({ from, to }) => to === null || from <= to,
        saying({ id: 'Bulan akhir mendahului bulan awal.', en: 'The last month comes before the first.' }, 'to'),
      ),
    output: shown.nothing,
  }),
  resume: operation({
    route: 'DELETE /loans/{id}/pause',
    summary: { id: 'Lanjutkan cicilan', en: "Resume a loan's instalments" },
    access: 'payroll.manage',
    input: byId,
    output: shown.nothing,
  }),
  repay: operation({
    route: 'POST /loans/{id}/entries',
    summary: { id: 'Catat pembayaran pinjaman', en: 'Record an early repayment or a write-off' },
    access: 'payroll.manage',
    /** The revision makes a repayment that is sent twice count once. */
    input: z.object({
      ...edited,
      kind: z.enum(['repayment', 'writeOff']).default('repayment'),
      amount: field.rupiah.min(1),
      /** Today unless stated. */
      date: field.optional(field.date),
      note: field.optional(field.text(200)),
    }),
    output: shown.nothing,
  }),
  reverseEntry: operation({
    route: 'POST /loans/{id}/entries/{entryId}/reversal',
    summary: { id: 'Batalkan pembayaran pinjaman', en: 'Reverse a repayment or a write-off' },
    access: 'payroll.manage',
    input: z.object({ id: field.id, entryId: field.id }),
    output: shown.nothing,
  }),
  delete: operation({
    route: 'DELETE /loans/{id}',
    summary: { id: 'Hapus pinjaman', en: 'Delete a loan that was entered by mistake' },
    access: 'payroll.manage',
    input: byId,
    output: shown.nothing,
  }),
});

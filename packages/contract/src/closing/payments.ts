import type { Wording } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, operation, pageOf, paging, refusal, saying, shown } from '../core';
import { NamedDifference } from '../tax';

export const paymentFormats = ['bca', 'mandiri', 'bni', 'bri', 'sheet'] as const;
export type PaymentFormat = (typeof paymentFormats)[number];

export const paymentFormatLabels: Record<PaymentFormat, Wording> = {
  bca: 'BCA (KlikBCA Bisnis)',
  mandiri: 'Mandiri (MCM / Kopra)',
  bni: 'BNI (BNIDirect)',
  bri: 'BRI (QLola)',
  sheet: { id: 'Lembar biasa (bank lain atau tunai)', en: 'Plain sheet (any bank, or cash)' },
};

export const PaymentFile = z.object({
  id: shown.id,
  number: z.int(),
  runId: shown.id,
  format: z.enum(paymentFormats),
  transferDate: shown.date,
  madeBy: z.string(),
  downloaded: z.boolean(),
  /** The control totals. They leave out withdrawn payments, as the file does. */
  payments: z.int(),
  total: shown.rupiah,
  withdrawn: z.int(),
  /** How many go to another account than the payslip names. */
  changedAccounts: z.int(),
});
export type PaymentFile = z.infer<typeof PaymentFile>;

export const Payment = z.object({
  id: shown.id,
  reference: z.string(),
  employeeNumber: z.string(),
  name: z.string(),
  bank: z.string().nullable(),
  account: z.string().nullable(),
  accountChanged: z.boolean(),
  amount: shown.rupiah,
  withdrawn: z.string().nullable(),
});
export type Payment = z.infer<typeof Payment>;

export const MonthPayments = z.object({
  runs: z.array(
    z.object({
      id: shown.id,
      name: shown.phrase,
      locked: z.boolean(),
      payDate: shown.date,
      net: shown.rupiah,
      /** The payslips that no file pays yet. */
      unpaid: z.int(),
    }),
  ),
  files: z.array(PaymentFile),
  /** A run that has no file yet names only those whom a bank file cannot pay. */
  differences: z.array(NamedDifference),
  /** The account last debited in each format, the latest first. */
  lastUsed: z.array(z.object({ format: z.enum(paymentFormats), debitAccount: z.string().nullable() })),
});
export type MonthPayments = z.infer<typeof MonthPayments>;

export const paymentRefusals = {
  notLocked: refusal(
    'closing.notLocked',
    {
      id: 'Kunci penggajian ini sebelum membuat berkas pembayarannya.',
      en: 'Lock this run before making its payment file.',
    },
    { status: 409 },
  ),
  nobodyToPay: refusal(
    'closing.nobodyToPay',
    {
      id: 'Tidak ada yang dapat dibayar dengan berkas ini: semuanya sudah ada di berkas lain, atau rekeningnya tidak sesuai.',
      en: 'This file would pay nobody: each person is already in another file, or has no account that it can reach.',
    },
    { status: 409 },
  ),
  withdrawn: refusal(
    'closing.withdrawn',
    { id: 'Semua pembayaran di berkas ini sudah ditarik.', en: 'Every payment in this file has been withdrawn.' },
    { status: 409 },
  ),
};

export const byPeriod = z.object({ period: field.period });

export const paymentOperations = {
  getPayments: operation({
    route: 'GET /months/{period}/payments',
    summary: { id: 'Cocokkan gaji dengan berkas bank', en: "Compare a month's net pay with its payment files" },
    access: 'payroll.read',
    input: byPeriod,
    output: MonthPayments,
  }),
  /** Takes the run's payslips that no other file pays. A bank's limits can make it more than one file. */
  createPaymentFiles: operation({
    route: 'POST /payment-files',
    summary: { id: 'Buat berkas pembayaran', en: 'Make a payment file' },
    access: 'payroll.manage',
    input: z
      .object({
        runId: field.id,
        format: z.enum(paymentFormats),
        debitAccount: field.optional(
          field.digits(5, 34, {
            id: 'Nomor rekening terdiri dari 5–34 digit.',
            en: 'An account number has 5 to 34 digits.',
          }),
        ),
        transferDate: field.date,
        ownBankOnly: z.boolean().default(false),
      })
      .refine(
        ({ format, debitAccount }) => format === 'sheet' || debitAccount !== null,
        saying(
          { id: 'Isi rekening perusahaan yang didebit.', en: "Enter the company's account to debit." },
          'debitAccount',
        ),
      ),
    output: z.array(PaymentFile),
  }),
  downloadPaymentFile: operation({
    route: 'POST /payment-files/{id}/download',
    summary: { id: 'Unduh berkas pembayaran', en: 'Download a payment file' },
    access: 'payroll.manage',
    input: byId,
    output: shown.download,
  }),
  listPayments: operation({
    route: 'GET /payment-files/{id}/payments',
    summary: { id: 'Isi berkas pembayaran', en: 'List the payments in a file' },
    access: 'payroll.read',
    input: byId.extend({ search: field.search, ...paging }),
    output: pageOf(Payment).extend({ file: PaymentFile }),
  }),
  /** Only for money that did not go: the payslips can then be put in another file. */
  withdrawPayments: operation({
    route: 'POST /payment-files/{id}/withdrawals',
    summary: { id: 'Tarik pembayaran yang tidak terkirim', en: 'Withdraw a file, or one payment, that was not paid' },
    access: 'payroll.manage',
    input: byId.extend({ paymentId: field.optional(field.id), reason: field.text(200) }),
    output: shown.nothing,
  }),
};

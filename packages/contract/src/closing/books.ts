import { languages } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, noInput, operation, shown } from '../core';
import { byPeriod } from './payments';

export const JournalLine = z.object({
  unit: z.string(),
  code: z.string(),
  account: z.string(),
  debit: shown.rupiah,
  credit: shown.rupiah,
});
export type JournalLine = z.infer<typeof JournalLine>;

export const AccountMapping = z.object({
  /** A component's id, that id and `.payable` for what the company owes on a benefit, or `net`. */
  posting: z.string(),
  label: shown.phrase,
  side: z.enum(['debit', 'credit']),
  code: z.string(),
  name: z.string(),
  /** The company chose it. */
  own: z.boolean(),
});
export type AccountMapping = z.infer<typeof AccountMapping>;

const posting = field.text(60);

export const bookOperations = {
  getDueDates: operation({
    route: 'GET /months/{period}/due-dates',
    summary: { id: 'Jatuh tempo pajak dan BPJS', en: "Read a month's due dates for tax and BPJS" },
    access: 'payroll.read',
    input: byPeriod,
    output: z.object({
      taxPayment: shown.date,
      taxFiling: shown.date,
      annualSlips: shown.date,
      kesehatan: shown.date.nullable(),
      ketenagakerjaan: shown.date.nullable(),
    }),
  }),
  getJournal: operation({
    route: 'GET /months/{period}/journal',
    summary: { id: 'Jurnal gaji', en: "Read a month's payroll journal, balanced by unit" },
    access: 'payroll.read',
    input: byPeriod,
    output: z.array(JournalLine),
  }),
  listAccounts: operation({
    route: 'GET /ledger-accounts',
    summary: { id: 'Daftar pemetaan akun', en: 'List the account that each component posts to' },
    access: 'payroll.read',
    input: noInput,
    output: z.array(AccountMapping),
  }),
  setAccount: operation({
    route: 'PUT /ledger-accounts/{posting}',
    summary: { id: 'Petakan akun', en: 'Map a component to an account' },
    access: 'payroll.manage',
    input: z.object({
      posting,
      code: field.text(30),
      name: field.name,
      /** Moves every other component on the same account along with it. */
      withOthers: z.boolean().default(false),
    }),
    output: shown.nothing,
  }),
  resetAccount: operation({
    route: 'DELETE /ledger-accounts/{posting}',
    summary: { id: 'Kembalikan ke akun bawaan', en: 'Put a component back on its default account' },
    access: 'payroll.manage',
    input: z.object({ posting }),
    output: shown.nothing,
  }),
  downloadRegister: operation({
    route: 'GET /months/{period}/register',
    summary: { id: 'Unduh rekap gaji', en: 'Download the payroll register' },
    access: 'payroll.read',
    input: byPeriod.extend({
      format: z.enum(['xlsx', 'csv']).default('xlsx'),
      language: z.enum(languages).default('id'),
    }),
    output: shown.download,
  }),
};

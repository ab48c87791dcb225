import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { shown } from '../core';
import { Person } from '../employees';

export const loanStatuses = ['running', 'paused', 'owedByLeaver', 'settled', 'moved'] as const;
export type LoanStatus = (typeof loanStatuses)[number];

export const loanStatusLabels: Record<LoanStatus, Phrase> = {
  running: { id: 'Berjalan', en: 'Running' },
  paused: { id: 'Ditunda', en: 'Paused' },
  owedByLeaver: { id: 'Karyawan berhenti', en: 'Owed by a leaver' },
  settled: { id: 'Lunas', en: 'Settled' },
  moved: { id: 'Dialihkan', en: 'Moved' },
};

export const loanEntryKinds = [
  'granted',
  'repaidBefore',
  'instalment',
  'repayment',
  'writeOff',
  'reversal',
  'movedOut',
  'movedIn',
] as const;
export type LoanEntryKind = (typeof loanEntryKinds)[number];

export const loanEntryLabels: Record<LoanEntryKind, Phrase> = {
  granted: { id: 'Pinjaman diberikan', en: 'Loan granted' },
  repaidBefore: { id: 'Sudah dibayar sebelumnya', en: 'Already repaid' },
  instalment: { id: 'Dipotong dari gaji', en: 'Taken from pay' },
  repayment: { id: 'Dibayar langsung', en: 'Repaid directly' },
  writeOff: { id: 'Dihapuskan', en: 'Written off' },
  reversal: { id: 'Pembatalan', en: 'Reversal' },
  movedOut: { id: 'Dialihkan ke perusahaan grup', en: 'Moved to a group company' },
  movedIn: { id: 'Dialihkan dari perusahaan grup', en: 'Moved from a group company' },
};

export const loanLabels = {
  purpose: { id: 'Keperluan', en: 'Purpose' },
  principal: { id: 'Jumlah pinjaman', en: 'Amount lent' },
  installment: { id: 'Cicilan per bulan', en: 'Monthly instalment' },
  remaining: { id: 'Sisa pinjaman', en: 'Still owed' },
  grantedOn: { id: 'Tanggal diberikan', en: 'Date granted' },
  firstPeriod: { id: 'Mulai dipotong dari gaji', en: 'First taken from the pay for' },
  pausedFrom: { id: 'Ditunda mulai', en: 'Paused from' },
  pausedTo: { id: 'Ditunda sampai', en: 'Paused until' },
} satisfies Texts;

export const Loan = z.object({
  id: shown.id,
  employeeId: shown.id,
  employee: Person,
  purpose: z.string(),
  principal: shown.rupiah,
  installment: shown.rupiah,
  remaining: shown.rupiah,
  status: z.enum(loanStatuses),
  grantedOn: shown.date,
  firstPeriod: shown.period,
  pausedFrom: shown.period.nullable(),
  pausedTo: shown.period.nullable(),
  revision: z.int(),
});
export type Loan = z.infer<typeof Loan>;

export const LoanEntry = z.object({
  id: shown.id,
  kind: z.enum(loanEntryKinds),
  date: shown.date,
  period: shown.period.nullable(),
  /** Positive adds to what is owed. */
  amount: shown.rupiah,
  remaining: shown.rupiah,
  note: z.string().nullable(),
  reversible: z.boolean(),
});
export type LoanEntry = z.infer<typeof LoanEntry>;

export const LoanDetail = Loan.extend({
  /** Until it has been taken from pay or has moved. */
  deletable: z.boolean(),
  ledger: z.array(LoanEntry),
  schedule: z.array(z.object({ period: shown.period, amount: shown.rupiah, remaining: shown.rupiah })),
});
export type LoanDetail = z.infer<typeof LoanDetail>;

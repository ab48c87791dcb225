import type { Texts } from '@cloud-hr/rules/text';

/** What a run and its payslips both say. */
export const payrollText = {
  payroll: { id: 'Penggajian', en: 'Payroll' },
  payslips: { id: 'Slip gaji', en: 'Payslips' },
  withheld: { id: 'Potongan dan pajak', en: 'Deductions and tax' },
  fix: { id: 'Perbaiki', en: 'Fix' },
  recalculate: { id: 'Hitung ulang', en: 'Recalculate' },
  recalculated: { id: 'Sudah dihitung ulang', en: 'Recalculated' },
} satisfies Texts;

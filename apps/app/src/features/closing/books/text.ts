import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  books: { id: 'Pembukuan', en: 'Accounting' },
  journal: { id: 'Jurnal gaji', en: 'Payroll journal' },
  journalHint: {
    id: 'Seimbang per unit, dengan akun per komponen',
    en: 'Balanced by unit, with an account for each component',
  },
  register: { id: 'Rekap gaji', en: 'Payroll register' },
  registerHint: {
    id: 'Satu baris per slip, satu kolom per komponen',
    en: 'A row for each payslip, a column for each component',
  },
  downloadRegister: { id: 'Unduh rekap gaji', en: 'Download the register' },
  accounts: { id: 'Pemetaan akun', en: 'Accounts' },
  none: { id: 'Belum ada jurnal pada bulan ini', en: 'This month has no journal yet' },
  noneHint: { id: 'Jurnal dibuat dari penggajian yang sudah dikunci.', en: 'It is made from locked runs.' },
  side: { id: 'Posisi', en: 'Side' },
  sides: { debit: { id: 'Debit', en: 'Debit' }, credit: { id: 'Kredit', en: 'Credit' } },
  code: { id: 'Kode akun', en: 'Account code' },
  account: { id: 'Nama akun', en: 'Account name' },
  withOthers: (code: string) => ({
    id: `Terapkan juga pada semua komponen lain di akun ${code}`,
    en: `Do the same for every other component on account ${code}`,
  }),
  reset: { id: 'Kembalikan ke akun bawaan', en: 'Use the default account' },
} satisfies Texts;

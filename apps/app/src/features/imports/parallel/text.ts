import { formatRupiah } from '@cloud-hr/rules/money';
import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  borrow: {
    id: 'Ambil lembur, bonus, dan absensi dari berkas',
    en: 'Take overtime, bonuses and attendance from the file',
  },
  borrowHint: {
    id: 'Matikan jika absensi dan lembur bulan itu sudah tercatat di sini.',
    en: "Turn this off if that month's attendance and overtime are recorded here.",
  },
  forgive: (amount: number) => ({
    id: `Abaikan selisih pembulatan sampai ${formatRupiah(amount)}`,
    en: `Ignore rounding differences up to ${formatRupiah(amount)}`,
  }),
  byComponent: { id: 'Per komponen', en: 'By component' },
  byComponentHint: {
    id: 'Untuk orang yang terhitung di kedua sistem.',
    en: 'For the people whom both systems calculated.',
  },
  byPerson: { id: 'Per orang', en: 'By person' },
  byPersonHint: { id: 'Buka seseorang untuk melihat cara kami menghitung.', en: 'Open a person to see our working.' },
  component: { id: 'Komponen', en: 'Component' },
  theirs: { id: 'Sistem lama', en: 'Old system' },
  ours: { id: 'Cloud HR', en: 'Cloud HR' },
  difference: { id: 'Selisih', en: 'Difference' },
  peopleDiffering: { id: 'Orang dengan selisih', en: 'People differing' },
  differences: { id: 'Selisih', en: 'Against the old system' },
  notInFile: { id: 'Tidak ada di berkas', en: 'Not in the file' },
  matching: { id: 'Yang cocok', en: 'What matches' },
  noLine: {
    id: 'Kami tidak menghitung komponen ini untuknya. Periksa gaji, tunjangan, dan kepesertaannya.',
    en: 'We calculate no such line for them. Check their pay, allowances and memberships.',
  },
  notPaidHere: {
    id: 'Orang ini tidak tercatat sebagai karyawan pada bulan itu.',
    en: 'This person is not on record as an employee in that month.',
  },
  nobody: { id: 'Tidak ada yang dapat dibandingkan', en: 'There is nothing to compare' },
} satisfies Texts;

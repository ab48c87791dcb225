import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  closeMonth: { id: 'Tutup bulan', en: 'Close the month' },
  nothingLocked: { id: 'Belum ada penggajian yang dikunci pada bulan ini', en: 'No run is locked for this month' },
  nothingLockedHint: {
    id: 'Setelah dikunci, berkas bank, Coretax, BPJS, dan jurnalnya tersedia di sini.',
    en: 'Once one is, its bank, Coretax and BPJS files and its journal are here.',
  },
  openPayroll: { id: 'Buka penggajian', en: 'Open payroll' },
  stillOpen: (run: Phrase) => ({
    id: `${run.id} belum dikunci, jadi belum termasuk dalam angka di bawah.`,
    en: `${run.en} is not locked, so the figures below leave it out.`,
  }),
  agrees: { id: 'Cocok', en: 'Agrees' },
  toDo: { id: 'Belum dicocokkan', en: 'To do' },
  differs: (amount: Rupiah) => ({ id: `Selisih ${formatRupiah(amount)}`, en: `Differs by ${formatRupiah(amount)}` }),
  toCheck: { id: 'Perlu dicek', en: 'Needs checking' },
  difference: { id: 'Selisih', en: 'Difference' },
  showMore: (count: number) => ({ id: `Tampilkan lainnya (${count})`, en: `Show more (${count})` }),
} satisfies Texts;

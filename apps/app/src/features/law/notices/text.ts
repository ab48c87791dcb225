import type { Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';

export const text = {
  figuresToConfirm: { id: 'Angka peraturan yang perlu dicek', en: 'Legal figures to check' },
  seeTables: { id: 'Lihat tabel', en: 'See tables' },
  lapses: (from: LocalDate) => ({
    id: `Belum ada angka mulai ${formatDate(from).id}. Penggajian sejak tanggal itu memerlukannya.`,
    en: `There is no figure from ${formatDate(from).en}. Payroll needs one from that day.`,
  }),
  carriedOn: (from: LocalDate) => ({
    id: `Mulai ${formatDate(from).id} angka lama dipakai sementara. Setelah angka baru diisi, penggajian berikutnya menghitung selisihnya.`,
    en: `From ${formatDate(from).en} the old figure is carried on. Once you enter the new one, the next run settles the difference.`,
  }),
  enterFigure: { id: 'Isi angka baru', en: 'Enter the new figure' },
  carryOn: { id: 'Pakai angka lama dulu', en: 'Carry the last one on' },
  yearTitle: (year: number) => ({ id: `Tabel tahun pajak ${year}`, en: `Tables for tax year ${year}` }),
  yearBody: {
    id: 'Sebelum penggajian pertama tahun itu, pastikan TER, PTKP, iuran BPJS, dan upah minimum masih berlaku.',
    en: "Before the year's first run, check that TER, PTKP, BPJS rates and minimum wages are still current.",
  },
  confirmYear: (year: number) => ({ id: `Konfirmasi tabel ${year}`, en: `Confirm the ${year} tables` }),
  confirmed: { id: 'Tabel dikonfirmasi', en: 'Tables confirmed' },
} satisfies Texts;

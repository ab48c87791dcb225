import type { ImportKind } from '@cloud-hr/contract/imports';
import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  imports: { id: 'Impor data', en: 'Import data' },
  intro: {
    id: 'Pakai berkas Excel yang sudah ada. Anda melihat hasilnya dulu, sebelum ada yang disimpan.',
    en: 'Use the spreadsheets you already have. You see the result before anything is saved.',
  },
  movingIn: { id: 'Pindah ke Cloud HR', en: 'Moving in' },
  movingInHint: {
    id: 'Mulai dari atas, dan lewati yang tidak perlu.',
    en: 'Start at the top, and skip what you do not need.',
  },
  monthly: { id: 'Setiap bulan', en: 'Every month' },
  wayOut: { id: 'Bawa data Anda', en: 'Take your data with you' },
  exportHint: { id: 'Dapat disunting di Excel, lalu diimpor lagi', en: 'Edit it in Excel, and import it again' },
  archive: { id: 'Unduh semua data', en: 'Download all data' },
  archiveHint: { id: 'Seluruh catatan dan berkas perusahaan', en: "All of the company's records and files" },
  kinds: {
    employees: {
      id: 'Sekaligus membuat unit, jabatan, dan garis atasan',
      en: 'Also creates units, positions and reporting lines',
    },
    pay: {
      id: 'Gaji pokok, tunjangan, dan potongan tetap tiap orang',
      en: "Each person's base salary, allowances and standing deductions",
    },
    inputs: {
      id: 'Lembur, bonus, dan potongan untuk satu penggajian',
      en: 'Overtime, bonuses and deductions for one run',
    },
    leave: { id: 'Sisa cuti tiap orang saat pindah', en: 'The days that each person has left' },
    loans: { id: 'Kasbon dan pinjaman yang masih dicicil', en: 'Advances and loans that are still being repaid' },
    opening: {
      id: 'Agar pajak Desember dan bukti potong benar',
      en: "So that December's tax and the tax slip are right",
    },
    roster: { id: 'Sif dan hari libur per orang per tanggal', en: 'Shifts and days off, by person and date' },
    scans: {
      id: 'attlog.dat, atau laporan dari aplikasi mesin',
      en: "attlog.dat, or a report from the machine's software",
    },
    parallel: {
      id: 'Bandingkan gaji dari sistem lama dengan hitungan kami',
      en: "Compare the old system's payroll with ours",
    },
  } satisfies Record<ImportKind, Phrase>,
} satisfies Texts;

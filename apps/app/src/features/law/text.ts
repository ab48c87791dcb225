import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { formatDate, formatDateRange, type LocalDate } from '@cloud-hr/rules/time';

export const text = {
  legalTables: { id: 'Tabel peraturan', en: 'Legal tables' },
  minimumWages: { id: 'Upah minimum', en: 'Minimum wages' },
  table: { id: 'Tabel', en: 'Table' },
  figure: { id: 'Angka saat ini', en: 'Current figure' },
  source: { id: 'Dasar hukum', en: 'Source' },
  sourceHint: { id: 'Tampil pada rincian perhitungan di slip gaji.', en: "Shown in a payslip's working." },
  from: { id: 'Berlaku mulai', en: 'In force from' },
  fromHint: {
    id: 'Pajak dan BPJS memakai angka yang berlaku pada hari pertama setiap bulan.',
    en: "Tax and BPJS use the figure in force on a month's first day.",
  },
  to: { id: 'Berlaku sampai', en: 'In force until' },
  lastConfirmed: { id: 'Terakhir dicek', en: 'Last confirmed' },
  confirmedOn: (on: LocalDate) => ({
    id: `Terakhir dicek ${formatDate(on).id}`,
    en: `Last confirmed ${formatDate(on).en}`,
  }),
  yearConfirmed: (year: number, on: LocalDate, by: string) => ({
    id: `Tahun ${year} dikonfirmasi oleh ${by}, ${formatDate(on).id}`,
    en: `${year} was confirmed by ${by} on ${formatDate(on).en}`,
  }),
  dates: (from: LocalDate, to: LocalDate | null) =>
    to ? formatDateRange({ from, to }) : { id: `Mulai ${formatDate(from).id}`, en: `From ${formatDate(from).en}` },
  inForce: { id: 'Berlaku', en: 'In force' },
  noneInForce: { id: 'Tidak berlaku', en: 'None in force' },
  figureNeeded: { id: 'Perlu angka baru', en: 'Figure needed' },
  origins: {
    company: { id: 'Diubah perusahaan', en: 'Set by the company' },
    provisional: { id: 'Sementara', en: 'Provisional' },
  },
  change: { id: 'Ubah mulai tanggal tertentu', en: 'Change from a date' },
  changeEffect: {
    id: 'Slip gaji yang sudah dikunci tidak berubah. Selisih upah dan BPJS masuk ke penggajian berikutnya; selisih pajak diselesaikan pada masa pajak terakhir.',
    en: "Locked payslips stay as they are. A difference in pay or BPJS goes into the next run, and one in tax is settled in the year's last period.",
  },
  deleteEffect: {
    id: 'Angka yang berlaku sebelum perubahan ini akan dipakai kembali.',
    en: 'The figure that held before this change will apply again.',
  },
  blankMeans: (label: Phrase, blank: Phrase) => ({
    id: `${label.id} (kosong: ${blank.id.toLowerCase()})`,
    en: `${label.en} (blank: ${blank.en.toLowerCase()})`,
  }),
  addLine: { id: 'Tambah baris', en: 'Add a line' },
  insertLine: { id: 'Sisipkan baris di atas', en: 'Insert a line above' },
  line: (n: number) => ({ id: `baris ${n}`, en: `line ${n}` }),
} satisfies Texts;

import { groupDigits } from '@cloud-hr/rules/money';
import { refusal } from '../core';

export const importRefusals = {
  oldFormat: refusal(
    'imports.oldFormat',
    {
      id: 'Berkas ini berformat .xls lama atau dikunci dengan sandi. Buka di Excel, lalu simpan sebagai .xlsx tanpa sandi.',
      en: 'This is an old .xls file, or is locked with a password. Open it in Excel and save it as .xlsx with no password.',
    },
    { status: 415 },
  ),
  notASheet: refusal(
    'imports.notASheet',
    {
      id: 'Berkas ini rusak, atau bukan XLSX maupun CSV. Buka di Excel, lalu simpan sebagai .xlsx.',
      en: 'This file is damaged, or is neither XLSX nor CSV. Open it in Excel and save it as .xlsx.',
    },
    { status: 415 },
  ),
  notUtf8: refusal(
    'imports.notUtf8',
    {
      id: 'Ada huruf yang tidak terbaca, karena berkas ini bukan XLSX atau teks Unicode. Di Excel, pilih Simpan Sebagai, lalu .xlsx atau "CSV UTF-8".',
      en: 'Some letters cannot be read, as this file is neither XLSX nor Unicode text. In Excel, choose Save As, then .xlsx or "CSV UTF-8".',
    },
    { status: 415 },
  ),
  strayQuote: refusal('imports.strayQuote', ({ row }: { row: number }) => ({
    id: `Tanda kutip di baris ${row} tidak berpasangan, jadi batas kolomnya tidak jelas. Hapus tanda itu, atau unggah sebagai .xlsx.`,
    en: `A quotation mark in row ${row} has no partner, so its columns are unclear. Remove it, or upload the file as .xlsx.`,
  })),
  uncalculated: refusal('imports.uncalculated', {
    id: 'Ada rumus yang hasilnya belum tersimpan. Buka berkas ini di Excel, lalu simpan lagi.',
    en: 'Some formulas have no stored result. Open the file in Excel and save it again.',
  }),
  tooLarge: refusal(
    'imports.tooLarge',
    ({ megabytes, columns }: { megabytes: number; columns: number }) => ({
      id: `Isi berkas ini terlalu besar: batasnya ${megabytes} MB setelah dibuka dan ${columns} kolom. Salin tabelnya saja ke berkas baru, atau bagi menjadi beberapa berkas.`,
      en: `This file holds too much: the limits are ${megabytes} MB unpacked and ${columns} columns. Copy just the table into a new file, or split it.`,
    }),
    { status: 413 },
  ),
  tooManyRows: refusal(
    'imports.tooManyRows',
    ({ rows }: { rows: number }) => ({
      id: `Maksimal ${groupDigits(rows)} baris sekali impor. Bagi menjadi beberapa berkas.`,
      en: `At most ${groupDigits(rows)} rows can be imported at a time. Split the file.`,
    }),
    { status: 413 },
  ),
  empty: refusal('imports.empty', { id: 'Berkas ini kosong.', en: 'This file is empty.' }),
  noRun: refusal('imports.noRun', { id: 'Pilih penggajiannya.', en: 'Choose the payroll run.' }, { field: 'runId' }),
  noLeaveTypes: refusal('imports.noLeaveTypes', {
    id: 'Belum ada jenis cuti yang bersaldo. Tambahkan dulu di Pengaturan, Jenis cuti.',
    en: 'No leave type keeps a balance yet. Add one first under Settings, Leave types.',
  }),
  hasProblems: refusal('imports.hasProblems', {
    id: 'Berkas ini masih punya masalah atau pertanyaan. Tidak ada yang disimpan.',
    en: 'This file still has problems or open questions. Nothing was saved.',
  }),
  archiveBusy: refusal(
    'imports.archiveBusy',
    {
      id: 'Unduhan lain masih berjalan. Tunggu hingga selesai, lalu coba lagi.',
      en: 'Other downloads are still under way. Wait for them to finish, then try again.',
    },
    { status: 429 },
  ),
  outdated: refusal(
    'imports.outdated',
    {
      id: 'Data perusahaan berubah sejak pratinjau dibuat. Periksa pratinjau yang baru.',
      en: "The company's data has changed since the preview. Check the new preview.",
    },
    { status: 409 },
  ),
};

import { MAX_IMPORT_MEGABYTES, type ImportKind, type ImportStage, type RowCounts } from '@cloud-hr/contract/imports';
import { groupDigits } from '@cloud-hr/rules/money';
import { joinWordings, plural, type Phrase, type Texts } from '@cloud-hr/rules/text';

const rows = (count: number) => ({
  id: `${groupDigits(count)} baris`,
  en: `${groupDigits(count)} ${count === 1 ? 'row' : 'rows'}`,
});

const employees = (count: number) => `${groupDigits(count)} ${count === 1 ? 'employee' : 'employees'}`;

const counted = (count: number, outcome: Phrase) => count > 0 && joinWordings([groupDigits(count), outcome], ' ');

export const text = {
  title: ({ id, en }: Phrase) => ({ id: `Impor ${id.toLowerCase()}`, en: `Import ${en.toLowerCase()}` }),
  guides: {
    employees: {
      id: 'Satu baris per orang, dengan nama, NIK, jabatan, dan tanggal masuk. Nomor karyawan yang sudah ada akan diperbarui; sel kosong tidak mengubah apa pun.',
      en: 'One row for each person, with a name, NIK, position and join date. An employee number already on record is updated; a blank cell changes nothing.',
    },
    pay: {
      id: 'Satu baris per orang, dan satu kolom per komponen. Buat komponennya dulu di Pengaturan gaji.',
      en: 'One row for each person, and one column for each component. Create the components first under Payroll setup.',
    },
    inputs: {
      id: 'Satu baris per orang, dan satu kolom per komponen. Angka yang diisi, termasuk nol, menggantikan hasil hitungan.',
      en: 'One row for each person, and one column for each component. An amount, zero included, takes the place of the calculated one.',
    },
    leave: {
      id: 'Satu baris per orang, dengan sisa cuti, atau hak cuti dan yang sudah terpakai.',
      en: 'One row for each person, with the days left, or the entitlement and the days taken.',
    },
    loans: {
      id: 'Satu baris per pinjaman, dengan jumlah atau sisanya, dan cicilan per bulan.',
      en: 'One row for each loan, with its amount or balance, and the monthly instalment.',
    },
    opening: {
      id: 'Satu baris per orang per bulan. Bulan-bulan ini masuk ke hitungan pajak setahun dan bukti potong, dan tidak dibayar lagi.',
      en: "One row for each person and month. These months count toward the year's tax and the tax slip, and are never paid again.",
    },
    roster: {
      id: 'Satu baris per orang, dan satu kolom per tanggal, berisi nama sif dari jadwal kerja atau "Libur".',
      en: 'One row for each person and one column for each date, holding a shift from your schedules or "Off".',
    },
    scans: {
      id: 'PIN dicocokkan dengan data karyawan. Masuk dan pulang ditentukan dari sif, dan scan yang sudah pernah diimpor dilewati.',
      en: 'PINs are matched to employees. In and out are worked out from the shift, and scans imported before are passed over.',
    },
    parallel: {
      id: 'Unggah rekap gaji satu bulan dari sistem lama, satu baris per orang. Tidak ada yang disimpan, dikunci, atau dikirim ke karyawan.',
      en: "Upload one month's payroll from the old system, one row for each person. Nothing is saved, locked or shown to employees.",
    },
  } satisfies Record<ImportKind, Phrase>,
  bringYourOwn: { id: 'Unggah berkas Anda apa adanya', en: 'Upload your file as it is' },
  limits: (most: number) => ({
    id: `XLSX, CSV, atau teks; maksimal ${MAX_IMPORT_MEGABYTES} MB dan ${rows(most).id}`,
    en: `XLSX, CSV or text; up to ${MAX_IMPORT_MEGABYTES} MB and ${rows(most).en}`,
  }),
  chooseFile: { id: 'Pilih berkas', en: 'Choose a file' },
  otherFile: { id: 'Ganti berkas', en: 'Change the file' },
  correctedFile: { id: 'Unggah berkas perbaikan', en: 'Upload the corrected file' },
  answerFirst: (count: number) => ({
    id: `Jawab ${count} pertanyaan dulu`,
    en: `Answer ${plural(count, 'question')} first`,
  }),
  template: { id: 'Unduh templat', en: 'Download a template' },
  terms: {
    changesFrom: { id: 'Perubahan jabatan dan gaji berlaku mulai', en: 'Changes of job and salary apply from' },
    payFrom: { id: 'Berlaku mulai, jika berkas tidak menyebutnya', en: 'Effective from, unless the file says' },
    balancesOn: { id: 'Saldo per tanggal', en: 'Balances as of' },
    firstInstalment: { id: 'Mulai dipotong dari gaji', en: 'First taken from the pay for' },
    monthUnlessSaid: {
      id: 'Bulan dan tahun, jika berkas tidak menyebutnya',
      en: 'Month and year, unless the file says',
    },
    month: { id: 'Bulan gaji', en: 'Payroll month' },
    run: { id: 'Penggajian', en: 'Payroll run' },
    noRun: { id: 'Belum ada penggajian yang masih terbuka.', en: 'No payroll run is open.' },
    toPayroll: { id: 'Buka Penggajian', en: 'Open Payroll' },
  },
  uploading: { id: 'Mengunggah berkas…', en: 'Uploading the file…' },
  checkingHint: { id: 'Belum ada yang disimpan.', en: 'Nothing is saved yet.' },
  savingHint: {
    id: 'Semua baris tersimpan sekaligus, atau tidak sama sekali. Biarkan halaman ini terbuka untuk melihat hasilnya.',
    en: 'All the rows are saved together, or none is. Keep this page open to see the result.',
  },
  stages: {
    reading: { id: 'Membaca berkas…', en: 'Reading the file…' },
    checking: { id: 'Memeriksa baris…', en: 'Checking the rows…' },
    matching: { id: 'Mencocokkan dengan data perusahaan…', en: "Matching with the company's records…" },
    saving: { id: 'Menyimpan…', en: 'Saving…' },
  } satisfies Record<ImportStage, Phrase>,
  rows,
  questions: { id: 'Pertanyaan', en: 'Questions' },
  questionsHint: {
    id: 'Cukup dijawab di sini, tanpa mengubah berkas.',
    en: 'Answer them here. The file need not change.',
  },
  column: (letter: string, title: string) => ({
    id: `Kolom ${letter} ${title}`.trim(),
    en: `Column ${letter} ${title}`.trim(),
  }),
  blank: { id: 'kosong', en: 'blank' },
  confirm: { id: 'Benar', en: 'Confirm' },
  leftOut: { id: 'Tidak diimpor', en: 'Not imported' },
  columnsRead: (used: number, all: number) => ({
    id: `${used} dari ${all} kolom dibaca`,
    en: `${used} of ${all} columns are read`,
  }),
  columnsLeftOut: (titles: string) => ({ id: `Tidak diimpor: ${titles}`, en: `Not imported: ${titles}` }),
  readMonthFirst: { id: 'Tanggal dibaca bulan/tanggal/tahun', en: 'Dates are read as month/day/year' },
  readUpTo: (row: number) => ({ id: `Sampai baris ${groupDigits(row)}`, en: `Up to row ${groupDigits(row)}` }),
  matchColumns: { id: 'Cocokkan kolom', en: 'Match columns' },
  apply: { id: 'Terapkan', en: 'Apply' },
  sheet: { id: 'Lembar', en: 'Sheet' },
  headerRow: { id: 'Baris judul kolom', en: 'Header row' },
  lastRow: { id: 'Baris terakhir (opsional)', en: 'Last row (optional)' },
  dateOrder: { id: 'Urutan tanggal', en: 'Order of dates' },
  dateOrders: {
    dayFirst: { id: 'Tanggal/bulan/tahun', en: 'Day/month/year' },
    monthFirst: { id: 'Bulan/tanggal/tahun', en: 'Month/day/year' },
  },
  problems: { id: 'Masalah', en: 'Problems' },
  fixHint: {
    id: 'Perbaiki di berkas Anda, lalu unggah lagi. Belum ada yang disimpan.',
    en: 'Fix them in your file, then upload it again. Nothing has been saved.',
  },
  warningsHint: { id: 'Ini tidak menghalangi langkah berikutnya.', en: 'None of these stands in the way.' },
  downloadProblems: { id: 'Unduh', en: 'Download' },
  inRows: (list: string, more: number) => ({
    id: `Baris ${list}${more > 0 ? `, dan ${groupDigits(more)} lainnya` : ''}`,
    en: `Row ${list}${more > 0 ? `, and ${groupDigits(more)} more` : ''}`,
  }),
  preview: { id: 'Pratinjau', en: 'Preview' },
  soundRowsOnly: { id: 'Hanya baris yang sudah tidak bermasalah.', en: 'Only the rows that have no problem.' },
  downloadPreview: { id: 'Unduh semua', en: 'Download all' },
  firstOf: (shown: number, all: number) => ({
    id: `Menampilkan ${shown} pertama dari ${rows(all).id}.`,
    en: `Showing the first ${shown} of ${rows(all).en}.`,
  }),
  nothingNew: { id: 'Tidak ada yang baru atau berubah di berkas ini.', en: 'Nothing in this file is new or changed.' },
  saveRows: (count: number) => ({ id: `Impor ${rows(count).id}`, en: `Import ${rows(count).en}` }),
  save: { id: 'Impor', en: 'Import' },
  saved: { id: 'Impor selesai', en: 'The import is done' },
  summary: ({ added, changed, unchanged, skipped }: RowCounts) =>
    joinWordings([
      counted(added, { id: 'baru', en: 'new' }),
      counted(changed, { id: 'berubah', en: 'changed' }),
      counted(unchanged, { id: 'tidak berubah', en: 'unchanged' }),
      counted(skipped, { id: 'dilewati', en: 'skipped' }),
    ]),
  scansSummary: ({ added }: RowCounts) => ({
    id: `Catatan absen ditambahkan untuk ${groupDigits(added)} karyawan.`,
    en: `Clock records were added for ${employees(added)}.`,
  }),
  seeResult: { id: 'Lihat hasilnya', en: 'See the result' },
  reviewDays: { id: 'Tinjau hari yang belum lengkap', en: 'Review incomplete days' },
  importMore: { id: 'Impor data lain', en: 'Import something else' },
  uninvited: (count: number) => ({
    id: `${groupDigits(count)} karyawan siap diundang lewat e-mail atau SMS. Belum ada undangan yang dikirim.`,
    en: `${employees(count)} can now be invited by e-mail or SMS. No invitation has been sent to them yet.`,
  }),
  invite: { id: 'Undang semua', en: 'Invite them all' },
  inviteQuestion: {
    title: { id: 'Kirim undangan sekarang?', en: 'Send the invitations now?' },
    body: {
      id: 'Mereka akan langsung dapat masuk dan melihat datanya sendiri.',
      en: 'They can then sign in and see their own data at once.',
    },
    action: { id: 'Kirim', en: 'Send' },
  },
  invited: { id: 'Undangan dikirim', en: 'Invitations sent' },
} satisfies Texts;

import { groupDigits } from '@cloud-hr/rules/money';
import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  contents: { id: 'Isi unduhan', en: 'What it holds' },
  records: { id: 'Semua catatan, sebagai CSV', en: 'Every record, as CSV' },
  recordsHint: {
    id: 'Karyawan, absensi, pengajuan, gaji, pajak, pengembangan, penilaian, dan log audit',
    en: 'Employees, attendance, requests, payroll, tax, development, appraisals and the audit log',
  },
  files: { id: 'Semua berkas', en: 'Every file' },
  filesHint: {
    id: 'Dokumen, lampiran, foto absen, dan bukti potong',
    en: 'Documents, attachments, selfies and tax slips',
  },
  noSecrets: { id: 'Tanpa rahasia', en: 'No secrets' },
  noSecretsHint: {
    id: 'Kata sandi, kunci API, dan data pengenal wajah tidak ikut',
    en: 'Passwords, API keys and face templates are left out',
  },
  care: {
    id: 'Unduhan ini berisi gaji dan data pribadi semua orang, dan tidak terenkripsi. Simpan di tempat yang aman. Setiap unduhan tercatat di log audit.',
    en: "The download holds everyone's pay and personal data, and is not encrypted. Keep it somewhere safe. Each download is recorded in the audit log.",
  },
  download: { id: 'Unduh ZIP', en: 'Download the ZIP' },
  whole: { id: 'Semua data', en: 'All data' },
  part: (number: number, of: number) => ({ id: `Bagian ${number} dari ${of}`, en: `Part ${number} of ${of}` }),
  allRecords: { id: 'Semua catatan', en: 'All records' },
  size: (files: number, bytes: number) => ({
    id: `${groupDigits(files)} berkas, ${Math.ceil(bytes / 2 ** 20)} MB`,
    en: `${groupDigits(files)} ${files === 1 ? 'file' : 'files'}, ${Math.ceil(bytes / 2 ** 20)} MB`,
  }),
  patience: {
    id: 'Untuk perusahaan besar perlu beberapa menit, dan sebaiknya dari komputer.',
    en: 'For a large company this takes some minutes, and is best done on a computer.',
  },
  needsBoth: { id: 'Perlu kedua peran admin', en: 'This takes both admin roles' },
  needsBothHint: {
    id: 'Unduhan ini berisi data HR dan gaji, jadi hanya untuk Admin HR yang juga Admin Payroll.',
    en: 'The download holds HR and payroll data, so it is only for an HR Admin who is also a Payroll Admin.',
  },
} satisfies Texts;

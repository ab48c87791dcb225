import { formatRupiah, groupDigits, type Rupiah } from '@cloud-hr/rules/money';
import { plural, type Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';

export const text = {
  due: (date: LocalDate) => ({ id: `Bayar paling lambat ${formatDate(date).id}`, en: `Pay by ${formatDate(date).en}` }),
  contributions: { id: 'Iuran di slip', en: 'Contributions on payslips' },
  bill: { id: 'Tagihan BPJS', en: 'The BPJS bill' },
  billHint: {
    id: 'Iuran bulan ini saja, tanpa denda atau tunggakan.',
    en: "This month's contributions alone, without fines or arrears.",
  },
  enterBill: { id: 'Isi tagihan', en: 'Enter the bill' },
  editBill: { id: 'Ubah tagihan', en: 'Edit the bill' },
  explained: { id: 'Selisihnya persis sama dengan angka berikut:', en: 'The difference matches these exactly:' },
  suspects: {
    id: 'Tagihan tidak memuat nama. Periksa dahulu perubahan dari bulan lalu ini:',
    en: 'A bill names nobody. Check these changes on last month first:',
  },
  largestSuspects: (shown: number, count: number) => ({
    id: `Selisih ini mungkin berasal dari ${groupDigits(count)} orang. Ini ${shown} yang terbesar:`,
    en: `${groupDigits(count)} people may account for this. These are the ${shown} largest:`,
  }),
  noSuspects: {
    id: 'Tidak ada satu orang pun yang menjelaskan selisih ini. Bandingkan iuran per orang dengan rincian dari BPJS.',
    en: "No one person accounts for this. Compare the contributions by person with BPJS's own list.",
  },
  byPerson: { id: 'Iuran per orang', en: 'Contributions by person' },
  none: { id: 'Tidak ada iuran pada bulan ini', en: 'No contributions in this month' },
  noneHint: { id: 'Iuran diambil dari penggajian yang sudah dikunci.', en: 'They come from locked runs.' },
  wage: { id: 'Upah', en: 'Wage' },
  onWage: (wage: Rupiah) => ({
    id: `Dihitung dari upah ${formatRupiah(wage)}, dalam batas bawah dan atas setiap program.`,
    en: `Worked out on a wage of ${formatRupiah(wage)}, within each programme's floor and cap.`,
  }),
  programme: { id: 'Program', en: 'Programme' },
  payers: { employer: { id: 'Perusahaan', en: 'Employer' }, employee: { id: 'Karyawan', en: 'Employee' } },
  bothPayers: { id: 'Perusahaan + karyawan', en: 'Employer and employee' },
  payer: { id: 'Bagian', en: 'Share' },
  lists: {
    kesehatan: { id: 'Daftar peserta dan upah', en: 'Members and wages' },
    joiners: { id: 'Tenaga kerja baru', en: 'Joiners' },
    leavers: { id: 'Tenaga kerja keluar', en: 'Leavers' },
  },
  changes: (joiners: number, leavers: number) => ({
    id: `${groupDigits(joiners)} masuk, ${groupDigits(leavers)} keluar`,
    en: `${plural(joiners, 'joiner')}, ${plural(leavers, 'leaver')}`,
  }),
  untried: {
    kesehatan: {
      id: 'Daftar ini bukan templat e-Dabu dan belum pernah diuji di sana.',
      en: 'This list is not an e-Dabu template, and has not been tried there.',
    },
    ketenagakerjaan: {
      id: 'Berkas ini belum pernah diuji di SIPP. Lengkapi kolom yang kosong, seperti nama ibu kandung.',
      en: "These files have not been tried in SIPP. Fill in the blank columns, such as the mother's name.",
    },
  },
  sipp: { id: 'Templat upah SIPP', en: "SIPP's wage template" },
  sippHint: {
    id: 'Pilih berkas dari SIPP untuk diisi upah dan rapelnya',
    en: "Choose SIPP's file to have wages and back pay filled in",
  },
  filled: (count: number) => ({
    id: `Upah dan rapel ${groupDigits(count)} orang akan diisi.`,
    en: `Wages and back pay will be filled in for ${plural(count, 'person', 'people')}.`,
  }),
  onlyInSipp: { id: 'Ada di SIPP, tetapi tidak beriuran di sini', en: 'In SIPP, but with no contribution here' },
  onlyInPayroll: { id: 'Beriuran di sini, tetapi belum ada di SIPP', en: 'Contributing here, but not in SIPP' },
  inSipp: { id: 'Di SIPP', en: 'In SIPP' },
  inPayroll: { id: 'Di penggajian', en: 'In payroll' },
  downloadFilled: { id: 'Unduh yang sudah diisi', en: 'Download it filled in' },
} satisfies Texts;

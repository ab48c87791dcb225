import { groupDigits } from '@cloud-hr/rules/money';
import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { firstScreenText } from '../firstScreenText';

export const text = {
  run: { id: 'Penggajian', en: 'Run' },
  newRun: { id: 'Penggajian baru', en: 'New run' },
  noRuns: { id: 'Belum ada penggajian', en: 'No payroll runs yet' },
  noRunsHint: {
    id: 'Pilih bulannya, periksa hasil hitungannya, lalu kunci untuk menerbitkan slip gaji.',
    en: 'Choose a month, check the calculation, then lock it to publish the payslips.',
  },
  createFirstRun: { id: 'Buat penggajian pertama', en: 'Create first run' },
  allKinds: { id: 'Semua jenis', en: 'All kinds' },
  everyone: { id: 'Semua karyawan', en: 'All employees' },
  hasLeft: { id: 'Sudah keluar', en: 'Has left' },
  who: { id: 'Untuk', en: 'For' },
  kindHints: {
    regular: {
      id: 'Gaji, tunjangan, lembur, BPJS, dan hak karyawan yang keluar.',
      en: "Salary, allowances, overtime, BPJS and leavers' last pay.",
    },
    thr: {
      id: 'Menurut agama dan masa kerja, sekali setahun per orang.',
      en: 'By religion and service, once a year for each person.',
    },
    bonus: { id: 'Hanya membayar jumlah yang Anda isi.', en: 'Pays only the amounts that you enter.' },
    correction: {
      id: 'Membetulkan bulan yang sudah dikunci tanpa menunggu gaji berikutnya, juga bagi yang sudah keluar. Pilih bulan yang dikoreksi.',
      en: 'Puts a locked month right without waiting for the next pay, also for a leaver. Choose the month that it corrects.',
    },
  },
  modeHints: {
    auto: {
      id: 'Mengambil kehadiran, cuti, dan lembur secara otomatis.',
      en: 'Gathers attendance, leave and overtime by itself.',
    },
    manual: {
      id: 'Gaji dibayar penuh; lembur, ketidakhadiran, dan tunjangan harian Anda isi di tabel. BPJS, pajak, pinjaman, dan klaim tetap dihitung.',
      en: 'Pays salary in full, and you enter overtime, absence and daily pay in a grid. BPJS, tax, loans and claims are still calculated.',
    },
  },
  holiday: { id: 'Hari raya', en: 'Holiday' },
  ownHolidays: { id: 'Semua pada bulan ini dan berikutnya', en: 'All in this month and the next' },
  thrForEveryone: { id: 'Bayarkan untuk semua agama', en: 'Pay every religion at this holiday' },
  thrForEveryoneHint: {
    id: 'Hanya jika disepakati dalam perjanjian kerja atau peraturan perusahaan.',
    en: 'Only where the employment agreement or company rules say so.',
  },
  holidayOn: (date: LocalDate) => ({
    id: `Hari raya ${formatDate(date).id}`,
    en: `For the holiday of ${formatDate(date).en}`,
  }),
  payDateHints: {
    regular: { id: 'Kosongkan untuk tanggal gajian perusahaan.', en: "Leave it empty for the company's pay day." },
    thr: { id: 'Kosongkan untuk tenggat THR.', en: "Leave it empty for THR's deadline." },
    bonus: {
      id: 'Kosongkan untuk hari ini, atau tanggal gajian jika bulannya lain.',
      en: 'Leave it empty for today, or for pay day in another month.',
    },
    correction: { id: 'Kosongkan untuk hari ini.', en: 'Leave it empty for today.' },
  },
  startEntering: { id: 'Mulai dan isi jumlah', en: 'Start and enter amounts' },
  start: { id: 'Mulai dan hitung', en: 'Start and calculate' },
  awaitingApproval: { id: 'Menunggu persetujuan', en: 'Awaiting approval' },
  awaitingApprovalHint: {
    id: 'Penggajian dikunci begitu pengajuannya disetujui, dan tidak dapat diubah selama menunggu.',
    en: 'The run locks as soon as its request is approved, and cannot change meanwhile.',
  },
  seeRequest: { id: 'Lihat pengajuan', en: 'See the request' },
  calculating: { id: 'Sedang dihitung', en: 'Calculating' },
  progress: (done: number, total: number) => ({
    id: `${groupDigits(done)} dari ${groupDigits(total)} orang. Anda boleh meninggalkan halaman ini.`,
    en: `${groupDigits(done)} of ${groupDigits(total)} people. You can leave this screen.`,
  }),
  stalled: {
    id: 'Perhitungan terhenti sebelum selesai. Hitung lagi.',
    en: 'The calculation stopped before it finished. Calculate again.',
  },
  errors: (count: number) => ({ id: `${count} kesalahan`, en: plural(count, 'error') }),
  warnings: (count: number) => ({ id: `${count} peringatan`, en: plural(count, 'warning') }),
  blocked: (count: number) => ({
    id: `${count} slip memiliki kesalahan yang menghalangi penguncian. Perbaiki, lalu hitung ulang.`,
    en: `Errors on ${plural(count, 'payslip')} block the lock. Fix them, then recalculate.`,
  }),
  seeErrors: { id: 'Lihat kesalahan', en: 'See the errors' },
  december: {
    id: 'Desember menutup tahun pajak: PPh 21 adalah pajak setahun dikurangi yang sudah dipotong. Jumlahnya bisa lebih besar dari biasanya, atau dikembalikan.',
    en: "December settles the year: PPh 21 is the whole year's tax less what was withheld. It can be more than usual, or a refund.",
  },
  yearSettled: {
    id: 'Pajak setahun sudah dihitung, jadi formulir 1721-A1 dapat diterbitkan.',
    en: "The year's tax is settled, so form 1721-A1 can be issued.",
  },
  taxSlips: { id: 'Buka bukti potong', en: 'Open tax slips' },
  calculate: { id: 'Hitung', en: 'Calculate' },
  lockedBy: (name: string, at: Phrase) => ({ id: `Dikunci oleh ${name}, ${at.id}`, en: `Locked by ${name}, ${at.en}` }),
  calculatedAt: (at: Phrase) => ({ id: `Dihitung ${at.id}`, en: `Calculated ${at.en}` }),
  payOn: firstScreenText.payOn,
  payAndReport: { id: 'Bayar dan laporkan', en: 'Pay and report' },
  editRun: { id: 'Ubah tanggal bayar atau catatan', en: 'Edit pay date or note' },
  deleteEffect: {
    id: 'Hasil hitungan dan input manualnya ikut terhapus. Belum ada yang dibayar.',
    en: 'Its calculation and manual inputs go with it. Nothing has been paid.',
  },
  inputsUnsaved: { id: 'Ada input yang belum tersimpan.', en: 'Some inputs are not saved.' },
  checks: { id: 'Temuan', en: 'Checks' },
  inputs: { id: 'Input', en: 'Inputs' },
  components: { id: 'Komponen', en: 'Components' },
  thisRun: { id: 'Penggajian ini', en: 'This run' },
  lastMonth: { id: 'Bulan lalu', en: 'Last month' },
  change: { id: 'Selisih', en: 'Change' },
  changeOnLastMonth: { id: 'Dibanding bulan lalu', en: 'Change on last month' },
  causes: { id: 'Penyebab selisih', en: 'Causes of the change' },
  effectOnNet: { id: 'Pada gaji bersih', en: 'On net pay' },
  moreCauses: (count: number) => ({ id: `+${count} lainnya`, en: `+${count} more` }),
  bpjs: { id: 'Iuran BPJS', en: 'BPJS contributions' },
  bpjsShare: (amount: string) => ({ id: `Perusahaan ${amount}`, en: `Company ${amount}` }),
  taxedOn: (amount: string) => ({ id: `Bruto pajak ${amount}`, en: `Taxable gross ${amount}` }),
  refunded: { id: 'Dikembalikan kepada karyawan', en: 'Refunded to employees' },
  grossOf: (amount: string) => ({
    id: `Bruto ${amount} + iuran − hari tak dibayar`,
    en: `Gross ${amount} + benefits − unpaid days`,
  }),
  notCalculated: { id: 'Belum dihitung', en: 'Not calculated yet' },
  notFinished: {
    id: 'Slip gaji tampil setelah perhitungan selesai',
    en: 'The payslips appear when the calculation ends',
  },
  notCalculatedHint: { id: 'Tekan Hitung untuk melihat slip gajinya.', en: 'Press Calculate to see the payslips.' },
  nobody: { id: 'Belum ada yang dibayar', en: 'Nobody to pay yet' },
  nobodyHints: {
    regular: {
      id: 'Belum ada karyawan pada bulan ini, atau semuanya sudah digaji.',
      en: 'Nobody was employed in this month, or everyone is already paid for it.',
    },
    thr: {
      id: 'Tidak ada yang berhak atas THR di sini: hari rayanya lain, agamanya belum diisi, atau THR tahun ini sudah dibayar.',
      en: "Nobody is due THR here: their holiday is another, their religion is not entered, or this year's is paid.",
    },
    bonus: { id: 'Ketik, tempel, atau impor bonus setiap orang.', en: "Type, paste or import each person's bonus." },
    correction: {
      id: 'Tidak ada data yang berubah sejak bulan ini dikunci. Perbaiki datanya lalu hitung ulang, atau isi sendiri selisihnya.',
      en: 'Nothing has changed since this month was locked. Put the records right and recalculate, or enter the differences yourself.',
    },
  },
  openEmployees: { id: 'Buka daftar karyawan', en: 'Open the employee list' },
  enterAmounts: { id: 'Isi jumlah', en: 'Enter amounts' },
  error: { id: 'Kesalahan', en: 'Error' },
  warning: { id: 'Peringatan', en: 'Warning' },
  finding: { id: 'Temuan', en: 'Finding' },
  allFindings: { id: 'Semua temuan', en: 'All findings' },
  allClear: { id: 'Tidak ada temuan pada slip', en: 'Nothing found on any payslip' },
  open: { id: 'Buka', en: 'Open' },
  openPayslip: { id: 'Buka slip gaji', en: 'Open the payslip' },
} satisfies Texts;

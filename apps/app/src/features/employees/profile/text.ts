import { joinWordings, plural, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';

export const text = {
  profile: { id: 'Profil', en: 'Profile' },
  tabs: {
    personal: { id: 'Pribadi', en: 'Personal' },
    job: { id: 'Pekerjaan', en: 'Job' },
    pay: { id: 'Gaji', en: 'Pay' },
    bank: { id: 'Bank', en: 'Bank' },
    tax: { id: 'Pajak dan BPJS', en: 'Tax and BPJS' },
    documents: { id: 'Dokumen', en: 'Documents' },
    history: { id: 'Riwayat', en: 'History' },
  },
  auditLog: { id: 'Log audit', en: 'Audit log' },
  deleteEffect: {
    id: 'Hanya untuk data yang salah input. Profil, dokumen, riwayat, dan akses masuknya terhapus selamanya. Untuk karyawan yang keluar, pilih "Akhiri masa kerja".',
    en: 'This is only for a record entered by mistake. The profile, documents, history and sign-in go for good. For someone who is leaving, choose "End employment".',
  },

  personal: { id: 'Data pribadi', en: 'Personal data' },
  contact: { id: 'Kontak', en: 'Contact details' },
  reach: (name: string) => ({ id: `Hubungi ${name}`, en: `Contact ${name}` }),
  editContact: { id: 'Ubah kontak', en: 'Edit contact details' },
  noDependants: { id: 'Belum ada anggota keluarga yang dicatat.', en: 'No family member is recorded.' },
  signIn: { id: 'Akses aplikasi', en: 'App access' },
  notInvited: {
    id: 'Belum diundang, jadi belum dapat absen atau melihat slip gaji.',
    en: 'Not invited yet, so cannot clock or see payslips.',
  },
  invite: { id: 'Undang', en: 'Invite' },
  inviteAgain: { id: 'Kirim ulang undangan', en: 'Resend invitation' },
  invited: { id: 'Undangan dikirim', en: 'Invitation sent' },
  correctAddress: { id: 'Perbaiki', en: 'Correct' },
  emailOrPhone: { id: 'E-mail atau nomor HP', en: 'E-mail or mobile number' },
  addressHint: {
    id: 'Pemilik alamat ini akan dapat melihat data pribadi dan slip gaji karyawan ini.',
    en: "Whoever owns this address will see this employee's personal data and payslips.",
  },
  oldAddress: (address: string) => ({
    id: `${address} langsung kehilangan akses sebagai karyawan ini. Peran admin tidak ikut pindah; atur di Pengaturan.`,
    en: `${address} stops signing in as this employee at once. Admin roles do not move; change them in Settings.`,
  }),

  job: { id: 'Jabatan saat ini', en: 'Current job' },
  lastJob: { id: 'Jabatan terakhir', en: 'Last job' },
  employment: { id: 'Kepegawaian', en: 'Employment' },
  otherEmployments: { id: 'Masa kerja lain di sini', en: 'Other employments here' },
  service: { id: 'Masa kerja', en: 'Length of service' },
  lengthOfService(total: number) {
    const [years, months] = [Math.floor(total / 12), total % 12];
    if (total === 0) return { id: 'Belum sebulan', en: 'Under a month' };
    return joinWordings(
      [
        years > 0 && { id: `${years} tahun`, en: plural(years, 'year') },
        months > 0 && { id: `${months} bulan`, en: plural(months, 'month') },
      ],
      ' ',
    );
  },
  writeTo: (address: string) => ({ id: `Kirim e-mail ke ${address}`, en: `Write to ${address}` }),
  call: (number: string) => ({ id: `Telepon ${number}`, en: `Call ${number}` }),
  seeHistory: { id: 'Lihat riwayat', en: 'See history' },
  elsewhere: { id: 'Catatan lainnya', en: 'Other records' },
  links: {
    attendance: { id: 'Kehadiran', en: 'Attendance' },
    leave: { id: 'Saldo cuti', en: 'Leave balance' },
    requests: { id: 'Pengajuan', en: 'Requests' },
    development: { id: 'Pengembangan', en: 'Development' },
    appraisals: { id: 'Penilaian', en: 'Appraisals' },
    payslips: { id: 'Slip gaji', en: 'Payslips' },
    reports: { id: 'Bawahan langsung', en: 'Direct reports' },
  },
  contract: { id: 'Kontrak (PKWT)', en: 'Contract (PKWT)' },
  noTerms: { id: 'Masa kontrak belum dicatat.', en: 'No term is recorded.' },
  addTerm: { id: 'Catat kontrak', en: 'Add term' },
  extendContract: { id: 'Perpanjang kontrak', en: 'Extend the contract' },
  makePermanent: { id: 'Angkat jadi karyawan tetap', en: 'Make permanent' },
  letEnd: { id: 'Akhiri sesuai kontrak', en: 'End with the term' },
  needsDecision: {
    id: 'Masa kerja tidak berakhir sendiri bersama kontrak. Perpanjang, angkat jadi karyawan tetap, atau akhiri.',
    en: 'The employment does not end by itself with the term. Extend it, make it permanent or end it.',
  },
  extend: { id: 'Perpanjang', en: 'Extend' },
  termName: (place: number) =>
    place === 0
      ? { id: 'Kontrak pertama', en: 'First term' }
      : { id: `Perpanjangan ke-${place}`, en: `Extension ${place}` },
  termOf: (dates: Phrase) => ({ id: `kontrak ${dates.id}`, en: `the term of ${dates.en}` }),
  deleteTermEffect: {
    id: 'Pengingat dan uang kompensasi untuk masa ini ikut hilang.',
    en: 'The reminder and the compensation for this term go with it.',
  },
  compensationHint: {
    id: 'Uang kompensasi PKWT dihitung pada penggajian bulan berakhirnya.',
    en: "PKWT compensation is worked out in that month's payroll.",
  },

  pay: { id: 'Upah', en: 'Wage' },
  changeSalary: { id: 'Ubah gaji pokok', en: 'Change base salary' },
  bank: { id: 'Rekening gaji', en: 'Salary account' },
  bankIsWatched: {
    id: 'Setiap perubahan dicatat dan diberitahukan kepada karyawan.',
    en: 'Every change is logged, and the employee is told of it.',
  },
  askHr: { id: 'Hubungi HR untuk mengubahnya.', en: 'Ask HR to change this.' },
  tax: { id: 'PPh 21', en: 'Income tax (PPh 21)' },
  until: (month: Period) => ({ id: `Sampai ${formatPeriod(month).id}`, en: `Until ${formatPeriod(month).en}` }),
  nikIsNpwp: { id: 'Memakai NIK', en: 'Uses the NIK' },
  bpjs: { id: 'BPJS', en: 'BPJS' },
  joined: { id: 'Ikut', en: 'Enrolled' },
  notJoined: { id: 'Tidak ikut', en: 'Not enrolled' },
  ptkpRule: {
    id: 'Keadaan pada 1 Januari berlaku sepanjang tahun pajak.',
    en: 'The status on 1 January holds for the whole tax year.',
  },
  changePtkp: { id: 'Ubah status', en: 'Change' },
  taxYear: { id: 'Mulai tahun pajak', en: 'From tax year' },
  taxYearHint: {
    id: 'Pernikahan atau kelahiran tahun ini berlaku mulai tahun depan. Pilih tahun ini hanya untuk keadaan per 1 Januari.',
    en: 'A marriage or birth this year counts from next year. Choose this year only for how things stood on 1 January.',
  },
  fromYear: (year: number) => ({ id: `Sejak ${year}`, en: `From ${year}` }),
  ptkpFrom: (status: string, year: number) => ({
    id: `status ${status} sejak ${year}`,
    en: `the status ${status} from ${year}`,
  }),
  deletePtkpEffect: {
    id: 'Status dari tahun terdekat sebelumnya akan dipakai.',
    en: 'The status of the nearest earlier year will apply instead.',
  },
} satisfies Texts;

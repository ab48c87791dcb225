import { joinWordings, plural, type Phrase, type Texts, type Wording } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';

export const text = {
  recordMovement: { id: 'Catat pergerakan', en: 'Record movement' },
  transfer: { id: 'Pindah ke perusahaan grup', en: 'Transfer to sister company' },
  end: { id: 'Akhiri masa kerja', en: 'End employment' },
  endNamed: (name: string) => ({ id: `Akhiri masa kerja ${name}?`, en: `End the employment of ${name}?` }),
  rehire: { id: 'Pekerjakan kembali', en: 'Rehire' },
  correctHire: { id: 'Koreksi data awal', en: 'Correct the hire' },
  record: { id: 'Catat', en: 'Record' },
  sendForApproval: { id: 'Ajukan persetujuan', en: 'Send for approval' },
  recorded: { id: 'Pergerakan dicatat', en: 'Movement recorded' },
  sent: { id: 'Diajukan untuk persetujuan', en: 'Sent for approval' },
  saveDraft: { id: 'Simpan sebagai draf', en: 'Save as draft' },
  reviewDraft: { id: 'Tinjau draf', en: 'Review draft' },
  deleteDraftEffect: { id: 'Draf ini tidak akan pernah berlaku.', en: 'This draft will never take effect.' },
  draftOf: (title: Phrase) => ({ id: `draf "${title.id}"`, en: `the draft "${title.en}"` }),
  draftBy: (name: string) => ({ id: `Draf oleh ${name}`, en: `Drafted by ${name}` }),
  pending: { id: 'Menunggu persetujuan', en: 'Awaiting approval' },
  upcoming: { id: 'Belum berlaku', en: 'Upcoming' },
  seeRequest: { id: 'Lihat pengajuan', en: 'See request' },
  lastDay: (day: LocalDate) => ({ id: `Hari terakhir ${formatDate(day).id}`, en: `Last day ${formatDate(day).en}` }),
  withdraw: { id: 'Batalkan pergerakan', en: 'Withdraw' },
  withdrawn: { id: 'Pergerakan dibatalkan', en: 'Movement withdrawn' },
  withdrawNamed: (title: Phrase) => ({ id: `Batalkan "${title.id}"?`, en: `Withdraw "${title.en}"?` }),
  withdrawEffect: {
    id: 'Pergerakan ini tidak jadi berlaku dan hilang dari riwayat.',
    en: 'It will not take effect, and leaves the history.',
  },
  withdrawTransferEffect: {
    id: 'Karyawan tetap bekerja di sini, dan datanya di perusahaan tujuan dihapus.',
    en: 'The employee stays here, and their record at the sister company is deleted.',
  },

  kind: { id: 'Jenis pergerakan', en: 'Kind of movement' },
  newPosition: { id: 'Jabatan baru', en: 'New position' },
  newManager: { id: 'Atasan baru', en: 'New manager' },
  noManager: { id: 'Tanpa atasan', en: 'No manager' },
  newSalary: { id: 'Gaji pokok baru', en: 'New base salary' },
  unchanged: { id: 'Tidak berubah', en: 'No change' },
  now: (value: Wording) => joinWordings([{ id: 'Saat ini:', en: 'Now:' }, value], ' '),
  upBy: (percent: Phrase) => ({ id: `naik ${percent.id}%`, en: `up ${percent.en}%` }),
  downBy: (percent: Phrase) => ({ id: `turun ${percent.id}%`, en: `down ${percent.en}%` }),
  noteHint: {
    id: 'Misalnya nomor SK. Hanya terlihat oleh admin.',
    en: 'Such as the number of the decision letter. Only admins see it.',
  },
  backdated: {
    id: 'Begitu dicatat atau disetujui, ini langsung berlaku dan tidak dapat dibatalkan. Selisih untuk bulan yang sudah dikunci masuk ke penggajian berikutnya.',
    en: 'Once it is recorded or approved, this takes effect at once and cannot be withdrawn. Any difference for a locked month goes into the next payroll.',
  },
  mistypedSalary: {
    id: 'Jika gaji awalnya salah ketik, pakai "Koreksi data awal" di Riwayat.',
    en: 'If the first salary was mistyped, use "Correct the hire" under History.',
  },
  hireHint: {
    id: 'Untuk salah input saat karyawan ditambahkan. Isi hanya yang keliru; koreksi berlaku sejak hari pertama.',
    en: 'For a slip made when the employee was added. Fill in only what was wrong; it applies from the first day.',
  },
  leavingEffect: {
    id: 'Setelah hari terakhir, ia hanya dapat membuka slip gaji dan bukti potongnya. Ini dapat dibatalkan sampai gaji terakhirnya dikunci.',
    en: 'After the last day they can open only their payslips and tax slips. This can be withdrawn until their last pay is locked.',
  },
  leftEffect: {
    id: 'Hari terakhir sudah lewat: aksesnya langsung berakhir, kecuali slip gaji dan bukti potong. Ini dapat dibatalkan sampai gaji terakhirnya dikunci.',
    en: 'The last day has passed: their access ends at once, but for payslips and tax slips. This can be withdrawn until their last pay is locked.',
  },
  reportsGoTo: (count: number) => ({
    id: `Atasan baru bagi ${count} bawahan langsungnya`,
    en: `New manager for their ${plural(count, 'direct report')}`,
  }),
  decideLater: { id: 'Tentukan nanti', en: 'Decide later' },
  reasonHint: { id: 'Menentukan pesangon dalam gaji terakhirnya.', en: 'Sets the severance in their last pay.' },

  company: { id: 'Perusahaan tujuan', en: 'New company' },
  firstDay: { id: 'Hari pertama', en: 'First day' },
  headOffice: { id: 'Di kantor pusat', en: 'At the head office' },
  numberHint: { id: 'Kosongkan untuk memakai nomor berikutnya.', en: 'Leave it empty to take the next number.' },
  transferEffect: {
    id: 'Masa kerja di sini berakhir sehari sebelumnya. Akses masuk, data pribadi, dokumen, masa kerja, tunjangan, saldo cuti, dan pinjaman ikut pindah.',
    en: 'The employment here ends the day before. Sign-in, personal data, documents, service date, allowances, leave and loans go along.',
  },
  rehireEffect: {
    id: 'Ini membuka masa kerja baru dengan akses masuk, data pribadi, dan dokumen yang sama. Tunjangan dan potongan perlu ditetapkan lagi.',
    en: 'This opens a new employment with the same sign-in, personal data and documents. Allowances and deductions must be set again.',
  },
  keepsService: (day: LocalDate) => ({
    id: `Hitung masa kerja sejak ${formatDate(day).id}`,
    en: `Count service from ${formatDate(day).en}`,
  }),
} satisfies Texts;

import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  add: { id: 'Tambah karyawan', en: 'Add employee' },
  added: { id: 'Karyawan ditambahkan', en: 'Employee added' },
  lastAdded: (name: string) => ({
    id: `${name} sudah ditambahkan. Data pekerjaannya dipakai lagi di bawah.`,
    en: `${name} is added. Their job is filled in again below.`,
  }),
  openProfile: { id: 'Buka profil', en: 'Open profile' },
  personal: { id: 'Data pribadi', en: 'Personal data' },
  job: { id: 'Pekerjaan', en: 'Job' },
  payAndTax: { id: 'Gaji dan pajak', en: 'Pay and tax' },
  bank: { id: 'Rekening gaji', en: 'Salary account' },
  restInProfile: {
    id: 'Keluarga, dokumen, nomor BPJS, dan pengaturan lain dapat dilengkapi di profil.',
    en: 'Family, documents, BPJS numbers and other settings can be added on the profile.',
  },
  invite: { id: 'Undang untuk masuk ke aplikasi', en: 'Invite them to sign in' },
  inviteHint: { id: 'Lewat e-mail, atau SMS jika tidak ada e-mail.', en: 'By e-mail, or by SMS if they have none.' },
  nameHint: { id: 'Sesuai KTP atau paspor. Satu kata pun boleh.', en: 'As on the KTP or passport. One word is fine.' },
  religionHint: { id: 'Menentukan hari raya untuk THR.', en: 'Sets the holiday for THR.' },
  notStated: { id: 'Belum diisi', en: 'Not stated' },
  nikHeld: (name: string, number: string) => ({
    id: `NIK ini sudah tercatat pada ${name} (${number}).`,
    en: `${name} (${number}) already has this NIK.`,
  }),
  nikOfLeaver: (name: string) => ({
    id: `NIK ini milik ${name}, yang pernah bekerja di sini. Pekerjakan kembali dari profilnya agar riwayatnya bersambung.`,
    en: `This is the NIK of ${name}, who worked here before. Rehire them from their profile, to keep their history together.`,
  }),
  noManager: { id: 'Tanpa atasan', en: 'No manager' },
  noPositions: {
    id: 'Setiap karyawan memegang jabatan di sebuah unit, dan perusahaan ini belum punya jabatan.',
    en: 'Every employee holds a position in a unit, and this company has no position yet.',
  },
  firstPosition: { id: 'Buat jabatan pertama', en: 'Create first position' },
  newPosition: { id: 'Buat jabatan', en: 'Create a position' },
  ptkpHint: { id: 'Menurut keadaan pada 1 Januari.', en: 'As things stood on 1 January.' },
  npwpHint: { id: 'Kosongkan jika NIK dipakai sebagai NPWP.', en: 'Leave it empty if the NIK serves as the NPWP.' },
  byWorkerType: { id: 'Ikuti status kerja', en: 'Follow the worker type' },
  treatyHint: {
    id: 'Jika ada surat keterangan domisili.',
    en: 'If they hold a certificate of domicile.',
  },
  neededForBp26: { id: 'Diperlukan untuk berkas BP26.', en: 'The BP26 file needs it.' },
  byNationality: { id: 'Sama dengan kewarganegaraan', en: 'Same as their nationality' },
  firstOpenMonth: { id: 'Bulan pertama yang belum dikunci', en: 'The first month that is not locked' },
  monthAsSaved: { id: 'Tidak diubah', en: 'As already saved' },
  endsTaxYear: {
    id: 'Bulan terakhirnya sebagai pegawai tetap menjadi masa pajak terakhir: pajak setahun dihitung ulang dan 1721-A1 terbit. Jika bulan itu sudah dikunci, Admin Payroll diminta membuat penggajian koreksi.',
    en: "Their last month as a permanent employee settles the year's tax and gets a 1721-A1. If that month is already locked, the Payroll Admin is asked to make a correction run.",
  },
  noBank: { id: 'Tanpa rekening', en: 'No account' },
  holderHint: { id: 'Isi jika berbeda dari nama karyawan.', en: "Only if it differs from the employee's name." },
  serviceHint: { id: 'Dipakai untuk cuti, THR, dan pesangon.', en: 'Used for leave, THR and severance.' },
  mustClockHint: {
    id: 'Hari kerja tanpa absen dihitung mangkir.',
    en: 'A working day without a clock counts as an absence.',
  },
  payBasisHint: {
    id: 'Angka gaji pokok tidak ikut dikonversi. Ubah hanya untuk memperbaiki salah input, sebelum gaji pertama dikunci.',
    en: 'The base salary is not converted with it. Change it only to correct a mistake, before the first pay is locked.',
  },
  overtimeHint: {
    id: 'Untuk jabatan tinggi yang disebut dalam perjanjian kerja atau peraturan perusahaan.',
    en: 'For a senior post that the contract or the company rules name.',
  },
  extraMembersHint: {
    id: 'Anak keempat dan seterusnya, orang tua, atau mertua yang ikut BPJS Kesehatan atas biaya karyawan.',
    en: "A fourth or later child, a parent or a parent-in-law in BPJS Kesehatan at the employee's cost.",
  },
  enrolmentHint: {
    id: 'Centang berlaku untuk seluruh masa kerja. Untuk mulai atau berhenti di tengahnya, atur bulannya.',
    en: 'A tick holds for the whole employment. To start or stop part-way, set the months.',
  },
  limitMonths: { id: 'Atur bulan iuran pertama dan terakhir', en: 'Set first and last contribution months' },
  firstMonth: { id: 'Bulan pertama', en: 'First month' },
  lastMonth: { id: 'Bulan terakhir', en: 'Last month' },
  fromJoining: { id: 'Sejak masuk', en: 'From joining' },
  untilLeaving: { id: 'Sampai keluar', en: 'Until leaving' },
  addDependant: { id: 'Tambah anggota keluarga', en: 'Add a family member' },
  removeDependant: (place: number) => ({
    id: `Hapus anggota keluarga ke-${place}`,
    en: `Remove family member ${place}`,
  }),
  familyHint: {
    id: 'Daftar ini tidak mengubah status PTKP atau iuran BPJS. Keduanya diatur di Pajak dan BPJS.',
    en: 'This list changes neither PTKP status nor BPJS contributions. Both are set under Tax and BPJS.',
  },
} satisfies Texts;

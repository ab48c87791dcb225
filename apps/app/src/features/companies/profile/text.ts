import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Profil perusahaan', en: 'Company profile' },
  profile: { id: 'Profil', en: 'Profile' },
  edit: { id: 'Ubah profil', en: 'Edit profile' },
  group: { id: 'Grup', en: 'Group' },
  identity: { id: 'Identitas', en: 'Identity' },
  identityHint: { id: 'Tercetak di kepala slip gaji.', en: 'Printed at the head of each payslip.' },
  tax: { id: 'Pajak', en: 'Tax' },
  taxHint: { id: 'Dipakai di bukti potong dan berkas Coretax.', en: 'Used on tax slips and in Coretax files.' },
  nitkuHint: {
    id: 'NPWP 16 digit (awali dengan 0 jika 15), lalu 000000.',
    en: 'The 16-digit NPWP (put 0 before one of 15), then 000000.',
  },
  bpjsHint: { id: 'Dipakai untuk iuran dan berkas BPJS.', en: 'Used for contributions and BPJS files.' },
  riskClassHint: {
    id: 'Ditetapkan oleh BPJS Ketenagakerjaan. Berlaku untuk penggajian yang belum dikunci.',
    en: 'BPJS Ketenagakerjaan assigns it. It applies to every run that is not yet locked.',
  },
  logo: { id: 'Logo', en: 'Logo' },
  addLogo: { id: 'Unggah logo', en: 'Upload a logo' },
  changeLogo: { id: 'Ganti logo', en: 'Change the logo' },
  removeLogoEffect: { id: 'Slip gaji akan dicetak tanpa logo.', en: 'Payslips will be printed without a logo.' },
  showSetup: { id: 'Tampilkan panduan awal', en: 'Show the set-up checklist' },
  companies: { id: 'Perusahaan', en: 'Companies' },
  company: { id: 'Perusahaan', en: 'Company' },
  headOffice: { id: 'Kantor pusat', en: 'Head office' },
  locations: { id: 'Lokasi', en: 'Locations' },
  headcount: { id: 'Karyawan', en: 'Employees' },
  joiners: { id: 'Masuk bulan ini', en: 'Joiners this month' },
  leavers: { id: 'Keluar bulan ini', en: 'Leavers this month' },
  groupHint: {
    id: 'Hanya perusahaan tempat Anda menjadi admin yang tampil. Pilih satu untuk bekerja di sana.',
    en: 'Only companies in which you are an admin are shown. Choose one to work in it.',
  },
  standsAlone: { id: 'Perusahaan ini berdiri sendiri', en: 'This company stands alone' },
  standsAloneHint: {
    id: 'Dalam satu grup, karyawan dapat pindah antarperusahaan dengan masa kerja, cuti, pinjaman, dan pajaknya.',
    en: 'Within a group, employees can transfer between companies with their service, leave, loans and tax.',
  },
  addCompany: { id: 'Tambah perusahaan', en: 'Add a company' },
  joinGroup: { id: 'Gabung ke grup', en: 'Join a group' },
  leaveGroup: {
    title: { id: 'Keluar dari grup?', en: 'Leave the group?' },
    body: {
      id: 'Karyawan tidak dapat lagi dipindahkan antara perusahaan ini dan anggota grup lainnya. Semua data tetap ada.',
      en: 'Employees can no longer transfer between this company and the others. All records stay.',
    },
    action: { id: 'Keluar dari grup', en: 'Leave the group' },
  },
} satisfies Texts;

import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Menuju penggajian pertama', en: 'On the way to your first payroll' },
  progress: (done: number, all: number) => ({
    id: `${done} dari ${all} langkah selesai`,
    en: `${done} of ${all} steps done`,
  }),
  hide: { id: 'Sembunyikan', en: 'Hide' },
  hidden: {
    id: 'Panduan dapat ditampilkan lagi dari Profil perusahaan.',
    en: 'You can bring the checklist back from the company profile.',
  },
  done: { id: 'Selesai', en: 'Done' },
  next: { id: 'Berikutnya', en: 'Next' },
  optional: { id: 'Opsional', en: 'Optional' },
  steps: {
    profile: {
      title: { id: 'Lengkapi profil perusahaan', en: 'Complete the company profile' },
      detail: { id: 'Alamat, NPWP, dan penanda tangan bukti potong', en: 'Address, NPWP and the signer of tax slips' },
    },
    organization: {
      title: { id: 'Buat unit dan jabatan', en: 'Create units and positions' },
      detail: { id: 'Satu unit dan satu jabatan sudah cukup', en: 'One of each is enough to start' },
    },
    employees: {
      title: { id: 'Masukkan karyawan', en: 'Add your employees' },
      detail: { id: 'Satu per satu, atau impor dari Excel', en: 'One by one, or imported from Excel' },
    },
    schedule: {
      title: { id: 'Tetapkan jadwal kerja', en: 'Assign a work schedule' },
      detail: { id: 'Tanpa ini: Senin–Jumat, 08.00–17.00', en: 'Until then: Monday to Friday, 08.00–17.00' },
    },
    leave: {
      title: { id: 'Siapkan jenis cuti', en: 'Set up leave types' },
      detail: { id: 'Set standar Indonesia, dalam satu klik', en: 'The Indonesian standard set takes one click' },
    },
    attendance: {
      title: { id: 'Mulai absensi', en: 'Start attendance' },
      detail: { id: 'Tanpa ini, semua orang dibayar penuh', en: 'Until then, everyone is paid in full' },
    },
    components: {
      title: { id: 'Tambahkan tunjangan dan potongan', en: 'Add allowances and deductions' },
      detail: { id: 'Gaji pokok, BPJS, dan PPh 21 sudah otomatis', en: 'Base pay, BPJS and PPh 21 are automatic' },
    },
    payroll: {
      title: { id: 'Jalankan penggajian pertama', en: 'Run your first payroll' },
      detail: { id: 'Hitung, periksa, lalu kunci', en: 'Calculate, check, then lock' },
    },
  },
} satisfies Texts;

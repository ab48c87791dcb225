import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Pengguna dan peran', en: 'Users and roles' },
  subtitle: { id: 'Perubahan langsung berlaku.', en: 'Changes take effect at once.' },
  invite: { id: 'Undang pengguna', en: 'Invite user' },
  send: { id: 'Kirim undangan', en: 'Send invitation' },
  invited: { id: 'Undangan dikirim', en: 'Invitation sent' },
  inviteHint: {
    id: 'Karyawan diundang dari data karyawannya, lalu diberi peran di daftar ini.',
    en: 'Employees are invited from their own record, and then given roles in this list.',
  },
  allRoles: { id: 'Semua peran', en: 'All roles' },
  you: (name: string) => ({ id: `${name} (Anda)`, en: `${name} (you)` }),
  changeRoles: { id: 'Ubah peran', en: 'Change roles' },
  rolesOf: (name: string) => ({ id: `Peran ${name}`, en: `Roles of ${name}` }),
  abilities: {
    manager: {
      id: 'Menyetujui dan menilai timnya, tanpa melihat gaji. Otomatis bagi atasan dan kepala unit.',
      en: 'Approves and appraises their team, and sees no pay. Automatic for anyone with reports or a unit.',
    },
    hrAdmin: {
      id: 'Mengelola karyawan, organisasi, jadwal, aturan, dan pengguna. Melihat gaji pokok.',
      en: 'Manages employees, organization, schedules, rules and users. Sees salaries.',
    },
    payrollAdmin: {
      id: 'Menjalankan penggajian, pinjaman, dan pajak. Melihat semua slip gaji.',
      en: 'Runs payroll, loans and tax. Sees every payslip.',
    },
  },
  givingUpAdmin: {
    id: 'Tanpa peran Admin HR, Anda tidak dapat membuka halaman ini lagi.',
    en: 'Without the HR Admin role you cannot open this screen again.',
  },
  remove: { id: 'Cabut akses', en: 'Remove access' },
  removed: { id: 'Akses dicabut', en: 'Access removed' },
  removeNamed: (name: string) => ({ id: `Cabut akses ${name}?`, en: `Remove ${name}'s access?` }),
  removeEffect: {
    id: 'Ia langsung tidak dapat membuka perusahaan ini. Anda dapat mengundangnya lagi.',
    en: 'They lose this company at once. You can invite them again.',
  },
  removeEmployeeEffect: {
    id: 'Ia tidak dapat lagi absen atau membuka slip gajinya. Data karyawan dan gajinya tidak berubah.',
    en: 'They can no longer clock or open their payslips. Their employment and pay do not change.',
  },
} satisfies Texts;

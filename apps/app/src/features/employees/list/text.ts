import { plural, type Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';

export const text = {
  employees: { id: 'Karyawan', en: 'Employees' },
  add: { id: 'Tambah karyawan', en: 'Add employee' },
  reminders: { id: 'Akan berakhir', en: 'Expiring soon' },
  none: { id: 'Belum ada karyawan', en: 'No employees yet' },
  noneHint: {
    id: 'Tambahkan satu per satu, atau impor semuanya sekaligus.',
    en: 'Add them one by one, or import them all at once.',
  },
  createFirst: { id: 'Tambah karyawan pertama', en: 'Create first employee' },
  statuses: {
    active: { id: 'Masih bekerja', en: 'Current' },
    inactive: { id: 'Sudah keluar', en: 'Former' },
    all: { id: 'Semua', en: 'Everyone' },
  },
  asOf: { id: 'Lihat per tanggal', en: 'View as of' },
  asOfDay: (day: LocalDate) => ({ id: `Per ${formatDate(day).id}`, en: `As of ${formatDate(day).en}` }),
  asOfHint: {
    id: 'Tampilkan siapa memegang jabatan apa, di bawah siapa, dan dengan gaji berapa pada hari itu.',
    en: 'Shows who held what, reporting to whom, at what pay on that day.',
  },
  show: { id: 'Tampilkan', en: 'Show' },
  moreFilters: { id: 'Filter lain', en: 'More filters' },
  filtersOn: (count: number) => ({ id: `${count} filter aktif`, en: `${plural(count, 'filter')} on` }),
  clear: { id: 'Hapus filter', en: 'Clear' },
  invite: { id: 'Undang karyawan', en: 'Invite employees' },
  inviteHint: {
    id: 'Karyawan ini belum dapat masuk. Undangan dikirim ke e-mail, atau lewat SMS jika tidak ada e-mail.',
    en: 'These employees cannot sign in yet. An invitation goes to their e-mail, or by SMS if they have none.',
  },
  inviteOne: (name: string) => ({ id: `Undang ${name}`, en: `Invite ${name}` }),
  inviteAll: (count: number) => ({ id: `Undang ${count} orang`, en: `Invite ${plural(count, 'person', 'people')}` }),
  invited: { id: 'Undangan dikirim', en: 'Invitation sent' },
  allInvited: { id: 'Semua karyawan sudah diundang', en: 'Everyone has been invited' },
  andMore: (count: number) => ({ id: `Dan ${count} orang lagi.`, en: `And ${count} more.` }),
} satisfies Texts;

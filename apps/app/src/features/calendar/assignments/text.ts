import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Penugasan jadwal', en: 'Schedule assignments' },
  add: { id: 'Tetapkan jadwal', en: 'Assign schedule' },
  assignee: { id: 'Untuk', en: 'For' },
  precedence: {
    id: 'Jadwal karyawan didahulukan, lalu jadwal unitnya, lalu jadwal perusahaan.',
    en: "An employee's own schedule comes first, then their unit's, then the company's.",
  },
  unitHint: { id: 'Berlaku juga untuk subunitnya.', en: 'It also applies to the units under it.' },
  toHint: { id: 'Setelah itu jadwal sebelumnya berlaku lagi.', en: 'Afterwards the earlier schedule applies again.' },
  noSchedules: {
    id: 'Belum ada jadwal. Pakai set standar, atau buat sendiri di tab Jadwal.',
    en: 'There is no schedule yet. Take the standard ones, or draw up your own on the Schedules tab.',
  },
  none: { id: 'Belum ada penugasan', en: 'No assignments yet' },
  createFirst: { id: 'Buat penugasan pertama', en: 'Create first assignment' },
  deleteEffect: {
    id: 'Hari-hari yang sudah lewat juga dihitung ulang tanpa jadwal ini. Untuk menghentikannya mulai sekarang, isi tanggal selesainya.',
    en: 'Past days are also worked out again without it. To stop it from now on, give it an end date.',
  },
  statuses: {
    current: { id: 'Berlaku', en: 'Current' },
    upcoming: { id: 'Akan datang', en: 'Upcoming' },
    replaced: { id: 'Digantikan', en: 'Replaced' },
    ended: { id: 'Selesai', en: 'Ended' },
  },
} satisfies Texts;

import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Log audit', en: 'Audit log' },
  subtitle: {
    id: 'Siapa mengubah apa, sejauh yang boleh Anda lihat',
    en: 'Who changed what, as far as your roles may see',
  },
  action: { id: 'Tindakan', en: 'Action' },
  subject: { id: 'Data', en: 'Record' },
  changes: { id: 'Perubahan', en: 'Changes' },
  actor: { id: 'Oleh', en: 'By' },
  time: { id: 'Waktu', en: 'Time' },
  hidden: { id: 'Disembunyikan untuk peran Anda', en: 'Hidden from your role' },
  moreChanges: (count: number) => ({ id: `dan ${count} lainnya`, en: `and ${count} more` }),
  topic: { id: 'Bidang', en: 'Area' },
  allTopics: { id: 'Semua bidang', en: 'All areas' },
  everyone: { id: 'Semua karyawan', en: 'All employees' },
  chooseMonth: { id: 'Pilih bulan', en: 'Choose a month' },
  anyTime: { id: 'Tampilkan semua bulan', en: 'Show all months' },
  none: { id: 'Belum ada perubahan', en: 'Nothing has changed yet' },
} satisfies Texts;

import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  start: { id: 'Mulai', en: 'Start' },
  end: { id: 'Selesai', en: 'End' },
  nextDay: { id: 'Keesokan harinya', en: 'The next day' },
  break: { id: 'Istirahat (menit)', en: 'Break (min)' },
  counted: { id: 'Dihitung', en: 'Counted' },
  dayKind: { id: 'Jenis hari', en: 'Kind of day' },
  estimate: { id: 'Perkiraan upah', en: 'Estimated pay' },
  beforeTax: (amount: string) => ({ id: `${amount} sebelum pajak`, en: `${amount} before tax` }),
  order: { id: 'Perintahkan lembur', en: 'Order overtime' },
  countsAs: (duration: Phrase) => ({ id: `Dihitung ${duration.id} per orang`, en: `Counts as ${duration.en} each` }),
  sendOrder: { id: 'Kirim perintah', en: 'Send order' },
  crew: { id: 'Anggota', en: 'Crew' },
  crewHint: {
    id: 'Setiap orang diminta kesediaannya. Lembur hanya berlaku bagi yang bersedia.',
    en: 'Each person is asked to consent. The overtime counts only for those who accept.',
  },
  ordered: { id: 'Perintah lembur terkirim', en: 'Overtime order sent' },
} satisfies Texts;

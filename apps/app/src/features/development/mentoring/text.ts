import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  mentoring: { id: 'Mentoring', en: 'Mentoring' },
  pairUp: { id: 'Pasangkan mentor', en: 'Pair with a mentor' },
  edit: { id: 'Ubah mentoring', en: 'Edit mentoring' },
  none: { id: 'Belum ada mentoring', en: 'No mentoring yet' },
  noneHint: {
    id: 'Atasan atau HR memasangkan karyawan dengan seorang mentor untuk satu tujuan.',
    en: 'A manager or HR pairs an employee with a mentor, to work towards one goal.',
  },
  ongoing: { id: 'Berjalan', en: 'In progress' },
  ended: { id: 'Selesai', en: 'Ended' },
  startedOn: { id: 'Mulai', en: 'Started' },
  end: { id: 'Selesaikan mentoring', en: 'End the mentoring' },
  reopen: { id: 'Buka kembali', en: 'Reopen' },
  thisMentoring: { id: 'mentoring ini', en: 'this mentoring' },
  deleteEffect: {
    id: 'Mentor dan mentee tidak akan melihatnya lagi.',
    en: 'The mentor and the mentee will no longer see it.',
  },

  sessions: { id: 'Sesi', en: 'Sessions' },
  lastSession: { id: 'Sesi terakhir', en: 'Last session' },
  addSession: { id: 'Catat sesi', en: 'Record a session' },
  editSession: { id: 'Ubah sesi', en: 'Edit session' },
  noSessions: { id: 'Belum ada sesi', en: 'No sessions yet' },
  noSessionsHint: {
    id: 'Setelah bertemu, mentor atau mentee mencatat hasil dan tindak lanjutnya.',
    en: 'After meeting, the mentor or the mentee records the notes and action items.',
  },
  sessionOf: (date: Phrase) => ({ id: `sesi ${date.id}`, en: `the session of ${date.en}` }),
  deleteSessionEffect: {
    id: 'Catatan dan tindak lanjutnya ikut terhapus.',
    en: 'Its notes and action items go with it.',
  },
  notes: { id: 'Catatan', en: 'Notes' },
  notesHint: {
    id: 'Dapat dibaca oleh Anda berdua, atasan mentee, dan HR.',
    en: "The two of you, the mentee's managers and HR can read this.",
  },
  actionItems: { id: 'Tindak lanjut', en: 'Action items' },
  itemsDone: { id: 'Tindak lanjut selesai', en: 'Action items done' },
  actionItem: (number: number) => ({ id: `Tindak lanjut ${number}`, en: `Action item ${number}` }),
  addActionItem: { id: 'Tambah tindak lanjut', en: 'Add an action item' },
  dueDate: { id: 'Tenggat', en: 'Due date' },
} satisfies Texts;

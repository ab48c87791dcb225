import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';

export const text = {
  programs: { id: 'Program', en: 'Programs' },
  program: { id: 'Program', en: 'Program' },
  add: { id: 'Tambah program', en: 'Add program' },
  edit: { id: 'Ubah program', en: 'Edit program' },
  none: { id: 'Belum ada program', en: 'No programs yet' },
  noneHint: {
    id: 'Program adalah rangkaian kegiatan untuk membangun kompetensi.',
    en: 'A program is a series of activities that builds competencies.',
  },
  createFirst: { id: 'Buat program pertama', en: 'Create first program' },
  deleteEffect: {
    id: 'Program yang sudah punya peserta hanya dapat diarsipkan.',
    en: 'A program that has participants can only be archived.',
  },
  onOffer: { id: 'Terbuka', en: 'On offer' },
  byAssignment: { id: 'Lewat penugasan', en: 'By assignment' },
  onOfferHint: { id: 'Karyawan dapat melihatnya dan minta ikut.', en: 'Employees can see it and ask to join.' },
  activitiesHint: {
    id: 'Beri tenggat berupa tanggal, atau jumlah hari sejak peserta mulai.',
    en: 'Make each due on a date, or a number of days after the person starts.',
  },
  activity: (number: number) => ({ id: `Kegiatan ${number}`, en: `Activity ${number}` }),
  addActivity: { id: 'Tambah kegiatan', en: 'Add an activity' },
  dueDate: { id: 'Tanggal tenggat', en: 'Due date' },
  dueAfterDays: { id: 'Atau hari sejak mulai', en: 'Or days after the start' },

  participants: { id: 'Peserta', en: 'Participants' },
  completion: { id: 'Sudah selesai', en: 'Completed' },
  activitiesDone: { id: 'Kegiatan selesai', en: 'Activities done' },
  averageScore: { id: 'Rata-rata nilai', en: 'Average score' },
  levelsBeforeAfter: { id: 'Level sebelum dan sesudah', en: 'Levels before and after' },
  averageLevels: {
    id: 'Rata-rata peserta yang punya level sebelum dan sesudah program.',
    en: 'The average of those who have a level from both before and after.',
  },
  noGraduates: {
    id: 'Muncul setelah ada peserta yang dievaluasi dan punya level sebelumnya.',
    en: 'This appears once a participant who had a level before is evaluated.',
  },
  before: { id: 'Sebelum', en: 'Before' },
  after: { id: 'Sesudah', en: 'After' },
  improved: (improved: number, people: number) => ({
    id: `${improved} dari ${people} peserta naik level`,
    en: `${improved} of ${people} moved up`,
  }),

  assign: { id: 'Tugaskan program', en: 'Assign a program' },
  assignAction: { id: 'Tugaskan', en: 'Assign' },
  assigned: { id: 'Program ditugaskan', en: 'Program assigned' },
  assignNamed: (name: string) => ({ id: `Tugaskan ${name}?`, en: `Assign ${name}?` }),
  assignEffect: {
    id: 'Program dimulai hari ini dan karyawan diberi tahu.',
    en: 'It starts today, and the employee is told.',
  },
  nothingToAssign: {
    id: 'Belum ada program. Admin HR membuatnya di Kompetensi dan program.',
    en: 'There are no programs yet. An HR Admin creates them in Development setup.',
  },
  noEnrollments: { id: 'Belum ada program yang diikuti', en: 'No enrollments yet' },
  noEnrollmentsHint: {
    id: 'Program ditugaskan oleh atasan atau HR, atau diminta sendiri oleh karyawan.',
    en: 'A manager or HR assigns a program, or an employee asks to join one.',
  },
  nextDue: { id: 'Tenggat berikutnya', en: 'Next due' },
  overdue: { id: 'Sudah lewat', en: 'Overdue' },
  startedOn: { id: 'Mulai', en: 'Started' },

  offered: { id: 'Program yang ditawarkan', en: 'Programs on offer' },
  about: { id: 'Tentang program', en: 'About the program' },
  activityCount: (count: number) => ({ id: `${count} kegiatan`, en: plural(count, 'activity', 'activities') }),
  askToJoin: { id: 'Minta ikut', en: 'Ask to join' },
  askToJoinNamed: (name: string) => ({ id: `Minta ikut ${name}?`, en: `Ask to join ${name}?` }),
  askEffect: { id: 'Atasan Anda atau HR akan menjawabnya.', en: 'Your manager or HR will answer.' },
  asked: { id: 'Permintaan terkirim', en: 'Request sent' },
  waiting: {
    id: 'Permintaan Anda menunggu jawaban atasan atau HR.',
    en: 'Your request is waiting for your manager or HR.',
  },
  asksToJoin: (name: string) => ({
    id: `${name} ingin mengikuti program ini.`,
    en: `${name} would like to join this program.`,
  }),
  accept: { id: 'Terima', en: 'Accept' },
  decline: { id: 'Tolak', en: 'Decline' },
  declineRequest: { id: 'Tolak permintaan', en: 'Decline the request' },
  withdraw: { id: 'Tarik permintaan', en: 'Withdraw the request' },
  enrollmentOf: (name: string) => ({ id: `keikutsertaan ${name}`, en: `the enrollment of ${name}` }),
  removeEffect: {
    id: 'Kemajuan, bukti, dan evaluasinya ikut terhapus.',
    en: 'Its progress, evidence and evaluation go with it.',
  },
  readyForEvaluation: {
    id: 'Semua kegiatan selesai. Tinggal menunggu evaluasi.',
    en: 'Every activity is done. Only the evaluation is left.',
  },

  howToTick: {
    id: 'Centang yang sudah selesai. Ketuk klip untuk menambah bukti.',
    en: 'Tick what is done. The paper clip adds evidence.',
  },
  doneOn: (date: Phrase) => ({ id: `Selesai ${date.id}`, en: `Done ${date.en}` }),
  addEvidence: { id: 'Tambah bukti', en: 'Add evidence' },
  addEvidenceTo: (title: string) => ({ id: `Tambah bukti untuk ${title}`, en: `Add evidence to ${title}` }),
  thisNote: { id: 'catatan ini', en: 'this note' },
  deleteEvidenceEffect: {
    id: 'Bukti ini dihapus permanen. Centang kegiatannya tidak berubah.',
    en: "This evidence is deleted for good. The activity's tick does not change.",
  },
  file: { id: 'Foto atau berkas', en: 'Photo or file' },

  evaluate: { id: 'Evaluasi', en: 'Evaluate' },
  evaluation: { id: 'Evaluasi', en: 'Evaluation' },
  evaluateAndClose: { id: 'Simpan dan selesaikan', en: 'Save and close the enrollment' },
  evaluationIsFinal: {
    id: 'Evaluasi menutup keikutsertaan ini, dan karyawan dapat membacanya.',
    en: 'The evaluation closes this enrollment, and the employee can read it.',
  },
  stillOpen: (count: number) => ({
    id: `${count} kegiatan belum selesai`,
    en: `${plural(count, 'activity is', 'activities are')} not done`,
  }),
  scoreHint: { id: 'Dari 0 sampai 100.', en: 'From 0 to 100.' },
  scoreOf100: (score: number) => ({ id: `${score} dari 100`, en: `${score} out of 100` }),
  levelsReached: { id: 'Level yang dicapai', en: 'Levels reached' },
  unchanged: { id: 'Tidak berubah', en: 'Unchanged' },
  levelAtStart: (level: number) => ({ id: `Level ${level} saat mulai.`, en: `Level ${level} at the start.` }),
} satisfies Texts;

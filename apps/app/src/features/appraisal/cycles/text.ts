import { plural, type Texts } from '@cloud-hr/rules/text';

export const text = {
  appraisalCycles: { id: 'Siklus penilaian', en: 'Appraisal cycles' },
  cycles: { id: 'Siklus', en: 'Cycles' },
  open: { id: 'Buka siklus', en: 'Open a cycle' },
  openAndTell: { id: 'Buka dan beri tahu peserta', en: 'Open and notify everyone' },
  edit: { id: 'Ubah siklus', en: 'Edit the cycle' },
  none: { id: 'Belum ada siklus', en: 'No cycles yet' },
  noneHint: {
    id: 'Pilih templat dan pesertanya. Setiap peserta dinilai oleh atasannya.',
    en: 'Choose a template and the people. Each is appraised by their manager.',
  },
  createFirst: { id: 'Buat siklus pertama', en: 'Create first cycle' },
  periodHint: { id: 'Misalnya Semester 1 2027.', en: 'For example, Semester 1 2027.' },
  withSelfHint: {
    id: 'Tampil di samping penilaian atasan, tetapi tidak dihitung dalam skor.',
    en: "It is shown beside the manager's appraisal, but is not part of the score.",
  },
  everyone: { id: 'Semua karyawan aktif', en: 'All current employees' },
  units: { id: 'Unit, termasuk unit di bawahnya', en: 'Units, with those below them' },
  individuals: { id: 'Perorangan', en: 'Individuals' },
  addPeople: { id: 'Tambah peserta', en: 'Add people' },
  nobody: { id: 'Belum ada peserta', en: 'Nobody is in this cycle' },

  completion: { id: 'Kemajuan', en: 'Completion' },
  distribution: { id: 'Sebaran skor', en: 'Score distribution' },
  scored: (scored: number, people: number) => ({
    id: `${scored} dari ${people} dinilai`,
    en: `${scored} of ${people} scored`,
  }),
  needRater: (count: number) => ({
    id: `${count} peserta belum punya penilai. Pilih penilainya, atau keluarkan dari siklus.`,
    en: `${plural(count, 'person has', 'people have')} no rater. Choose one, or take them out of the cycle.`,
  }),
  showThem: { id: 'Tampilkan', en: 'Show them' },

  remind: { id: 'Kirim pengingat', en: 'Send a reminder' },
  remindQuestion: { id: 'Kirim pengingat?', en: 'Send a reminder?' },
  remindEffect: {
    id: 'Setiap orang yang belum mengirim penilaiannya mendapat satu pesan.',
    en: 'Everyone who still has an appraisal to submit gets one message.',
  },
  reminded: (count: number) => ({
    id: `${count} orang diingatkan`,
    en: `${plural(count, 'person', 'people')} reminded`,
  }),
  finalizeAll: { id: 'Finalkan yang terkirim', en: 'Finalize those submitted' },
  finalizeQuestion: (count: number) => ({
    id: `Finalkan ${count} penilaian?`,
    en: `Finalize ${plural(count, 'appraisal')}?`,
  }),
  finalizeEffect: {
    id: 'Setiap karyawan akan melihat hasilnya, dan penilaian tidak dapat diubah lagi.',
    en: 'Each employee will see their result, and it can no longer be changed.',
  },
  close: { id: 'Tutup siklus', en: 'Close the cycle' },
  closeQuestion: { id: 'Tutup siklus ini?', en: 'Close this cycle?' },
  closeEffect: (submitted: number, unrated: number) => ({
    id: `${submitted} penilaian yang terkirim menjadi final, dan ${unrated} peserta tetap tanpa skor. Siklus dapat dibuka kembali, tetapi penilaian yang final tetap final.`,
    en: `This finalizes ${plural(submitted, 'submitted appraisal')} and leaves ${plural(unrated, 'person', 'people')} with no score. The cycle can be reopened, but a final appraisal stays final.`,
  }),
  reopen: { id: 'Buka kembali', en: 'Reopen' },
  deleteEffect: { id: 'Semua draf di dalamnya ikut terhapus.', en: 'Every draft in it goes too.' },
} satisfies Texts;

import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  appraisal: { id: 'Penilaian', en: 'Appraisal' },
  tabs: {
    mine: { id: 'Penilaian saya', en: 'My appraisals' },
    toRate: { id: 'Yang saya nilai', en: 'To appraise' },
    team: { id: 'Tim', en: 'Team' },
  },
  none: { id: 'Belum ada penilaian', en: 'No appraisals yet' },
  noneHint: {
    id: 'Penilaian muncul di sini saat HR membuka siklus.',
    en: 'Appraisals appear here when HR opens a cycle.',
  },
  results: { id: 'Hasil penilaian', en: 'Appraisal results' },
  toFillIn: { id: 'Perlu Anda isi', en: 'For you to fill in' },
  withRater: { id: 'Menunggu penilai', en: 'With the rater' },
  withHr: { id: 'Ditinjau HR', en: 'With HR' },
  notRated: { id: 'Tidak dinilai', en: 'Not rated' },
  score: { id: 'Skor', en: 'Score' },
  adjustedFrom: (score: Phrase) => ({ id: `semula ${score.id}`, en: `was ${score.en}` }),
  raterConcern: {
    missing: { id: 'Tanpa penilai', en: 'Without a rater' },
    left: { id: 'Sudah keluar', en: 'Has left' },
    notManager: { id: 'Bukan atasannya saat ini', en: 'Not their present manager' },
  },

  weight: (weight: Phrase) => ({ id: `Bobot ${weight.id}%`, en: `Weight ${weight.en}%` }),
  comment: { id: 'Komentar (opsional)', en: 'Comment (optional)' },
  commentOn: (number: number) => ({ id: `Komentar untuk pertanyaan ${number}`, en: `Comment on question ${number}` }),
  submit: { id: 'Kirim', en: 'Submit' },
  submitQuestion: { id: 'Kirim penilaian?', en: 'Submit the appraisal?' },
  submitEffect: {
    self: {
      id: 'Atasan Anda dan HR dapat membacanya, dan Anda tidak dapat mengubahnya lagi.',
      en: 'Your manager and HR can then read it, and you can no longer change it.',
    },
    manager: {
      id: 'Anda tidak dapat mengubahnya lagi. Karyawan melihat nilai dan komentar Anda setelah difinalkan HR.',
      en: 'You can no longer change it. The employee sees your ratings and comments once HR makes them final.',
    },
  },
  submitted: { id: 'Penilaian terkirim', en: 'Appraisal submitted' },
  next: (name: string) => ({ id: `Berikutnya: ${name}`, en: `Next: ${name}` }),
  shownWhenFinal: {
    id: 'Skor akhir berasal dari penilaian atasan. Anda diberi tahu setelah HR memfinalkannya.',
    en: "The final score comes from your manager's appraisal. You will be told once HR has made it final.",
  },
  awaitsRater: { id: 'Penilai belum mengirim penilaiannya.', en: 'The rater has not submitted their appraisal yet.' },
  closedUnrated: {
    id: 'Siklus ditutup sebelum atasan menilai.',
    en: 'The cycle was closed before the manager gave a rating.',
  },
  selfDoesNotCount: { id: 'Tidak dihitung dalam skor', en: 'Not part of the score' },
  adjustedBy: (name: string) => ({ id: `Disesuaikan oleh ${name}`, en: `Adjusted by ${name}` }),
  notFinal: { id: 'Skor sementara', en: 'Score, not yet final' },
} satisfies Texts;

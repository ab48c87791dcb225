import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  adjust: { id: 'Sesuaikan skor', en: 'Adjust the score' },
  scoreHint: {
    id: 'Dari 1 sampai 5. Skor dari penilai tetap disimpan.',
    en: "From 1 to 5. The rater's score is kept too.",
  },
  reasonHint: {
    id: 'Penilai dapat membacanya, dan karyawan juga setelah final.',
    en: 'The rater can read this, and so can the employee once it is final.',
  },
  removeAdjustment: { id: 'Batalkan penyesuaian', en: 'Remove the adjustment' },
  removeAdjustmentEffect: { id: 'Skor kembali ke skor dari penilai.', en: "The score goes back to the rater's." },
  wholeCycle: { id: 'Seluruh siklus', en: 'Whole cycle' },
  average: (score: Phrase) => ({ id: `Rata-rata ${score.id}`, en: `Average ${score.en}` }),
  withThisScore: { id: 'Sebaran dengan skor ini', en: 'Distribution with this score' },
  noScores: { id: 'Belum ada skor', en: 'No scores yet' },
  people: { id: 'Orang', en: 'People' },
  finalize: { id: 'Finalkan', en: 'Finalize' },
  finalizeFor: (name: string) => ({ id: `Finalkan penilaian ${name}?`, en: `Finalize the appraisal of ${name}?` }),
  finalizeEffect: {
    id: 'Karyawan akan melihat hasilnya, dan penilaian tidak dapat diubah lagi.',
    en: 'The employee will see the result, and it can no longer be changed.',
  },
  sendBack: { id: 'Kembalikan ke penilai', en: 'Send back to the rater' },
  sendBackEffect: {
    id: 'Penilai dapat mengubah jawabannya dan harus mengirim ulang. Penyesuaian skor dihapus.',
    en: 'The rater can change their answers and must submit again. Any adjustment is removed.',
  },
  sendSelfBack: { id: 'Kembalikan penilaian diri', en: 'Send the self-appraisal back' },
  sendSelfBackEffect: {
    id: 'Karyawan dapat mengubah jawabannya dan harus mengirim ulang.',
    en: 'The employee can change their answers and must submit again.',
  },
  changeRater: { id: 'Ganti penilai', en: 'Change the rater' },
  changeRaterEffect: {
    id: 'Penilai baru mulai dari formulir kosong. Jawaban penilai sebelumnya dihapus.',
    en: "The new rater starts with a blank form. The former rater's answers are removed.",
  },
  remove: { id: 'Keluarkan dari siklus', en: 'Take out of the cycle' },
  removeEffect: {
    id: 'Penilaian diri dan penilaian atasannya ikut terhapus.',
    en: "Their self-appraisal and their manager's appraisal are deleted.",
  },
} satisfies Texts;

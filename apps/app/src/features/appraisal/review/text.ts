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
  wholeCycle: { id: 'Seluruh siklus', en: 'Whole cycle' },
  average: (score: Phrase) => ({ id: `Rata-rata ${score.id}`, en: `Average ${score.en}` }),
  withThisScore: { id: 'Sebaran dengan skor ini', en: 'Distribution with this score' },
  noScores: { id: 'Belum ada skor', en: 'No scores yet' },
  people: { id: 'Orang', en: 'People' },
  changeRater: { id: 'Ganti penilai', en: 'Change the rater' },
  changeRaterEffect: {
    id: 'Penilai baru mulai dari formulir kosong. Jawaban penilai sebelumnya dihapus.',
    en: "The new rater starts with a blank form. The former rater's answers are removed.",
  },
  questions: {
    removeAdjustment: {
      title: (name: string) => ({ id: `Batalkan penyesuaian skor ${name}?`, en: `Remove the adjustment for ${name}?` }),
      body: { id: 'Skor kembali ke skor dari penilai.', en: "The score goes back to the rater's." },
      action: { id: 'Batalkan penyesuaian', en: 'Remove the adjustment' },
    },
    finalize: {
      title: (name: string) => ({ id: `Finalkan penilaian ${name}?`, en: `Finalize the appraisal of ${name}?` }),
      body: {
        id: 'Karyawan akan melihat hasilnya, dan penilaian tidak dapat diubah lagi.',
        en: 'The employee will see the result, and it can no longer be changed.',
      },
      action: { id: 'Finalkan', en: 'Finalize' },
    },
    sendBack: {
      title: (name: string) => ({ id: `Kembalikan penilaian ${name}?`, en: `Send back the appraisal of ${name}?` }),
      body: {
        id: 'Penilai dapat mengubah jawabannya dan harus mengirim ulang. Penyesuaian skor dihapus.',
        en: 'The rater can change their answers and must submit again. Any adjustment is removed.',
      },
      action: { id: 'Kembalikan ke penilai', en: 'Send back to the rater' },
    },
    sendSelfBack: {
      title: (name: string) => ({
        id: `Kembalikan penilaian diri ${name}?`,
        en: `Send back the self-appraisal of ${name}?`,
      }),
      body: {
        id: 'Karyawan dapat mengubah jawabannya dan harus mengirim ulang.',
        en: 'The employee can change their answers and must submit again.',
      },
      action: { id: 'Kembalikan penilaian diri', en: 'Send the self-appraisal back' },
    },
    remove: {
      title: (name: string) => ({ id: `Keluarkan ${name} dari siklus?`, en: `Take ${name} out of the cycle?` }),
      body: {
        id: 'Penilaian diri dan penilaian atasannya ikut terhapus.',
        en: "Their self-appraisal and their manager's appraisal are deleted.",
      },
      action: { id: 'Keluarkan dari siklus', en: 'Take out of the cycle' },
    },
  },
} satisfies Texts;

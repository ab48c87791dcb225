import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  assessment: { id: 'Asesmen', en: 'Assessment' },
  assessments: { id: 'Asesmen', en: 'Assessments' },
  type: { id: 'Jenis', en: 'Type' },
  allTypes: { id: 'Semua jenis', en: 'All types' },
  none: { id: 'Belum ada asesmen', en: 'No assessments yet' },
  noneHint: {
    id: 'Asesmen reguler mengukur level di jabatan sekarang. Penugasan pejabat sementara (Pjs) adalah uji coba di jabatan yang lebih tinggi.',
    en: 'A regular assessment measures levels in the present position. An acting assignment is a trial in a higher one.',
  },
  startReview: { id: 'Mulai asesmen reguler', en: 'Start a regular assessment' },
  editReview: { id: 'Ubah asesmen', en: 'Edit the assessment' },
  startActing: { id: 'Mulai penugasan Pjs', en: 'Start an acting assignment' },
  editActing: { id: 'Ubah penugasan Pjs', en: 'Edit the acting assignment' },
  actingAs: (title: string) => ({ id: `Pjs ${title}`, en: `Acting ${title}` }),
  reviewHint: {
    id: 'Menilai terhadap target jabatan sekarang, lalu level karyawan diperbarui.',
    en: "They score against the present position's targets, which updates the actual levels.",
  },
  allowanceHint: {
    id: 'Dibayar lewat penggajian, prorata, hanya selama penugasan.',
    en: 'Payroll pays it, prorated, for these dates only.',
  },
  salaryHint: {
    id: 'Masuk ke usulan promosi jika lulus. Asesor dan karyawan tidak melihatnya.',
    en: 'It goes into the promotion after a pass. The assessor and the employee do not see it.',
  },
  dates: { id: 'Masa penugasan', en: 'Dates' },
  thisAssessment: { id: 'asesmen ini', en: 'this assessment' },
  deleteEffect: {
    regular: { id: 'Draf asesor ikut terhapus.', en: "The assessor's draft goes with it." },
    acting: {
      id: 'Penugasan dianggap tidak pernah ada, dan tunjangannya ditarik kembali. Untuk mengakhirinya lebih awal, ubah hari terakhirnya.',
      en: 'It counts as never having happened, and its allowance is taken back. To end it early, change its last day instead.',
    },
  },
  openMentoring: { id: 'Buka mentoring', en: 'Open the mentoring' },
  openPromotion: { id: 'Buka usulan promosi', en: 'Open the promotion' },
  promotionDrafted: {
    id: 'Usulan promosi sudah dibuat. Promosi berlaku setelah disetujui.',
    en: 'A promotion was drafted. It takes effect only once approved.',
  },
  awaitsAssessor: (name: string) => ({
    id: `Ini level saat ini. Hasilnya muncul setelah ${name} menyelesaikan asesmen.`,
    en: `These are the present levels. The scores appear once ${name} completes the assessment.`,
  }),

  note: { id: 'Catatan asesor', en: "Assessor's note" },
  complete: { id: 'Selesaikan asesmen', en: 'Complete the assessment' },
  completeReview: { id: 'Selesaikan asesmen?', en: 'Complete the assessment?' },
  allMet: {
    id: 'Semua target tercapai. Level karyawan diperbarui dan asesmen tidak dapat diubah lagi.',
    en: 'Every target is met. The actual levels are updated, and the assessment can no longer be changed.',
  },
  notAllMet: {
    id: 'Ada target yang belum tercapai. Level karyawan diperbarui dan asesmen tidak dapat diubah lagi.',
    en: 'A target is not met. The actual levels are updated, and the assessment can no longer be changed.',
  },
  reviewResult: {
    pass: { id: 'Sesuai target', en: 'Targets met' },
    fail: { id: 'Perlu ditingkatkan', en: 'Has gaps' },
  },
  decision: { id: 'Keputusan', en: 'Decision' },
  decide: { id: 'Beri keputusan', en: 'Give the decision' },
  pass: { id: 'Lulus', en: 'Pass' },
  passEffect: {
    id: 'Usulan promosi dibuat untuk ditinjau HR. Keputusan ini tidak dapat diubah.',
    en: 'A promotion is drafted for HR to review. This decision cannot be changed.',
  },
  confirmPass: { id: 'Luluskan dan usulkan promosi', en: 'Pass and propose the promotion' },
  promotionDate: { id: 'Promosi berlaku mulai', en: 'Promotion takes effect on' },
  promotionDateHint: {
    id: 'Penugasan Pjs berakhir paling lambat sehari sebelumnya.',
    en: 'The acting assignment ends by the day before.',
  },
  fail: { id: 'Tidak lulus', en: 'Fail' },
  failEffect: {
    id: 'Penugasan berakhir paling lambat hari ini, dan karyawan tetap di jabatannya.',
    en: 'The assignment ends by today, and the employee stays in their position.',
  },
  recordFail: { id: 'Nyatakan tidak lulus', en: 'Record the fail' },
  confirmFail: { id: 'Nyatakan tidak lulus?', en: 'Record a fail?' },
  extend: { id: 'Perpanjang', en: 'Extend' },
  extendEffect: {
    id: 'Penugasan berlanjut dengan ketentuan yang sama, lalu dinilai lagi.',
    en: 'The assignment goes on under the same terms, and is assessed again.',
  },
  newLastDay: { id: 'Hari terakhir yang baru', en: 'New last day' },
  extendedTo: (date: Phrase) => ({ id: `Diperpanjang sampai ${date.id}`, en: `Extended to ${date.en}` }),
} satisfies Texts;

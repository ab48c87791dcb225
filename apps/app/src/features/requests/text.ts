import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  requests: { id: 'Pengajuan', en: 'Requests' },
  request: { id: 'Pengajuan', en: 'Request' },
  kind: { id: 'Jenis', en: 'Kind' },
  dates: { id: 'Tanggal', en: 'Dates' },
  allKinds: { id: 'Semua jenis', en: 'All kinds' },
  everyone: { id: 'Semua karyawan', en: 'Everyone' },
  stepOf: (step: number, count: number) => ({ id: `Tahap ${step} dari ${count}`, en: `Step ${step} of ${count}` }),
  none: { id: 'Belum ada pengajuan', en: 'No requests yet' },
  noneHint: {
    id: 'Cuti, dinas luar, lembur, dan klaim biaya tampil di sini beserta statusnya.',
    en: 'Leave, trips, overtime and claims appear here with their status.',
  },
  createFirst: { id: 'Buat pengajuan cuti pertama', en: 'Create first leave request' },
  ask: {
    leave: { id: 'Ajukan cuti', en: 'Request leave' },
    overtime: { id: 'Ajukan lembur', en: 'Request overtime' },
    trip: { id: 'Ajukan dinas', en: 'Request a trip' },
    claim: { id: 'Klaim biaya', en: 'Claim expenses' },
    attendanceCorrection: { id: 'Koreksi kehadiran', en: 'Attendance correction' },
  },
  askInAWord: {
    leave: { id: 'Cuti', en: 'Leave' },
    overtime: { id: 'Lembur', en: 'Overtime' },
    trip: { id: 'Dinas', en: 'Trip' },
    claim: { id: 'Klaim', en: 'Claim' },
    attendanceCorrection: { id: 'Koreksi', en: 'Correction' },
  },
  enter: {
    leave: { id: 'Catat cuti karyawan', en: 'Enter leave for someone' },
    overtime: { id: 'Catat lembur karyawan', en: 'Enter overtime for someone' },
    trip: { id: 'Catat dinas karyawan', en: 'Enter a trip for someone' },
    claim: { id: 'Catat klaim karyawan', en: 'Enter a claim for someone' },
  },
  orderOvertime: { id: 'Perintahkan lembur', en: 'Order overtime' },

  send: { id: 'Kirim pengajuan', en: 'Send request' },
  sent: { id: 'Pengajuan terkirim', en: 'Request sent' },
  enteredHint: {
    id: 'Yang Anda catat untuk orang lain langsung disetujui.',
    en: 'What you enter for someone else is approved at once.',
  },
  saveDraft: { id: 'Simpan sebagai draf', en: 'Save as draft' },
  draftSaved: { id: 'Draf tersimpan', en: 'Draft saved' },
  continueDraft: { id: 'Lanjutkan draf', en: 'Continue draft' },
  draftHint: {
    id: 'Draf ini belum dikirim, dan hanya Anda yang melihatnya.',
    en: 'This draft has not been sent, and only you can see it.',
  },
  thisDraft: { id: 'draf ini', en: 'this draft' },
  deleteDraftEffect: { id: 'Isian dan lampirannya ikut terhapus.', en: 'Its details and attachments go with it.' },

  askAgain: { id: 'Ubah dan ajukan lagi', en: 'Edit and send again' },
  cancel: { id: 'Batalkan pengajuan', en: 'Cancel request' },
  cancelQuestion: {
    title: { id: 'Batalkan pengajuan ini?', en: 'Cancel this request?' },
    body: {
      id: 'Pengajuan ditarik dari penyetuju. Anda dapat mengajukan lagi.',
      en: 'It is withdrawn from its approvers. You can send a new one.',
    },
  },
  cancelled: { id: 'Pengajuan dibatalkan', en: 'Request cancelled' },
  reverse: { id: 'Batalkan persetujuan', en: 'Reverse approval' },
  reverseEffect: {
    id: 'Pengajuan ini tidak lagi dihitung dalam kehadiran dan gaji, dan hari cutinya dikembalikan. Karyawan diberi tahu.',
    en: 'It stops counting for attendance and pay, and any leave days are given back. The employee is told.',
  },

  approve: { id: 'Setujui', en: 'Approve' },
  reject: { id: 'Tolak', en: 'Reject' },
  consent: { approve: { id: 'Bersedia', en: 'Accept' }, reject: { id: 'Tolak', en: 'Decline' } },
  decideMany: {
    approve: (count: number) => ({ id: `Setujui ${count} pengajuan`, en: `Approve ${count} requests` }),
    reject: (count: number) => ({ id: `Tolak ${count} pengajuan`, en: `Reject ${count} requests` }),
  },
  decided: {
    approve: { id: 'Persetujuan tercatat', en: 'Your approval is recorded' },
    reject: { id: 'Penolakan tercatat', en: 'Your rejection is recorded' },
  },
  comment: { id: 'Komentar', en: 'Comment' },
  overtimeFrom: (name: string) => ({ id: `Perintah lembur dari ${name}`, en: `An overtime order from ${name}` }),
  awaitsConsent: { id: 'Perlu kesediaan', en: 'Needs consent' },
  needsConsent: {
    id: 'Lembur ini hanya berlaku jika Anda bersedia.',
    en: 'This overtime counts only if you accept it.',
  },
  next: (count: number) => ({ id: `Berikutnya (${count} menunggu)`, en: `Next (${count} waiting)` }),
  standingInFor: (name: string) => ({ id: `Mewakili ${name}`, en: `Standing in for ${name}` }),

  timeline: { id: 'Alur persetujuan', en: 'Approval timeline' },
  did: {
    submitted: (name: string) => ({ id: `Diajukan oleh ${name}`, en: `Sent by ${name}` }),
    ordered: (name: string) => ({ id: `Diperintahkan oleh ${name}`, en: `Ordered by ${name}` }),
    entered: (name: string) => ({ id: `Dicatat sebagai disetujui oleh ${name}`, en: `Entered as approved by ${name}` }),
    passed: (name: string) => ({
      id: `Diajukan oleh ${name}, tanpa perlu persetujuan`,
      en: `Sent by ${name}, with no approval needed`,
    }),
    approved: (name: string) => ({ id: `Disetujui oleh ${name}`, en: `Approved by ${name}` }),
    rejected: (name: string) => ({ id: `Ditolak oleh ${name}`, en: `Rejected by ${name}` }),
    cancelled: (name: string) => ({ id: `Dibatalkan oleh ${name}`, en: `Cancelled by ${name}` }),
    reversed: (name: string) => ({ id: `Persetujuan dibatalkan oleh ${name}`, en: `Reversed by ${name}` }),
  },
  waitingFor: (names: string[]) => ({
    id: `Menunggu ${names.join(' atau ')}`,
    en: `Waiting for ${names.join(' or ')}`,
  }),
  anyOf: (names: string[]) => ({ id: names.join(' atau '), en: names.join(' or ') }),

  waiting: (count: number) => ({ id: `Perlu keputusan (${count})`, en: `Pending approvals (${count})` }),
  nothingWaiting: { id: 'Tidak ada yang menunggu keputusan Anda', en: 'Nothing awaits your decision' },
} satisfies Texts;

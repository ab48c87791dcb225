import type { Texts } from '@cloud-hr/rules/text';
import { firstScreenText } from './firstScreenText';

export const text = {
  ...firstScreenText,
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
  askInAWord: {
    leave: { id: 'Cuti', en: 'Leave' },
    overtime: { id: 'Lembur', en: 'Overtime' },
    trip: { id: 'Dinas', en: 'Trip' },
    claim: { id: 'Klaim', en: 'Claim' },
    attendanceCorrection: { id: 'Koreksi', en: 'Correction' },
  },
  orderOvertime: { id: 'Perintahkan lembur', en: 'Order overtime' },

  continueDraft: { id: 'Lanjutkan draf', en: 'Continue draft' },
  draftHint: {
    id: 'Draf ini belum dikirim, dan hanya Anda yang melihatnya.',
    en: 'This draft has not been sent, and only you can see it.',
  },
  nameStandIn: { id: 'Tunjuk pengganti penyetuju', en: 'Name a stand-in for the approver' },
  askHrToReverse: { id: 'Rencana berubah? Minta HR membatalkannya.', en: 'Plans changed? Ask HR to reverse it.' },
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
} satisfies Texts;

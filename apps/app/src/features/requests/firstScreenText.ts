import type { Texts } from '@cloud-hr/rules/text';

/** For Home's card, and the frame that other features' forms use. */
export const firstScreenText = {
  ask: {
    leave: { id: 'Ajukan cuti', en: 'Request leave' },
    overtime: { id: 'Ajukan lembur', en: 'Request overtime' },
    trip: { id: 'Ajukan dinas', en: 'Request a trip' },
    claim: { id: 'Klaim biaya', en: 'Claim expenses' },
    attendanceCorrection: { id: 'Koreksi kehadiran', en: 'Attendance correction' },
  },
  enter: {
    leave: { id: 'Catat cuti karyawan', en: 'Enter leave for someone' },
    overtime: { id: 'Catat lembur karyawan', en: 'Enter overtime for someone' },
    trip: { id: 'Catat dinas karyawan', en: 'Enter a trip for someone' },
    claim: { id: 'Catat klaim karyawan', en: 'Enter a claim for someone' },
  },
  send: { id: 'Kirim pengajuan', en: 'Send request' },
  sent: { id: 'Pengajuan terkirim', en: 'Request sent' },
  enteredHint: {
    id: 'Yang Anda catat untuk orang lain langsung disetujui.',
    en: 'What you enter for someone else is approved at once.',
  },
  saveDraft: { id: 'Simpan sebagai draf', en: 'Save as draft' },
  draftSaved: { id: 'Draf tersimpan', en: 'Draft saved' },
  overtimeFrom: (name: string) => ({ id: `Perintah lembur dari ${name}`, en: `An overtime order from ${name}` }),
  awaitsConsent: { id: 'Perlu kesediaan', en: 'Needs consent' },
  waiting: (count: number) => ({ id: `Perlu keputusan (${count})`, en: `Pending approvals (${count})` }),
  nothingWaiting: { id: 'Tidak ada yang menunggu keputusan Anda', en: 'Nothing awaits your decision' },
} satisfies Texts;

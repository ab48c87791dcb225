import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  lock: { id: 'Kunci', en: 'Lock' },
  question: (name: Phrase) => ({ id: `Kunci ${name.id}?`, en: `Lock ${name.en}?` }),
  sendForApproval: { id: 'Ajukan persetujuan', en: 'Send for approval' },
  effect: {
    id: 'Slip gaji akan terbit. Penggajian yang terkunci tidak dapat diubah atau dihapus.',
    en: 'This publishes the payslips. A locked run cannot be changed or deleted.',
  },
  effectOnApproval: {
    id: 'Setelah disetujui, slip gaji terbit. Penggajian yang terkunci tidak dapat diubah atau dihapus.',
    en: 'Once it is approved, the payslips are published. A locked run cannot be changed or deleted.',
  },
  warnings: { id: 'Masih ada peringatan', en: 'There are still warnings' },
  seeChecks: { id: 'Lihat temuan', en: 'See the checks' },
  published: { id: 'Slip gaji sudah terbit', en: 'The payslips are published' },
  sentForApproval: { id: 'Diajukan untuk disetujui', en: 'Sent for approval' },
  openRun: { id: 'Buka penggajian', en: 'Open the run' },
} satisfies Texts;

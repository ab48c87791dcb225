import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  lock: { id: 'Kunci', en: 'Lock' },
  question: (name: Phrase) => ({ id: `Kunci ${name.id}?`, en: `Lock ${name.en}?` }),
  effect: {
    id: 'Slip gaji akan terbit, setelah disetujui jika ada alur persetujuannya. Penggajian yang terkunci tidak dapat diubah atau dihapus.',
    en: 'This publishes the payslips, after approval if a workflow is set. A locked run cannot be changed or deleted.',
  },
  warnings: { id: 'Masih ada peringatan', en: 'There are still warnings' },
  seeChecks: { id: 'Lihat temuan', en: 'See the checks' },
  published: { id: 'Slip gaji sudah terbit', en: 'The payslips are published' },
  sentForApproval: { id: 'Diajukan untuk disetujui', en: 'Sent for approval' },
  openRun: { id: 'Buka penggajian', en: 'Open the run' },
} satisfies Texts;

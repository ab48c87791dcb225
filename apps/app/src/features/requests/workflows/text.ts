import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  workflows: { id: 'Alur persetujuan', en: 'Approval workflows' },
  escalation: {
    id: 'Jika penyetuju tidak ada, sudah keluar, atau adalah pemohonnya sendiri, tahap itu dialihkan ke Admin HR.',
    en: 'A step goes to the HR Admins when its approver is missing, has left, or is the requester.',
  },
  noApproval: { id: 'Langsung berlaku, tanpa persetujuan', en: 'Takes effect at once, with no approval' },
  default: { id: 'Bawaan', en: 'Default' },
  step: (step: number) => ({ id: `Tahap ${step}`, en: `Step ${step}` }),
  addStep: { id: 'Tambah tahap', en: 'Add step' },
  grantedManager: { id: 'Yang diberi peran Manajer', en: 'Anyone granted the Manager role' },
  appliesToNew: {
    id: 'Pengajuan yang sudah terkirim tetap mengikuti tahap lamanya.',
    en: 'Requests already sent keep their old steps.',
  },
  tryFor: { id: 'Pratinjau untuk', en: 'Preview for' },
  choosePerson: { id: 'Pilih karyawan…', en: 'Choose an employee…' },
  preview: { id: 'Siapa yang akan menyetujui?', en: 'Who would approve?' },
} satisfies Texts;

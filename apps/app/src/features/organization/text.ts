import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  organization: { id: 'Organisasi', en: 'Organization' },
  positions: { id: 'Jabatan', en: 'Positions' },
  addPosition: { id: 'Tambah jabatan', en: 'Add position' },
  editPosition: { id: 'Ubah jabatan', en: 'Edit position' },
  noPositions: { id: 'Belum ada jabatan', en: 'No positions yet' },
  noPositionsHint: {
    id: 'Setiap karyawan memegang satu jabatan di sebuah unit.',
    en: 'Each employee holds one position in a unit.',
  },
  createFirstPosition: { id: 'Buat jabatan pertama', en: 'Create first position' },
  deletePositionEffect: {
    id: 'Jabatan yang pernah dipegang seseorang tetap ada demi riwayatnya.',
    en: 'A position that anyone has held stays, for their history.',
  },
} satisfies Texts;

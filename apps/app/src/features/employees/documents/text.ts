import type { Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';

export const text = {
  documents: { id: 'Dokumen', en: 'Documents' },
  whoSees: { id: 'Hanya terlihat oleh pemiliknya dan admin.', en: 'Only their owner and the admins see these.' },
  upload: { id: 'Unggah', en: 'Upload' },
  add: { id: 'Unggah dokumen', en: 'Upload a document' },
  edit: { id: 'Ubah dokumen', en: 'Edit document' },
  file: { id: 'Berkas', en: 'File' },
  expiryHint: {
    id: 'Pengingat dikirim 30 hari dan 7 hari sebelumnya.',
    en: 'A reminder goes out 30 days and 7 days before.',
  },
  none: { id: 'Belum ada dokumen', en: 'No documents yet' },
  noneHint: {
    id: 'Simpan KTP, kontrak, ijazah, dan sertifikat di sini.',
    en: 'Keep the KTP, contract, diplomas and certificates here.',
  },
  addFirst: { id: 'Unggah dokumen pertama', en: 'Upload first document' },
  validUntil: (day: LocalDate) => ({
    id: `Berlaku sampai ${formatDate(day).id}`,
    en: `Valid until ${formatDate(day).en}`,
  }),
  uploadedOn: (day: LocalDate) => ({ id: `Diunggah ${formatDate(day).id}`, en: `Uploaded on ${formatDate(day).en}` }),
  deleteEffect: { id: 'Berkasnya terhapus selamanya.', en: 'The file is erased for good.' },
} satisfies Texts;

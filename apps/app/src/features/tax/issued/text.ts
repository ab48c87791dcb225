import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  taxSlips: { id: 'Bukti potong pajak', en: 'Tax slips' },
  hint: { id: 'Untuk SPT Tahunan Anda.', en: 'For your annual tax return.' },
  correction: (version: number) => ({ id: `Pembetulan ke-${version}`, en: `Correction ${version}` }),
  superseded: { id: 'Sudah diganti', en: 'Replaced' },
} satisfies Texts;

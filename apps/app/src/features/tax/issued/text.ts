import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  taxSlips: { id: 'Bukti potong pajak', en: 'Tax slips' },
  none: { id: 'Belum ada bukti potong', en: 'No tax slips yet' },
  noneHint: {
    id: 'Formulir 1721-A1 untuk SPT Tahunan terbit setelah gaji Desember atau gaji terakhir.',
    en: "Form 1721-A1, for the annual tax return, is issued after December's pay or the last pay.",
  },
  tax: (amount: Rupiah) => ({ id: `Pajak ${formatRupiah(amount)}`, en: `Tax ${formatRupiah(amount)}` }),
  correction: (version: number) => ({ id: `Pembetulan ke-${version}`, en: `Correction ${version}` }),
  superseded: { id: 'Tidak berlaku lagi', en: 'No longer in force' },
} satisfies Texts;

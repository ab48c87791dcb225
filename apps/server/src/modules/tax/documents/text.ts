import type { Texts } from '@cloud-hr/rules/text';

/** What the three forms share. A slip is in its form's language for every reader: BP26 in English, the rest not. */
export const text = {
  number: { id: 'Nomor', en: 'Number' },
  fromCoretax: { id: 'Diberikan oleh Coretax', en: 'Assigned by Coretax' },
  period: { id: 'Masa penghasilan', en: 'Tax period' },
  nature: { id: 'Sifat', en: 'Nature of the tax' },
  status: { id: 'Status', en: 'Status' },
  corrected: (count: number) => ({ id: `PEMBETULAN KE-${count}`, en: `CORRECTION ${count}` }),
  cancelled: { id: 'DIBATALKAN', en: 'CANCELLED' },
  cancelReason: { id: 'Alasan pembatalan', en: 'Reason for cancelling' },
  preview: { id: 'PRATINJAU', en: 'PREVIEW' },
  recipient: { id: 'A. IDENTITAS PENERIMA PENGHASILAN', en: 'A. INCOME RECIPIENT' },
  income: { id: 'B. RINCIAN PENGHASILAN DAN PENGHITUNGAN PAJAK', en: 'B. INCOME TAX WITHHELD' },
  withholder: { id: 'C. IDENTITAS PEMOTONG', en: 'C. WITHHOLDING AGENT' },
  object: { id: 'Objek pajak', en: 'Tax object' },
  facility: { id: 'Fasilitas', en: 'Tax facility' },
  noFacility: { id: 'Tanpa fasilitas', en: 'None' },
  dtp: { id: 'PPh ditanggung pemerintah (DTP)', en: 'Borne by the government (DTP)' },
  gross: { id: 'Penghasilan bruto (Rp)', en: 'Gross income (Rp)' },
  deemed: { id: 'Dasar pengenaan pajak', en: 'Deemed net income' },
  rate: { id: 'Tarif (lapisan tertinggi)', en: 'Tax rate' },
  tax: { id: 'PPh dipotong (Rp)', en: 'Income tax withheld (Rp)' },
  name: { id: 'Nama', en: 'Name' },
  date: { id: 'Tanggal', en: 'Date' },
  signer: { id: 'Penanda tangan', en: 'Signer' },
  declaration: { id: 'Pernyataan', en: 'Declaration' },
  // Coretax's wording goes on to say that the slip is signed electronically, which this copy is not.
  declared: {
    id: 'Dengan ini saya menyatakan bahwa bukti pemotongan ini telah saya isi dengan benar.',
    en: 'I hereby declare that I have completed this withholding slip correctly.',
  },
  copy: {
    id: 'Salinan untuk informasi. Bukti pemotongan yang sah dibuat dan ditandatangani di Coretax DJP.',
    en: "A copy for information. The legal slip is made and signed in the Indonesian tax office's Coretax system.",
  },
} satisfies Texts;

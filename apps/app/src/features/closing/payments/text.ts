import { paymentFormatLabels, type PaymentFile } from '@cloud-hr/contract/closing';
import { formatRupiah, groupDigits } from '@cloud-hr/rules/money';
import { joinWordings, plural, type Phrase, type Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Pembayaran gaji', en: 'Paying people' },
  due: (dates: Phrase) => ({ id: `Tanggal bayar ${dates.id}`, en: `Pay date ${dates.en}` }),
  net: { id: 'Gaji bersih di slip', en: 'Net pay on payslips' },
  inFiles: { id: 'Dalam berkas pembayaran', en: 'In payment files' },
  leftOut: {
    id: 'Masih perlu dibayar, lewat berkas lain atau lembar biasa untuk tunai:',
    en: 'Still to be paid, by another file or by a plain sheet for cash:',
  },
  notTransferable: {
    id: 'Belum dapat ditransfer. Lengkapi rekeningnya, atau bayar tunai dengan lembar biasa:',
    en: 'These cannot be transferred yet. Complete their account, or pay cash by a plain sheet:',
  },
  untried: {
    id: 'Format berkas ini belum pernah diuji di bank. Cocokkan totalnya sebelum menyetujui transfer.',
    en: 'These layouts have not been tried against the banks. Check the totals before you release a transfer.',
  },
  fileName: ({ number, format }: PaymentFile) => joinWordings([`#${number}`, paymentFormatLabels[format]], ' '),
  controlTotals: ({ payments, total }: PaymentFile) => ({
    id: `${groupDigits(payments)} pembayaran, ${formatRupiah(total)}`,
    en: `${plural(payments, 'payment')}, ${formatRupiah(total)}`,
  }),
  make: { id: 'Buat berkas pembayaran', en: 'Make a payment file' },
  makeAction: { id: 'Buat berkas', en: 'Make the file' },
  onceOnly: {
    id: 'Setiap slip hanya masuk ke satu berkas. Siapa pun yang sudah ada di berkas lain tidak disertakan.',
    en: 'Each payslip goes into one file only. Anyone who is already in another file is left out.',
  },
  run: { id: 'Penggajian', en: 'Run' },
  format: { id: 'Format', en: 'Format' },
  debitAccount: { id: 'Rekening perusahaan', en: "The company's account" },
  transferDate: { id: 'Tanggal transfer', en: 'Transfer date' },
  ownBankOnly: { id: 'Hanya rekening di bank ini', en: 'Only accounts at this bank' },
  ownBankHint: { id: 'Sisanya dapat dibayar dengan berkas bank lain.', en: "The rest can go in another bank's file." },
  download: (name: Phrase) => ({ id: `Unduh ${name.id}`, en: `Download ${name.en}` }),
  downloaded: { id: 'Sudah diunduh', en: 'Downloaded' },
  notDownloaded: { id: 'Belum diunduh', en: 'Not downloaded yet' },
  downloadAgain: {
    title: { id: 'Berkas ini sudah pernah diunduh', en: 'This file has been downloaded before' },
    body: {
      id: 'Isinya pembayaran yang sama. Jika bank sudah memprosesnya, mengunggahnya lagi akan membayar orang-orang ini dua kali.',
      en: 'It holds the same payments. If the bank has processed it, uploading it again pays these people twice.',
    },
    action: { id: 'Unduh lagi', en: 'Download again' },
  },
  changedAccounts: (count: number) => ({
    id: `${count} rekening diubah setelah penggajian dikunci. Periksa sebelum mengunggah.`,
    en: `${plural(count, 'account')} changed after the run was locked. Check before uploading.`,
  }),
  accountChanged: { id: 'Diubah setelah dikunci', en: 'Changed after the lock' },
  file: { id: 'Berkas pembayaran', en: 'Payment file' },
  madeBy: (name: string) => ({ id: `dibuat oleh ${name}`, en: `made by ${name}` }),
  bank: { id: 'Bank', en: 'Bank' },
  account: { id: 'Nomor rekening', en: 'Account number' },
  reference: { id: 'Referensi', en: 'Reference' },
  withdrawn: { id: 'Ditarik', en: 'Withdrawn' },
  allWithdrawn: {
    id: 'Berkas ini sudah ditarik. Buat berkas baru di Tutup bulan untuk membayar orang-orang ini.',
    en: 'This file has been withdrawn. To pay these people, make a new one under Close the month.',
  },
  withdrawFile: { id: 'Tarik seluruh berkas', en: 'Withdraw the whole file' },
  withdrawOne: { id: 'Tandai tidak terkirim', en: 'Mark as not paid' },
  withdrawWarning: {
    id: 'Lakukan hanya jika uangnya pasti belum terkirim. Setelah ditarik, gaji ini dapat masuk ke berkas baru. Buang salinan berkas lama.',
    en: 'Do this only if the money has certainly not gone. Once withdrawn, this pay can go into a new file. Throw away your copy of the old one.',
  },
} satisfies Texts;

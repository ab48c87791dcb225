import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { plural, type Texts } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';

export const text = {
  loans: { id: 'Pinjaman', en: 'Loans' },
  loan: { id: 'Pinjaman', en: 'Loan' },
  tabs: { open: { id: 'Belum lunas', en: 'Outstanding' }, closed: { id: 'Selesai', en: 'Closed' } },
  add: { id: 'Tambah pinjaman', en: 'Add loan' },
  createFirst: { id: 'Buat pinjaman pertama', en: 'Create first loan' },
  none: {
    open: { id: 'Tidak ada pinjaman yang belum lunas', en: 'No outstanding loans' },
    closed: { id: 'Belum ada pinjaman yang selesai', en: 'No closed loans yet' },
  },
  noneHint: {
    id: 'Cicilan dipotong otomatis dari gaji, dan sisanya berkurang saat penggajian dikunci.',
    en: 'Instalments come out of pay by themselves, and the balance falls when a run is locked.',
  },
  repaidBeforeHint: {
    id: 'Untuk pinjaman yang sudah berjalan di sistem lama.',
    en: 'For a loan that began in another system.',
  },
  plan: (count: number, last: { period: Period; amount: Rupiah }) => ({
    id: `${count} kali cicilan. Yang terakhir ${formatRupiah(last.amount)}, dari gaji ${formatPeriod(last.period).id}.`,
    en: `${plural(count, 'instalment')}. The last is ${formatRupiah(last.amount)}, from the pay for ${formatPeriod(last.period).en}.`,
  }),
  repaidOf: (repaid: Rupiah, principal: Rupiah) => ({
    id: `Terbayar ${formatRupiah(repaid)} dari ${formatRupiah(principal)}`,
    en: `${formatRupiah(repaid)} of ${formatRupiah(principal)} repaid`,
  }),
  reschedule: { id: 'Ubah jadwal', en: 'Change the schedule' },
  pause: { id: 'Tunda cicilan', en: 'Pause instalments' },
  resume: { id: 'Lanjutkan cicilan', en: 'Resume instalments' },
  untilResumed: { id: 'Sampai dilanjutkan', en: 'Until resumed' },
  skipped: (period: Period) => ({
    id: `Cicilan tidak dipotong dari gaji ${formatPeriod(period).id}.`,
    en: `No instalment is taken from the pay for ${formatPeriod(period).en}.`,
  }),
  paused: (from: Period, to: Period | null) => ({
    id: `Cicilan ditunda mulai gaji ${formatPeriod(from).id} sampai ${to ? formatPeriod(to).id : 'dilanjutkan'}.`,
    en: `Instalments are paused from the pay for ${formatPeriod(from).en} ${to ? `through ${formatPeriod(to).en}` : 'until resumed'}.`,
  }),
  owedByLeaver: {
    id: 'Sisa pinjaman dipotong dari gaji terakhir sejauh batas potongan mengizinkan. Selebihnya perlu dilunasi langsung.',
    en: 'The last pay repays as much as the ceiling on deductions allows. The rest has to be repaid directly.',
  },
  repay: { id: 'Catat pembayaran', en: 'Record a repayment' },
  kind: { id: 'Cara', en: 'How' },
  noteHint: { id: 'Karyawan dapat melihatnya.', en: 'The employee can see it.' },
  writeOffHint: {
    id: 'Penghapusan tidak otomatis ditambahkan ke penghasilan kena pajak karyawan.',
    en: "A write-off is not added to the employee's taxable income by itself.",
  },
  ledger: { id: 'Riwayat', en: 'Ledger' },
  leaves: (remaining: Rupiah) => ({ id: `Sisa ${formatRupiah(remaining)}`, en: `${formatRupiah(remaining)} left` }),
  schedule: { id: 'Cicilan berikutnya', en: 'Instalments to come' },
  scheduleHint: {
    id: 'Cicilan dapat lebih kecil jika seluruh potongan mencapai batas menurut peraturan.',
    en: 'An instalment can be smaller when deductions reach their legal ceiling.',
  },
  lastInstalment: { id: 'Cicilan terakhir', en: 'Last instalment' },
  laterInstalments: (count: number) => ({ id: `${count} cicilan sesudahnya`, en: plural(count, 'later instalment') }),
  payFor: { id: 'Gaji bulan', en: 'Pay for' },
  reverse: { id: 'Batalkan catatan', en: 'Reverse' },
  reverseQuestion: { id: 'Batalkan catatan ini?', en: 'Reverse this entry?' },
  reverseEffect: (amount: Rupiah) => ({
    id: `${formatRupiah(amount)} kembali menjadi sisa pinjaman. Kedua catatan tetap ada di riwayat.`,
    en: `${formatRupiah(amount)} is owed again. Both entries stay in the ledger.`,
  }),
  loanOf: (principal: Rupiah) => ({
    id: `pinjaman ${formatRupiah(principal)} ini`,
    en: `this loan of ${formatRupiah(principal)}`,
  }),
  deleteEffect: {
    id: 'Hanya untuk pinjaman yang salah catat. Pinjaman dan riwayatnya akan hilang.',
    en: 'Only for a loan entered by mistake. The loan and its ledger will be gone.',
  },
} satisfies Texts;

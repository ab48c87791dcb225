import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Texts } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';

export const text = {
  destination: { id: 'Tujuan', en: 'Destination' },
  purpose: { id: 'Keperluan', en: 'Purpose' },
  dates: { id: 'Tanggal', en: 'Dates' },
  advance: { id: 'Uang muka', en: 'Advance' },
  recovered: { id: 'Sudah dipotong dari gaji', en: 'Deducted from pay so far' },
  outstanding: { id: 'Sisa uang muka', en: 'Outstanding' },
  advanceOf: (advance: Rupiah) => ({
    id: `Uang muka ${formatRupiah(advance)}`,
    en: `Advance of ${formatRupiah(advance)}`,
  }),
  advanceHint: {
    id: 'Diselesaikan dengan kuitansi sepulang dinas.',
    en: 'It is settled against receipts after the trip.',
  },
  settlement: { id: 'Penyelesaian biaya', en: 'Settlement' },
  settle: { id: 'Selesaikan biaya', en: 'Settle the trip' },
  unsettled: (destination: string, advance: Rupiah) => ({
    id: `Uang muka ${formatRupiah(advance)} untuk dinas ke ${destination} belum diselesaikan.`,
    en: `The advance of ${formatRupiah(advance)} for your trip to ${destination} is not settled yet.`,
  }),
  unsettledAdvances: { id: 'Uang muka yang belum diselesaikan', en: 'Unsettled advances' },
  allSettled: { id: 'Tidak ada uang muka yang tertunggak', en: 'No advance is outstanding' },
  allSettledHint: {
    id: 'Dinas dengan uang muka tampil di sini sejak hari pertamanya sampai biayanya diselesaikan.',
    en: 'A trip with an advance appears here from its first day until it is settled.',
  },

  receipt: (number: number) => ({ id: `Kuitansi ${number}`, en: `Receipt ${number}` }),
  addReceipt: { id: 'Tambah kuitansi', en: 'Add receipt' },
  spentOn: { id: 'Biaya untuk', en: 'Spent on' },
  proof: { id: 'Foto kuitansi', en: 'Picture of the receipt' },
  noProof: { id: 'Tanpa bukti', en: 'No proof attached' },
  spent: { id: 'Jumlah kuitansi', en: 'Receipts' },
  perDiem: { id: 'Uang saku', en: 'Per diem' },
  perDiemHint: {
    id: 'Untuk semua hari dinas. Tanpa kuitansi, dan kena PPh 21.',
    en: 'For all days of the trip. It needs no receipt, and is taxed.',
  },
  owedToEmployee: { id: 'Dibayar bersama gaji', en: 'Paid with salary' },
  owedByEmployee: { id: 'Dipotong dari gaji', en: 'Deducted from salary' },
  paidIn: (period: Period) => ({
    id: `Selesai lewat penggajian ${formatPeriod(period).id}`,
    en: `Settled in the ${formatPeriod(period).en} payroll`,
  }),
} satisfies Texts;

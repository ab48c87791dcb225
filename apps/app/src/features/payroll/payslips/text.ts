import { groupDigits } from '@cloud-hr/rules/money';
import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  taxSlips: { id: 'Bukti potong pajak', en: 'Tax slips' },
  loans: { id: 'Pinjaman', en: 'Loans' },
  noPayslips: { id: 'Belum ada slip gaji', en: 'No payslips yet' },
  noPayslipsHint: {
    id: 'Slip gaji muncul di sini begitu penggajiannya dikunci.',
    en: 'A payslip appears here as soon as its run is locked.',
  },
  downloadPdf: { id: 'Unduh PDF', en: 'Download PDF' },
  preview: { id: 'Pratinjau', en: 'Preview' },
  previous: { id: 'Slip sebelumnya', en: 'Previous payslip' },
  next: { id: 'Slip berikutnya', en: 'Next payslip' },
  placeOf: (place: number, total: number) => ({
    id: `${groupDigits(place)} dari ${groupDigits(total)}`,
    en: `${groupDigits(place)} of ${groupDigits(total)}`,
  }),
  openProfile: { id: 'Buka data karyawan', en: "Open the employee's record" },
  otherPayslips: { id: 'Slip gajinya yang lain', en: 'Their other payslips' },
  lastPay: {
    id: 'Ini gaji terakhirnya, termasuk haknya saat keluar.',
    en: 'This is their last pay, with what they are owed on leaving.',
  },
  openHint: {
    id: 'Buka sebuah baris untuk melihat cara menghitungnya.',
    en: 'Open a line to see how it was worked out.',
  },
  source: (article: string) => ({ id: `Dasar hukum: ${article}`, en: `Legal basis: ${article}` }),
  details: { id: 'Keterangan', en: 'Details' },
  deductionsRefund: { id: 'Pengembalian potongan', en: 'Deductions refunded' },
  taxRefund: { id: 'Pengembalian pajak', en: 'Tax refund' },
  decemberTax: { id: 'Perkiraan PPh 21 Desember', en: "Estimate of December's PPh 21" },
  decemberRefund: { id: 'Perkiraan pajak yang dikembalikan pada Desember', en: "Estimate of December's tax refund" },
  decemberHint: (yearTax: string) => ({
    id: `Pada Desember, pajak setahun (kira-kira ${yearTax}) dihitung ulang lalu dikurangi yang sudah dipotong. Perkiraan ini menganggap gaji dan tunjangan tetap sama, tanpa lembur atau bonus lagi.`,
    en: `In December the year's tax (about ${yearTax}) is worked out in full, less what was withheld. This assumes the same salary and allowances, and no further overtime or bonus.`,
  }),
  collect: { id: 'Tagih terpisah', en: 'Collect separately' },
  collectQuestion: (amount: string) => ({
    id: `Tagih ${amount} secara terpisah?`,
    en: `Collect ${amount} separately?`,
  }),
  collectEffect: {
    id: 'Gaji bersih menjadi nol dan kekurangannya dicatat sebagai piutang. Penggajian berikutnya tidak memotongnya secara otomatis.',
    en: 'Net pay becomes zero, and the shortfall is booked as a receivable. No later run deducts it by itself.',
  },
  enterAmount: { id: 'Isi jumlah', en: 'Enter an amount' },
  changeAmount: { id: 'Ubah jumlah', en: 'Change the amount' },
  amountHint: {
    id: 'Menggantikan hasil hitungan pada penggajian ini saja. Kosongkan untuk mengembalikannya.',
    en: 'Replaces the calculated amount in this run only. Leave it empty to get that back.',
  },
  correctionHint: {
    id: 'Ditambahkan di atas rapel yang sudah dihitung. Pakai tanda minus untuk menarik kembali.',
    en: 'Comes on top of the back pay already calculated. A minus sign takes pay back.',
  },
  note: { id: 'Catatan pada slip', en: 'Note on the payslip' },
  choices: { id: 'Pilihan perhitungan', en: 'Calculation choices' },
  choiceHints: {
    daysWorked: {
      id: 'Tidak mengubah upah. Kosongkan untuk memakai data kehadiran.',
      en: 'It does not change the wage. Leave it empty to use attendance.',
    },
    companyUangPisah: {
      id: 'Kosongkan untuk mengikuti pengaturan penggajian.',
      en: 'Leave it empty to follow the payroll settings.',
    },
    pensionBenefit: {
      id: 'Bagian perusahaan mengurangi pesangon jika undang-undang membolehkan. JHT dan JP tidak termasuk.',
      en: "The employer's share lowers severance where the law allows. JHT and JP do not count.",
    },
    annualised: {
      id: 'Hanya jika ia baru datang ke Indonesia tahun ini, atau meninggalkan Indonesia untuk selamanya.',
      en: 'Only if they arrived in Indonesia this year, or are leaving it for good.',
    },
    waiveArrears: {
      id: 'Misalnya karena sudah dibayar dengan cara lain. Setelah dikunci, koreksi ini tidak muncul lagi.',
      en: 'For instance because they were settled another way. After the lock they do not come back.',
    },
  },
  usualPkwtTax: {
    id: 'Final jika keluar, bersama gaji jika diperpanjang',
    en: 'Final on leaving, with salary on renewal',
  },
} satisfies Texts;

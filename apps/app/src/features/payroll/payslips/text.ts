import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  payslips: { id: 'Slip gaji', en: 'Payslips' },
  taxSlips: { id: 'Bukti potong pajak', en: 'Tax slips' },
  noPayslips: { id: 'Belum ada slip gaji', en: 'No payslips yet' },
  noPayslipsHint: {
    id: 'Slip gaji muncul di sini begitu penggajiannya dikunci.',
    en: 'A payslip appears here as soon as its run is locked.',
  },
  downloadPdf: { id: 'Unduh PDF', en: 'Download PDF' },
  preview: { id: 'Pratinjau', en: 'Preview' },
  tapHint: {
    id: 'Ketuk sebuah baris untuk melihat cara menghitungnya.',
    en: 'Tap a line to see how it was worked out.',
  },
  source: (article: string) => ({ id: `Dasar hukum: ${article}`, en: `Legal basis: ${article}` }),
  details: { id: 'Keterangan', en: 'Details' },
  taxRefund: { id: 'Pengembalian pajak', en: 'Tax refund' },
  decemberTax: { id: 'Perkiraan PPh 21 Desember', en: "Estimate of December's PPh 21" },
  decemberRefund: { id: 'Perkiraan pajak yang dikembalikan pada Desember', en: "Estimate of December's tax refund" },
  decemberHint: (yearTax: string) => ({
    id: `Pada Desember, pajak setahun (kira-kira ${yearTax}) dihitung ulang lalu dikurangi yang sudah dipotong. Perkiraan ini menganggap gaji dan tunjangan tetap sama, tanpa lembur atau bonus lagi.`,
    en: `In December the year's tax (about ${yearTax}) is worked out in full, less what was withheld. This assumes the same salary and allowances, and no further overtime or bonus.`,
  }),
  fix: { id: 'Perbaiki', en: 'Fix' },
  collect: { id: 'Tagih terpisah', en: 'Collect separately' },
  enterAmount: { id: 'Isi jumlah', en: 'Enter an amount' },
  changeAmount: { id: 'Ubah jumlah', en: 'Change the amount' },
  amountHint: {
    id: 'Menggantikan hasil hitungan pada penggajian ini saja. Kosongkan untuk mengembalikannya.',
    en: 'Replaces the calculated amount in this run only. Leave it empty to get that back.',
  },
  note: { id: 'Catatan pada slip', en: 'Note on the payslip' },
  choices: { id: 'Pilihan perhitungan', en: 'Calculation choices' },
  choiceHints: {
    daysWorked: { id: 'Kosongkan untuk memakai data kehadiran.', en: 'Leave it empty to use attendance.' },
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
  recalculate: { id: 'Hitung ulang', en: 'Recalculate' },
  recalculated: { id: 'Sudah dihitung ulang', en: 'Recalculated' },
} satisfies Texts;

import type { Texts } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';

export const text = {
  title: { id: 'Saldo awal pajak', en: 'Opening figures' },
  intro: {
    id: 'Mulai memakai Cloud HR di tengah tahun? Isi bulan yang dibayar di sistem lama agar pajak Desember dan 1721-A1 mencakup setahun penuh. Bulan itu tidak dibayar lagi.',
    en: "Moving in mid-year? Enter the months that your old system paid, so that December's tax and form 1721-A1 cover the whole year. They are not paid again.",
  },
  nobody: { id: 'Tidak ada karyawan pada tahun ini', en: 'Nobody was employed in this year' },
  nobodyHint: {
    id: 'Tambahkan karyawan dahulu, atau pilih tahun lain.',
    en: 'Add employees first, or choose another year.',
  },
  month: { id: 'Bulan', en: 'Month' },
  months: { id: 'Bulan yang diisi', en: 'Months entered' },
  gross: { id: 'Bruto kena pajak', en: 'Taxable gross' },
  contributions: { id: 'Iuran dan zakat', en: 'Contributions and zakat' },
  tax: { id: 'PPh 21', en: 'PPh 21' },
  paidElsewhere: { id: 'Dibayar di sistem lama', en: 'Paid in another system' },
  noMonths: { id: 'Belum ada bulan yang diisi', en: 'No months entered' },
  noMonthsHint: {
    id: 'Tidak perlu diisi jika semua gaji tahun ini dihitung di Cloud HR.',
    en: "None are needed if all of this year's pay was run in Cloud HR.",
  },
  addMonths: { id: 'Isi bulan', en: 'Enter months' },
  from: { id: 'Dari bulan', en: 'First month' },
  to: { id: 'Sampai bulan', en: 'Last month' },
  eachMonth: {
    id: 'Isi angka untuk satu bulan. Setiap bulan dalam rentang ini mendapat angka yang sama, menggantikan yang sudah ada.',
    en: "Enter one month's figures. Every month in the range gets the same, in place of what it had.",
  },
  income: { id: 'Penghasilan', en: 'Income' },
  withheld: { id: 'Pengurang dan pajak', en: 'Deductions and tax' },
  insuranceHint: {
    id: 'JKK, JKM, dan BPJS Kesehatan dari perusahaan.',
    en: "The employer's JKK, JKM and BPJS health.",
  },
  oldAgeHint: { id: 'JHT dan JP yang dibayar karyawan.', en: "The employee's own JHT and JP." },
  figuresFor: (period: Period) => ({
    id: `angka ${formatPeriod(period).id}`,
    en: `the figures for ${formatPeriod(period).en}`,
  }),
  figuresFrom: (employer: string) => ({ id: `angka dari ${employer}`, en: `the figures from ${employer}` }),
  deleteEffect: {
    id: 'Angka ini tidak lagi dihitung dalam pajak setahun dan formulir 1721-A1.',
    en: "These figures will no longer count in the year's tax or on form 1721-A1.",
  },
  earlierEmployer: { id: 'Pemberi kerja sebelumnya', en: 'Earlier employer' },
  earlierHint: {
    id: 'Jika karyawan menyerahkan 1721-A1 / BPA1 tahun ini dari pemberi kerja lain, angkanya digabung pada masa pajak terakhir.',
    en: "If the employee hands in this year's 1721-A1 / BPA1 from another employer, its figures are merged in the last tax period.",
  },
  enterEarlier: { id: 'Isi dari bukti potongnya', en: 'Enter from their slip' },
  slipNumberHint: {
    id: 'Coretax memerlukannya untuk menggabungkan kedua bukti potong.',
    en: 'Coretax needs it to merge the two slips.',
  },
  origins: {
    awaited: {
      id: 'Angkanya terisi sendiri setelah perusahaan itu mengunci gaji terakhir karyawan di sana.',
      en: "The figures arrive by themselves once that company locks the employee's last pay there.",
    },
    group: {
      id: 'Diambil otomatis dari penggajian masa kerja sebelumnya, dan ikut diperbarui bila dikoreksi di sana.',
      en: "Taken from the earlier employment's payroll, and updated if it is corrected there.",
    },
  },
} satisfies Texts;

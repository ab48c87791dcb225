import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  latestPayslip: { id: 'Slip gaji terakhir', en: 'Latest payslip' },
  payOn: (date: Phrase) => ({ id: `Tanggal bayar ${date.id}`, en: `Pay date ${date.en}` }),
  showPay: { id: 'Tampilkan gaji bersih', en: 'Show net pay' },
  hidePay: { id: 'Sembunyikan gaji bersih', en: 'Hide net pay' },
} satisfies Texts;

import type { Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';

/** For Home's card. */
export const firstScreenText = {
  latestPayslip: { id: 'Slip gaji terakhir', en: 'Latest payslip' },
  payOn: (date: LocalDate) => ({ id: `Tanggal bayar ${formatDate(date).id}`, en: `Pay date ${formatDate(date).en}` }),
  showPay: { id: 'Tampilkan gaji bersih', en: 'Show net pay' },
  hidePay: { id: 'Sembunyikan gaji bersih', en: 'Hide net pay' },
} satisfies Texts;

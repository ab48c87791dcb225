import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';

export const text = {
  latestPayslip: { id: 'Slip gaji terakhir', en: 'Latest payslip' },
  paidOn: (date: Phrase) => ({ id: `Dibayar ${date.id}`, en: `Paid on ${date.en}` }),
  showPay: { id: 'Tampilkan gaji bersih', en: 'Show net pay' },
  hidePay: { id: 'Sembunyikan gaji bersih', en: 'Hide net pay' },
  thrDeadlines: { id: 'Tenggat THR', en: 'THR deadlines' },
  thrDue: (date: Phrase, unpaid: number) => ({
    id: `Paling lambat ${date.id} · ${unpaid} orang`,
    en: `Due by ${date.en} · ${plural(unpaid, 'person', 'people')}`,
  }),
  daysLeft: (days: number) => ({ id: `${days} hari lagi`, en: `${plural(days, 'day')} left` }),
  dueToday: { id: 'Hari ini', en: 'Today' },
  overdue: { id: 'Terlambat', en: 'Overdue' },
  openRun: { id: 'Buka penggajian', en: 'Open the run' },
} satisfies Texts;

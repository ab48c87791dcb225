import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { formatDate, formatPeriod, type LocalDate, type Period } from '@cloud-hr/rules/time';

export const text = {
  title: { id: 'Agenda penggajian', en: 'Next in payroll' },
  notStarted: { id: 'Belum dimulai', en: 'Not started' },
  thrFor: (holiday: Phrase) => ({ id: `THR ${holiday.id}`, en: `THR for ${holiday.en}` }),
  dueBy: (date: LocalDate) => ({ id: `Paling lambat ${formatDate(date).id}`, en: `Due by ${formatDate(date).en}` }),
  close: (period: Period) => ({
    id: `Tutup bulan ${formatPeriod(period).id}`,
    en: `Close ${formatPeriod(period).en}`,
  }),
  payTaxBy: (date: LocalDate) => ({
    id: `Setor PPh 21 paling lambat ${formatDate(date).id}`,
    en: `Pay PPh 21 by ${formatDate(date).en}`,
  }),
  fileTaxBy: (date: LocalDate) => ({
    id: `Lapor PPh 21 paling lambat ${formatDate(date).id}`,
    en: `File PPh 21 by ${formatDate(date).en}`,
  }),
  issueSlips: (count: number) => ({ id: `Terbitkan ${count} bukti potong`, en: `Issue ${plural(count, 'tax slip')}` }),
  daysLeft: (days: number) => ({ id: `${days} hari lagi`, en: `${plural(days, 'day')} left` }),
  dueToday: { id: 'Hari ini', en: 'Today' },
  overdue: { id: 'Terlambat', en: 'Overdue' },
} satisfies Texts;

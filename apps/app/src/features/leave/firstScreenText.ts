import { formatLeaveDays as inDays } from '@cloud-hr/rules/leave';
import type { Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';

/** For Home's card. */
export const firstScreenText = {
  balance: { id: 'Saldo cuti', en: 'Leave balance' },
  request: { id: 'Ajukan cuti', en: 'Request leave' },
  daysLeft: (days: number) => ({ id: `Sisa ${inDays(days).id}`, en: `${inDays(days).en} left` }),
  daysPending: (days: number) => ({ id: `${inDays(days).id} menunggu`, en: `${inDays(days).en} pending` }),
  usableFrom: (date: LocalDate) => ({
    id: `Dapat diambil mulai ${formatDate(date).id}.`,
    en: `It can be taken from ${formatDate(date).en}.`,
  }),
  expiring: ({ days, lastDay }: { days: number; lastDay: LocalDate }) => ({
    id: `Sisa tahun lalu ${inDays(days).id} hangus setelah ${formatDate(lastDay).id}.`,
    en: `${inDays(days).en} carried from last year will lapse after ${formatDate(lastDay).en}.`,
  }),
  lapsing: ({ days, lastDay }: { days: number; lastDay: LocalDate }) => ({
    id: `${inDays(days).id} hangus jika tidak diambil sampai ${formatDate(lastDay).id}.`,
    en: `${inDays(days).en} will lapse unless taken by ${formatDate(lastDay).en}.`,
  }),
} satisfies Texts;

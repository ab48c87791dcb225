import { REMINDER_DAYS, type Employee, type EmployeeRow } from '@cloud-hr/contract/employees';
import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { daysBetween, type LocalDate } from '@cloud-hr/rules/time';
import type { Tone } from '#ui';

const text = {
  active: { id: 'Aktif', en: 'Active' },
  starting: { id: 'Akan masuk', en: 'Starting' },
  leaving: { id: 'Akan keluar', en: 'Leaving' },
  left: { id: 'Sudah keluar', en: 'Left' },
  expired: { id: 'Sudah lewat', en: 'Expired' },
  today: { id: 'Hari ini', en: 'Today' },
  inDays: (days: number) => ({ id: `${days} hari lagi`, en: `${plural(days, 'day')} left` }),
} satisfies Texts;

/** On a day long before someone left, they were simply active. */
const NOTICE_DAYS = 90;

interface Standing {
  label: Phrase;
  tone: Tone;
}

export function employmentOn(
  day: LocalDate,
  { joinDate, endDate }: Pick<EmployeeRow, 'joinDate' | 'endDate'>,
): Standing {
  if (joinDate > day) return { label: text.starting, tone: 'info' };
  if (endDate && endDate < day) return { label: text.left, tone: 'neutral' };
  if (endDate && daysBetween(day, endDate) <= NOTICE_DAYS) return { label: text.leaving, tone: 'warning' };
  return { label: text.active, tone: 'success' };
}

/** Undefined while the deadline is still far off. */
export function urgencyOf(dueOn: LocalDate, today: LocalDate): Standing | undefined {
  const days = daysBetween(today, dueOn);
  if (days <= 0) return { label: days < 0 ? text.expired : text.today, tone: 'danger' };
  return days <= REMINDER_DAYS ? { label: text.inDays(days), tone: 'warning' } : undefined;
}

export const isLatestEmployment = ({ joinDate, otherEmployments }: Employee): boolean =>
  otherEmployments.every((other) => other.joinDate < joinDate);

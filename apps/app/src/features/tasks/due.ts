import type { Phrase } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { text } from './text';

export function describeDue(dueDate: LocalDate | null, today: LocalDate): Phrase | undefined {
  if (dueDate === null) return undefined;
  if (dueDate === today) return text.dueToday;
  return (dueDate < today ? text.overdue : text.due)(formatDate(dueDate));
}

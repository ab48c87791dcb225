import type { Wording } from '@cloud-hr/rules/text';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { Glyph } from '#ui';

export interface Task {
  icon: Glyph;
  title: Wording;
  context: Wording | null;
  dueDate: LocalDate | null;
  /** It bears on pay, so it goes first although it has no due date. */
  isUrgent?: boolean;
  href: string;
}

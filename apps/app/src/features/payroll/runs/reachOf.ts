import { runModeLabels, type PayrollRun } from '@cloud-hr/contract/payroll';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { text } from './text';

/** What tells a run from others of its kind and month. Only monthly pay reaches everyone. */
export function reachOf({ kind, mode, employeeName, thrHoliday, note }: PayrollRun): Phrase | undefined {
  const isMonthly = kind === 'regular';
  const parts = [
    note,
    employeeName ?? (isMonthly && text.everyone),
    isMonthly && mode === 'manual' && runModeLabels.manual,
    thrHoliday && text.holidayOn(thrHoliday),
  ];
  return parts.some(Boolean) ? joinWordings(parts) : undefined;
}

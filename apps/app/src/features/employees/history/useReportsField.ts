import { useReportCount } from '../useReportCount';
import { text } from './text';

/** Words the field that hands a leaver's direct reports to a colleague. Null for someone who has none. */
export function useReportsField(managerId: string) {
  const count = useReportCount(managerId);
  return count ? ({ name: 'reportsGoToId', label: text.reportsGoTo(count), blank: text.decideLater } as const) : null;
}

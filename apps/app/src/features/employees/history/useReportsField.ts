import { api, useRead } from '#data';
import { text } from './text';

/** Words the field that hands a leaver's direct reports to a colleague. Null for someone who has none. */
export function useReportsField(managerId: string) {
  const count = useRead(api.employees.list, { managerId, status: 'active', limit: 1 }).data?.total;
  return count ? ({ name: 'reportsGoToId', label: text.reportsGoTo(count), blank: text.decideLater } as const) : null;
}

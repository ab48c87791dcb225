import type { Person } from '@cloud-hr/contract/employees';
import { api, useRead } from '#data';

export function usePeople(ids: string[]): Person[] {
  const found = useRead(api.employees.search, ids.length > 0 ? { ids } : null, { live: true }).data ?? [];
  // The last answer stays while the next one loads.
  return found.filter(({ id }) => ids.includes(id));
}

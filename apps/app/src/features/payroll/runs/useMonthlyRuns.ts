import type { Period } from '@cloud-hr/rules/time';
import { api, useRead } from '#data';

export interface MonthlyRuns {
  latest?: Period;
  latestLocked?: Period;
}

/** How far everyone's monthly pay has come. Undefined until that is known. */
export function useMonthlyRuns(): MonthlyRuns | undefined {
  const runs = useRead(api.payroll.listRuns, { kind: 'regular', scope: 'all', limit: 12 }).data?.items;
  return runs && { latest: runs[0]?.period, latestLocked: runs.find(({ status }) => status === 'locked')?.period };
}

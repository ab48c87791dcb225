import { asPeriod } from '@cloud-hr/contract/core';
import { periodOf, type Period } from '@cloud-hr/rules/time';
import { api, useCompany, useRead } from '#data';
import { useUrlParam, type Loadable } from '#ui';

/** The month in the address, or else the latest that has a locked run. */
export function useClosingMonth(): [Loadable<Period>, (period: Period) => void] {
  const { today } = useCompany();
  const [given, choose] = useUrlParam('period');
  const chosen = asPeriod(given);
  const runs = useRead(api.payroll.listRuns, chosen ? null : { status: 'locked', limit: 1 });
  return [{ ...runs, data: chosen ?? (runs.data && (runs.data.items[0]?.period ?? periodOf(today))) }, choose];
}

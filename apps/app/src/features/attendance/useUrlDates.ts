import { field } from '@cloud-hr/contract/core';
import { periodOf } from '@cloud-hr/rules/time';
import { useCompany } from '#data';
import { useUrlParam } from '#ui';

/** The month in the address, or else this one. */
export function useUrlPeriod() {
  const [[period, setPeriod], { today }] = [useUrlParam('period'), useCompany()];
  return [field.period.safeParse(period).data ?? periodOf(today), setPeriod] as const;
}

export function useUrlDate() {
  const [date, setDate] = useUrlParam('date');
  return [field.date.safeParse(date).data, setDate] as const;
}

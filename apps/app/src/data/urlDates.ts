import { asDate, asPeriod, asYear } from '@cloud-hr/contract/core';
import { periodOf, yearOf } from '@cloud-hr/rules/time';
import { useUrlParam } from '#ui';
import { useCompany } from './company';

/** The year in the address, or else this one. */
export function useUrlYear() {
  const [[year, setYear], { today }] = [useUrlParam('year'), useCompany()];
  return [asYear(year) ?? yearOf(today), (next: number) => setYear(String(next))] as const;
}

/** The month in the address, or else this one. */
export function useUrlPeriod() {
  const [[period, setPeriod], { today }] = [useUrlParam('period'), useCompany()];
  return [asPeriod(period) ?? periodOf(today), setPeriod] as const;
}

export function useUrlDate() {
  const [date, setDate] = useUrlParam('date');
  return [asDate(date), setDate] as const;
}

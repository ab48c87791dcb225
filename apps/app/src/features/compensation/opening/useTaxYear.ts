import { yearOf } from '@cloud-hr/rules/time';
import { useCompany } from '#data';
import { useUrlParam } from '#ui';

export function useTaxYear() {
  const { today } = useCompany();
  const [year, setYear] = useUrlParam('year');
  return [Number(year) || yearOf(today), (next: number) => setYear(String(next))] as const;
}

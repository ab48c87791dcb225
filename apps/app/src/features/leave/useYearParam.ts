import { field } from '@cloud-hr/contract/core';
import { yearOf } from '@cloud-hr/rules/time';
import { useCompany } from '#data';
import { useUrlParam } from '#ui';

/** The props of a `YearStepper` that keeps its year in the address. */
export function useYearParam() {
  const [year, setYear] = useUrlParam('year');
  const { today } = useCompany();
  return {
    value: field.year.safeParse(Number(year)).data ?? yearOf(today),
    onChange: (next: number) => setYear(String(next)),
  };
}

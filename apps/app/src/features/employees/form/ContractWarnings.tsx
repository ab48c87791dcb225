import type { LocalDate } from '@cloud-hr/rules/time';
import { api, useRead, useValidInput } from '#data';
import { Warnings } from '../Warnings';

/** Tests a PKWT term against the law while its dates are being typed. */
export function ContractWarnings(term: {
  employeeId?: string;
  startDate?: LocalDate | null;
  endDate?: LocalDate | null;
}) {
  const { checkContract } = api.employees;
  const warnings = useRead(checkContract, useValidInput(checkContract, term), { live: true });
  return <Warnings warnings={warnings.data} />;
}

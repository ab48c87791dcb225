import type { Loan } from '@cloud-hr/contract/loans';
import { api, useCompany, useRead } from '#data';

/** One person's loans, the reader's own unless stated. None where the reader may not see them. */
export function useLoansOf(person?: string): Loan[] {
  const company = useCompany();
  const employeeId = company.can('loans.read') && (person ?? company.employeeId);
  const input = employeeId ? ({ employeeId, sort: 'remaining', order: 'desc' } as const) : null;
  return useRead(api.loans.list, input).data?.items ?? [];
}

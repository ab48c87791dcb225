import { hiringRefusals } from '@cloud-hr/contract/employees';
import { findBank } from '@cloud-hr/rules/banks';
import type { LocalDate } from '@cloud-hr/rules/time';

interface EmploymentDates {
  joinDate: LocalDate;
  serviceDate: LocalDate | null;
  probationEnd: LocalDate | null;
  contractEnd?: LocalDate | null;
}

export function checkDates({ joinDate, serviceDate, probationEnd, contractEnd }: EmploymentDates): void {
  if (serviceDate && serviceDate > joinDate) throw hiringRefusals.serviceAfterJoining();
  if (probationEnd && probationEnd < joinDate) throw hiringRefusals.probationBeforeJoining();
  if (contractEnd && contractEnd < joinDate) throw hiringRefusals.contractBeforeJoining();
}

export function checkBank(bic: string | null): void {
  if (bic && !findBank(bic)) throw hiringRefusals.unknownBank();
}

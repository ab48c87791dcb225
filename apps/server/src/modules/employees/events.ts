import type { LocalDate } from '@cloud-hr/rules/time';
import { defineEvent, type Scope } from '#pipeline';

/** They were hired, edited or moved. */
export const employeesChanged = defineEvent<{ employeeIds: readonly string[] }>();

interface Transfer {
  fromEmployeeId: string;
  toEmployeeId: string;
  toCompanyId: string;
  /** The first day at the new company. */
  effectiveDate: LocalDate;
  inNewCompany<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
}

/** Emitted in the company that is left, once the new employment exists. Each area carries its own records over. */
export const employeeTransferred = defineEvent<Transfer>();

/** Emitted in the company that was to be left, before the new employment is deleted. Each area takes its records back. */
export const transferWithdrawn = defineEvent<Transfer>();

/** A termination or transfer is being withdrawn. An area that has already acted on the exit for good may refuse. */
export const exitWithdrawn = defineEvent<{ employeeId: string; lastDay: LocalDate }>();

/** Emitted just before the record goes, with everything that cascades from it. */
export const employeeDeleting = defineEvent<{ employeeId: string }>();

import type { LocalDate, Period } from '@cloud-hr/rules/time';
import { defineEvent, type Scope } from '#pipeline';
import type { EmployeeRecord } from './tables';

/** They were hired, edited or moved. */
export const employeesChanged = defineEvent<{ employeeIds: readonly string[] }>();

export interface ProfileEdit {
  before: EmployeeRecord;
  after: EmployeeRecord;
  /** The tax year whose PTKP status was set or removed. */
  ptkpYear?: number;
  /** The month that was stated for the tax treatment. */
  treatmentFrom?: Period | null;
}

export const profilesEdited = defineEvent<readonly ProfileEdit[]>();

/** Also for a rehire, and for the new employment of a transfer. */
export const employeesHired = defineEvent<{ employeeIds: readonly string[] }>();

/** Names the new employment. */
export const employeeRehired = defineEvent<{ employeeId: string }>();

export interface Transfer {
  fromEmployeeId: string;
  toEmployeeId: string;
  toCompanyId: string;
  /** The first day at the new company. */
  effectiveDate: LocalDate;
  inNewCompany<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
}

/** Emitted in the company that is left, once the new employment exists. Until its day, it can still be withdrawn. */
export const employeeTransferred = defineEvent<Transfer>();

/** Emitted there once that day has come, and again on later nights: a listener carries over whatever is still behind. */
export const transferInEffect = defineEvent<Transfer>();

/** A termination or transfer has just been withdrawn. An area that has already acted on the exit for good may refuse. */
export const exitWithdrawn = defineEvent<{ employeeId: string; lastDay: LocalDate }>();

/** Emitted just before the record goes, with everything that cascades from it. */
export const employeeDeleting = defineEvent<{ employeeId: string }>();

import type { LoanEntryKind } from '@cloud-hr/contract/loans';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { LocalDate, Period } from '@cloud-hr/rules/time';
import type { GeneratedAlways } from 'kysely';
import type { OwnedRecord, RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    loans: RevisedRecord & {
      sequence: GeneratedAlways<number>;
      employeeId: string;
      purpose: string;
      principal: Rupiah;
      installment: Rupiah;
      grantedOn: LocalDate;
      firstPeriod: Period;
      pausedFrom: Period | null;
      /** Null while a pause has no end. */
      pausedTo: Period | null;
    };
    loanEntries: OwnedRecord & {
      sequence: GeneratedAlways<number>;
      loanId: string;
      kind: LoanEntryKind;
      causeId: string;
      date: LocalDate;
      /** The month whose pay an instalment came out of. */
      period: Period | null;
      /** Positive adds to what is owed. */
      amount: Rupiah;
      note: string | null;
    };
  }
}

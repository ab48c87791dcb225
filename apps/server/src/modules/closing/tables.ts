import type { BpjsAgency, PaymentFormat } from '@cloud-hr/contract/closing';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Instant, LocalDate, Period } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import type { Owned } from '#platform/database';

export interface Transfer {
  /** Sixteen characters that never repeat, so that a bank which checks them refuses a file sent twice. */
  reference: string;
  employeeNumber: string;
  name: string;
  bic: string | null;
  account: string | null;
  amount: Rupiah;
}

declare module '#platform/database' {
  interface Tables {
    paymentFiles: Owned & {
      id: string;
      number: number;
      runId: string;
      format: PaymentFormat;
      debitAccount: string | null;
      transferDate: LocalDate;
      madeAt: Instant;
      madeBy: string;
      downloaded: Generated<boolean>;
    };
    payments: Owned &
      Transfer & {
        id: string;
        fileId: string;
        payslipId: string;
        employeeId: string;
        accountChanged: boolean;
        withdrawn: string | null;
      };
    bpjsBills: Owned & { period: Period; agency: BpjsAgency; amount: Rupiah };
    ledgerAccounts: Owned & { posting: string; code: string; name: string };
  }
}

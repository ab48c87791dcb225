import type { Receipt } from '@cloud-hr/contract/trips';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Period } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import type { Json, Owned } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    trips: Owned & {
      requestId: string;
      destination: string;
      advance: Rupiah;
      /** What locked payslips have deducted of the advance, beyond the part that paid the per diem. */
      recovered: Generated<Rupiah>;
    };
    claims: Owned & {
      requestId: string;
      tripId: string | null;
      description: string;
      receipts: Json<Receipt[]>;
      spent: Rupiah;
      perDiem: Rupiah;
      advance: Rupiah;
      paidPeriod: Period | null;
    };
  }
}

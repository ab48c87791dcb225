import type { Rupiah } from '@cloud-hr/rules/money';
import type { LocalDate, Period } from '@cloud-hr/rules/time';
import type { Json, Owned } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    trips: Owned & { requestId: string; destination: string; advance: Rupiah };
    claims: Owned & {
      requestId: string;
      tripId: string | null;
      description: string;
      receipts: Json<{ date: LocalDate; description: string; amount: Rupiah; fileId: string | null }[]>;
      spent: Rupiah;
      perDiem: Rupiah;
      advance: Rupiah;
      paidPeriod: Period | null;
    };
  }
}

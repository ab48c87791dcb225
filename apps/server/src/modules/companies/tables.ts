import type { GrantedRole } from '@cloud-hr/contract/core';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Instant, LocalDate, TimeZone } from '@cloud-hr/rules/time';
import type { RiskClass } from '@cloud-hr/rules/worker';
import type { Generated } from 'kysely';
import type { OptionalJson, Owned, RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    companies: {
      id: string;
      groupId: string | null;
      name: string;
      npwp: string | null;
      /** The head office's. */
      nitku: string | null;
      bpjsNumbers: OptionalJson<{ kesehatan?: string | null; ketenagakerjaan?: string | null }>;
      riskClass: RiskClass;
      address: string | null;
      logoFileId: string | null;
      signerName: string | null;
      signerNpwp: string | null;
      /** The head office's. */
      timeZone: TimeZone;
      /** Nobody is absent before this day. Null until the company starts attendance. */
      attendanceFrom: LocalDate | null;
      showsSetup: Generated<boolean>;
      revision: Generated<number>;
      createdAt: Instant;
    };
    memberships: RevisedRecord & { userId: string; name: string; employeeId: string | null; roles: GrantedRole[] };
    workLocations: RevisedRecord & {
      name: string;
      isHeadOffice: Generated<boolean>;
      regionCode: string;
      timeZone: TimeZone;
      nitku: string | null;
      /** Counts the changes to its minimum wages. */
      wagesRevision: Generated<number>;
    };
    minimumWages: Owned & {
      locationId: string;
      validFrom: LocalDate;
      amount: Rupiah;
      provisional: Generated<boolean>;
    };
  }
}

import type { TableName } from '@cloud-hr/rules/law';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import type { Json, Owned, RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    lawRows: RevisedRecord & {
      tableName: TableName;
      validFrom: LocalDate;
      validTo: LocalDate | null;
      value: Json<unknown>;
      source: string;
      provisional: Generated<boolean>;
    };
    lawConfirmations: Owned & { year: number; confirmedOn: LocalDate; confirmedBy: string };
  }
}

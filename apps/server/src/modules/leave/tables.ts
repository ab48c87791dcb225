import type {
  LeaveDay,
  LeaveEntry,
  LeavePolicy,
  LeaveQuota,
  LeaveSpan,
  StandardLeaveCode,
} from '@cloud-hr/rules/leave';
import type { Wording } from '@cloud-hr/rules/text';
import type { Instant, LocalDate } from '@cloud-hr/rules/time';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Json, Owned, RevisedRecord, Tables } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    leaveTypes: RevisedRecord &
      Omit<LeavePolicy, 'quota'> & {
        sequence: GeneratedAlways<number>;
        standardCode: StandardLeaveCode | null;
        name: Json<Wording>;
        quota: Json<LeaveQuota>;
        keptFromYear: number;
        archived: Generated<boolean>;
      };
    leaveRequests: Owned & {
      requestId: string;
      /** The request's own dates. */
      firstDay: LocalDate;
      lastDay: LocalDate;
      leaveTypeId: string;
      halfDays: Json<NonNullable<LeaveSpan['halfDays']>>;
      days: Json<LeaveDay[]>;
    };
    leaveEntries: Owned &
      LeaveEntry & {
        id: GeneratedAlways<number>;
        employeeId: string;
        leaveTypeId: string;
        requestId: string | null;
        note: string | null;
        authorName: string | null;
        createdAt: Instant;
      };
  }
}

export type LeaveTypeRow = Selectable<Tables['leaveTypes']>;

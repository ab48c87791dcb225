import type { HistoryEntry, RequestStatus, RequestSubject } from '@cloud-hr/contract/requests';
import type { Wording } from '@cloud-hr/rules/text';
import type { Instant, LocalDate } from '@cloud-hr/rules/time';
import type { RequestStep, WorkflowStep } from '@cloud-hr/rules/workflow';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Json, OptionalJson, Owned, OwnedRecord, Tables } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    workflows: Owned & { subject: RequestSubject; steps: Json<WorkflowStep[]>; revision: number };
    requests: OwnedRecord & {
      sequence: GeneratedAlways<number>;
      subject: RequestSubject;
      status: RequestStatus;
      employeeId: string | null;
      requesterId: string;
      requesterName: string;
      title: Json<Wording>;
      reason: string | null;
      fromDate: LocalDate;
      toDate: LocalDate;
      payload: Json<Record<string, unknown>>;
      steps: OptionalJson<RequestStep[]>;
      currentStep: Generated<number>;
      history: OptionalJson<HistoryEntry[]>;
      notifiedOn: LocalDate | null;
      createdAt: Instant;
      updatedAt: Instant;
    };
    requestDeciders: Owned & { actorId: string; requestId: string; employeeId: string | null };
    requestFiles: Owned & { requestId: string; fileId: string };
    delegations: OwnedRecord & { fromUserId: string; toUserId: string; fromDate: LocalDate; toDate: LocalDate };
  }
}

export type RequestRow = Selectable<Tables['requests']>;

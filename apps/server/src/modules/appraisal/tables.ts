import type { AppraisalKind, AppraisalStatus, CycleStatus, Question } from '@cloud-hr/contract/appraisal';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import type { Json, OptionalJson, OwnedRecord, RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    appraisalTemplates: RevisedRecord & { name: string; questions: Json<Question[]> };
    appraisalCycles: RevisedRecord & {
      templateId: string | null;
      templateName: string;
      questions: Json<Question[]>;
      period: string;
      withSelf: boolean;
      dueDate: LocalDate;
      status: Generated<CycleStatus>;
      closedOn: LocalDate | null;
      remindedOn: LocalDate | null;
    };
    appraisals: OwnedRecord & {
      cycleId: string;
      employeeId: string;
      kind: AppraisalKind;
      raterId: string | null;
      answers: OptionalJson<Record<string, number>>;
      comments: OptionalJson<Record<string, string>>;
      autoScore: number | null;
      adjustedScore: number | null;
      adjustReason: string | null;
      adjustedBy: string | null;
      status: Generated<AppraisalStatus>;
    };
  }
}

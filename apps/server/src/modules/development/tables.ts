import type {
  AssessmentResult,
  AssessmentType,
  Criterion,
  DevProgram,
  EnrollmentStatus,
  Extension,
  LevelSource,
} from '@cloud-hr/contract/development';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Instant, LocalDate } from '@cloud-hr/rules/time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, OptionalJson, Owned, OwnedRecord, RevisedRecord } from '#platform/database';

type LevelsByCompetency = OptionalJson<Record<string, number>>;

declare module '#platform/database' {
  interface Tables {
    competencies: RevisedRecord & {
      name: string;
      description: string | null;
      levelDescriptions: string[];
      levels: GeneratedAlways<number>;
      archived: boolean;
    };
    positionTargets: Owned & { positionId: string; competencyId: string; target: number };
    employeeCompetencies: Owned & {
      employeeId: string;
      competencyId: string;
      personalTarget: number | null;
      actual: number | null;
    };
    levelChanges: Owned & {
      id: GeneratedAlways<number>;
      employeeId: string;
      competencyId: string;
      level: number;
      date: LocalDate;
      source: LevelSource;
      note: string | null;
      recordedBy: string;
    };
    devPrograms: RevisedRecord & {
      name: string;
      description: string | null;
      activities: Json<DevProgram['activities']>;
      onOffer: boolean;
      archived: boolean;
    };
    programCompetencies: Owned & { programId: string; competencyId: string };
    enrollments: OwnedRecord & {
      employeeId: string;
      programId: string;
      status: EnrollmentStatus;
      startedOn: LocalDate;
      closedOn: LocalDate | null;
      closedBy: string | null;
      score: number | null;
      note: string | null;
      levelsBefore: LevelsByCompetency;
      levelsAfter: LevelsByCompetency;
    };
    enrollmentActivities: Owned & {
      enrollmentId: string;
      activityId: string;
      place: number;
      title: string;
      dueDate: LocalDate | null;
      doneOn: LocalDate | null;
    };
    activityEvidence: OwnedRecord & {
      enrollmentId: string;
      activityId: string;
      fileId: string | null;
      note: string | null;
      addedAt: Instant;
    };
    mentorships: RevisedRecord & {
      mentorId: string;
      menteeId: string;
      goal: string;
      startedOn: LocalDate;
      targetDate: LocalDate | null;
      endedOn: LocalDate | null;
    };
    mentoringSessions: RevisedRecord & { mentorshipId: string; date: LocalDate; notes: string };
    actionItems: Owned & {
      sessionId: string;
      id: string;
      place: number;
      text: string;
      dueDate: LocalDate | null;
      done: Generated<boolean>;
    };
    assessments: RevisedRecord & {
      employeeId: string;
      type: AssessmentType;
      assessorId: string;
      dueDate: LocalDate;
      scores: LevelsByCompetency;
      note: string | null;
      result: Generated<AssessmentResult>;
      criteria: OptionalJson<Criterion[] | null>;
      decidedOn: LocalDate | null;
      positionId: string | null;
      startsOn: LocalDate | null;
      mentorshipId: string | null;
      allowance: Rupiah | null;
      promotionSalary: Rupiah | null;
      extensions: OptionalJson<Extension[]>;
    };
  }
}

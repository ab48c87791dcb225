import type { ClockRules, ReviewState } from '@cloud-hr/contract/attendance';
import type { ClockFlag, ClockKind, Geofence, GeoPoint, Metres, WorkMode } from '@cloud-hr/rules/attendance';
import type { Phrase } from '@cloud-hr/rules/text';
import type { DateRange, Instant, LocalDate, TimeZone } from '@cloud-hr/rules/time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, OptionalJson, Owned, OwnedRecord, RevisedRecord } from '#platform/database';
import type { FaceEmbedding } from '#platform/faces';

export type WorkAssignment =
  | { kind: 'pattern'; homeWeekdays: number[] }
  | { kind: 'sites'; siteIds: string[] }
  | ({ kind: 'dates'; mode: WorkMode | null } & DateRange);

declare module '#platform/database' {
  interface Tables {
    attendanceSettings: Owned & { rules: Json<ClockRules>; revision: number };
    sites: RevisedRecord & Geofence & { name: string };
    allowedSites: Owned & { employeeId: string; siteId: string };
    workPlans: Owned & { employeeId: string; homeWeekdays: Generated<number[]>; home: OptionalJson<GeoPoint | null> };
    workModeExceptions: Owned & { employeeId: string; date: LocalDate; mode: WorkMode };
    groupWorkAssignments: Owned & {
      sequence: GeneratedAlways<number>;
      orgUnitId: string | null;
      assignment: Json<WorkAssignment>;
    };
    clockConsents: Owned & {
      employeeId: string;
      sequence: GeneratedAlways<number>;
      given: boolean;
      notice: Json<Phrase[]>;
      retentionDays: number;
      at: Instant;
    };
    faceReferences: Owned & {
      employeeId: string;
      fileId: string;
      embedding: Json<FaceEmbedding>;
      model: string;
      setBy: string;
      setAt: Instant;
    };
    clockRecords: OwnedRecord & {
      employeeId: string;
      /** The work date. */
      date: LocalDate;
      kind: ClockKind;
      /** The time that counts. */
      at: Instant;
      deviceTime: Instant;
      receivedAt: Instant;
      updatedAt: Instant;
      zone: TimeZone;
      source: 'app' | 'machine';
      flags: Generated<ClockFlag[]>;
      /** Null when nothing was flagged. A clock counts unless it is rejected. */
      review: ReviewState | null;
      reviewedBy: string | null;
      reviewNote: string | null;
      mode: WorkMode | null;
      siteName: string | null;
      distanceM: Metres | null;
      withinArea: boolean | null;
      /** This, the fence and the selfie are erased together when the retention period ends. */
      position: OptionalJson<(GeoPoint & { accuracyM: Metres | null; mocked: boolean | null }) | null>;
      fence: OptionalJson<Geofence | null>;
      selfieFileId: string | null;
      faceCount: number | null;
      faceDistance: number | null;
      faceModel: string | null;
    };
    correctionRequests: Owned & { requestId: string; firstIn: Instant | null; lastOut: Instant | null };
    attendanceCorrections: OwnedRecord & {
      sequence: GeneratedAlways<number>;
      employeeId: string;
      date: LocalDate;
      firstIn: Instant | null;
      lastOut: Instant | null;
      reason: string;
      /** Who approved or entered it. */
      by: string;
      requestId: string | null;
      recordedAt: Instant;
    };
  }
}

import type { Instant, LocalDate } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import type { RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    announcements: RevisedRecord & {
      title: string;
      body: string;
      shownFrom: LocalDate;
      shownTo: LocalDate | null;
      pinned: boolean;
      fileId: string | null;
      notifies: boolean;
      notified: Generated<boolean>;
      createdAt: Instant;
    };
  }
}

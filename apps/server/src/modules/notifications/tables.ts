import type { Phrase } from '@cloud-hr/rules/text';
import type { Instant } from '@cloud-hr/rules/time';
import type { Json, OwnedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    notifications: OwnedRecord & {
      userId: string;
      title: Json<Phrase>;
      body: Json<Phrase>;
      link: string;
      createdAt: Instant;
      readAt: Instant | null;
    };
  }
}

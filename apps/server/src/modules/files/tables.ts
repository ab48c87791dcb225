import type { Instant } from '@cloud-hr/rules/time';
import type { Owned } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    files: Owned & { id: string; name: string; type: string; size: number; heldFor: string | null; createdAt: Instant };
  }
}

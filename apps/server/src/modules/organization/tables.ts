import type { RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    orgUnits: RevisedRecord & { parentId: string | null; name: string; headEmployeeId: string | null };
    positions: RevisedRecord & { orgUnitId: string; title: string; grade: number };
  }
}

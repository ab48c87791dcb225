import type { LocalDate } from '@cloud-hr/rules/time';
import type { Owned, RevisedRecord } from '#platform/database';

interface UnitState {
  parentId: string | null;
  name: string;
  headEmployeeId: string | null;
}

interface PositionState {
  orgUnitId: string;
  title: string;
  grade: number;
}

declare module '#platform/database' {
  interface Tables {
    orgUnits: RevisedRecord & UnitState & { createdOn: LocalDate | null; deletedOn: LocalDate | null };
    pastOrgUnits: Owned & UnitState & { id: string; until: LocalDate };
    positions: RevisedRecord & PositionState & { createdOn: LocalDate | null; deletedOn: LocalDate | null };
    pastPositions: Owned & PositionState & { id: string; until: LocalDate };
  }
}

import type { GroupTransfer, MovementSummary, NewMovement } from '@cloud-hr/contract/movements';
import type { Change } from '#pipeline';
import type { Json, OptionalJson, RevisedRecord } from '#platform/database';

export type Proposal = NewMovement | GroupTransfer;

/** With every change, also those that some readers may not see. */
export type Summary = Omit<MovementSummary, 'changes'> & { changes: Change[] };

declare module '#platform/database' {
  interface Tables {
    movementProposals: RevisedRecord & {
      employeeId: string;
      details: Json<Proposal>;
      summary: OptionalJson<Summary | null>;
      requestId: string | null;
      proposedBy: string;
    };
  }
}

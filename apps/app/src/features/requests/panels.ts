import type { RequestSubject } from '@cloud-hr/contract/requests';
import type { ComponentType } from 'react';
import { CorrectionPanel } from '#features/attendance';
import { LeavePanel } from '#features/leave';
import { MovementPanel } from '#features/movements';
import { OvertimePanel } from '#features/overtime';
import { LockRequestPanel } from '#features/payroll';
import { ClaimPanel, TripPanel } from '#features/trips';

/** What each subject shows beside its request's timeline. The panel reads its own details. */
export const panels: Record<RequestSubject, ComponentType<{ requestId: string }>> = {
  leave: LeavePanel,
  trip: TripPanel,
  claim: ClaimPanel,
  overtime: OvertimePanel,
  attendanceCorrection: CorrectionPanel,
  movement: MovementPanel,
  payrollLock: LockRequestPanel,
};

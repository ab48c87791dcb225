import type { RequestSubject } from '@cloud-hr/contract/requests';
import type { ComponentType } from 'react';
import { CorrectionPanel } from '#features/attendance';

/** What each subject shows beside its request's timeline. The panel reads its own details. */
export const panels: Partial<Record<RequestSubject, ComponentType<{ requestId: string }>>> = {
  attendanceCorrection: CorrectionPanel,

  // SLOT movement

  // SLOT payrollLock
};

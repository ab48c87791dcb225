import type { RequestSubject } from '@cloud-hr/contract/requests';
import type { ComponentType } from 'react';

/** What each subject shows beside its request's timeline. The panel reads its own details. */
export const panels: Partial<Record<RequestSubject, ComponentType<{ requestId: string }>>> = {
  // SLOT attendanceCorrection

  // SLOT movement

  // SLOT payrollLock
};

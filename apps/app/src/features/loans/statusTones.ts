import type { LoanStatus } from '@cloud-hr/contract/loans';
import type { Tone } from '#ui';

export const statusTones: Record<LoanStatus, Tone> = {
  running: 'info',
  paused: 'warning',
  owedByLeaver: 'danger',
  settled: 'success',
  moved: 'neutral',
};

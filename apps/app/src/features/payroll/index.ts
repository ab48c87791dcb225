import { onDemand } from '#ui';

export * from './LatestPayslipCard';

export const LockRequestPanel = onDemand(() => import('./screens'), 'LockRequestPanel');
export const ThrDeadlinesCard = onDemand(() => import('./screens'), 'ThrDeadlinesCard');

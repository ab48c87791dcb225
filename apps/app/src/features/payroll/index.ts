import { onDemand } from '#ui';

export * from './LatestPayslipCard';

export const LockRequestPanel = onDemand(() => import('./screens'), 'LockRequestPanel');
export const PayrollAgenda = onDemand(() => import('./screens'), 'PayrollAgenda');

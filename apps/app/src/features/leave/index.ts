import { onDemand } from '#ui';

export * from './LeaveCard';
export * from './LeaveDialog';

export const LeavePanel = onDemand(() => import('./screens'), 'LeavePanel');

import { onDemand } from '#ui';

export const LeaveDialog = onDemand(() => import('./screens'), 'LeaveDialog');
export const LeavePanel = onDemand(() => import('./screens'), 'LeavePanel');

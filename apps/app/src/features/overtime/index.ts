import { onDemand } from '#ui';

export const OrderDialog = onDemand(() => import('./screens'), 'OrderDialog');
export const OvertimeDialog = onDemand(() => import('./screens'), 'OvertimeDialog');
export const OvertimePanel = onDemand(() => import('./screens'), 'OvertimePanel');

import { onDemand } from '#ui';

export const PositionDialog = onDemand(() => import('./screens'), 'PositionDialog');

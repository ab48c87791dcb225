import { onDemand } from '#ui';

export { ClockSender } from './outbox/ClockSender';
export { TodayCard } from './TodayCard';

export const CorrectionDialog = onDemand(() => import('./screens'), 'CorrectionDialog');
export const CorrectionPanel = onDemand(() => import('./screens'), 'CorrectionPanel');

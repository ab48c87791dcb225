import { onDemand } from '#ui';

export { CorrectionDialog } from './history/CorrectionDialog';
export { ClockSender } from './outbox/ClockSender';
export { TodayCard } from './TodayCard';

export const CorrectionPanel = onDemand(() => import('./screens'), 'CorrectionPanel');

export { CorrectionPanel } from './CorrectionPanel';
export { CorrectionDialog } from './history/CorrectionDialog';
export { ClockSender } from './outbox/ClockSender';
export { TodayCard } from './TodayCard';

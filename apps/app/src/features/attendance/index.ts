export { CorrectionPanel } from './CorrectionPanel';
export { ClockSender } from './outbox/ClockSender';
export { TodayCard } from './TodayCard';

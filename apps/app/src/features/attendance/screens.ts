export { ClockScreen } from './clock/ClockScreen';
export { CorrectionPanel } from './CorrectionPanel';
export { CorrectionDialog } from './history/CorrectionDialog';
export { HistoryScreen } from './history/HistoryScreen';
export { AttendanceSettingsScreen } from './settings/AttendanceSettingsScreen';
export { TeamAttendanceScreen } from './team/TeamAttendanceScreen';

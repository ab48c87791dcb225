export { LeaveDialog } from './LeaveDialog';
export { LeavePanel } from './LeavePanel';
export { LeaveScreen } from './LeaveScreen';
export { TeamLeaveScreen } from './team/TeamLeaveScreen';
export { LeaveTypesScreen } from './types/LeaveTypesScreen';

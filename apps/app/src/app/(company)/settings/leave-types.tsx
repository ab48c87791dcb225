export { LeaveTypesScreen as default } from '#screens/leave/types/LeaveTypesScreen';

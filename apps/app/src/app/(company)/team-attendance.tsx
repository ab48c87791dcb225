export { TeamAttendanceScreen as default } from '#screens/attendance/team/TeamAttendanceScreen';

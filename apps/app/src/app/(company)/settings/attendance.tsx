export { AttendanceSettingsScreen as default } from '#screens/attendance/settings/AttendanceSettingsScreen';

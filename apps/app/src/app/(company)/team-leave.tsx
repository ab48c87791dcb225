export { TeamLeaveScreen as default } from '#screens/leave/team/TeamLeaveScreen';

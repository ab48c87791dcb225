export { MyScheduleScreen as default } from '#screens/calendar/MyScheduleScreen';

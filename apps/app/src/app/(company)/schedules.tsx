export { SchedulesScreen as default } from '#screens/calendar/SchedulesScreen';

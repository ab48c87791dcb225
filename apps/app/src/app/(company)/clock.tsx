export { ClockScreen as default } from '#screens/attendance/clock/ClockScreen';

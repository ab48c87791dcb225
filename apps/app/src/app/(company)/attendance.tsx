export { HistoryScreen as default } from '#screens/attendance/history/HistoryScreen';

export { RemindersScreen as default } from '#screens/employees/reminders/RemindersScreen';

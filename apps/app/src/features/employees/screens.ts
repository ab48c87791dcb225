export { EmployeesScreen } from './list/EmployeesScreen';
export { EmployeeScreen, OwnProfileScreen } from './profile/ProfileScreens';
export { RemindersScreen } from './reminders/RemindersScreen';

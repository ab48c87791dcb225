export { EmployeeScreen as default } from '#screens/employees/profile/ProfileScreens';

export { EmployeesScreen as default } from '#screens/employees/list/EmployeesScreen';

export { EmployeeLoans } from './EmployeeLoans';

export { EmployeePay } from './amounts/EmployeePay';

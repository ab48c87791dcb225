export { EmployeeLoans } from './EmployeeLoans';
export { LoanScreen } from './LoanScreen';
export { LoansScreen } from './LoansScreen';

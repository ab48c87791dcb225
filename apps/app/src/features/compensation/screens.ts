export { EmployeePay } from './amounts/EmployeePay';
export { RecipientsScreen } from './amounts/RecipientsScreen';
export { OpeningScreen } from './opening/OpeningScreen';
export { PayrollSetupScreen } from './PayrollSetupScreen';

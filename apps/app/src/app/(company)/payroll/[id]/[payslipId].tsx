export { PayslipScreen as default } from '#screens/payroll/payslips/PayslipScreen';

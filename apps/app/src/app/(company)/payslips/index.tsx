export { PayslipsScreen as default } from '#screens/payroll/payslips/PayslipsScreen';

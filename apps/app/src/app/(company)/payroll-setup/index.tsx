export { PayrollSetupScreen as default } from '#screens/compensation/PayrollSetupScreen';

export { LoanScreen as default } from '#screens/loans/LoanScreen';

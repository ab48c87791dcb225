export { LoansScreen as default } from '#screens/loans/LoansScreen';

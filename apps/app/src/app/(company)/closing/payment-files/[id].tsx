export { PaymentFileScreen as default } from '#screens/closing/payments/PaymentFileScreen';

export { JournalScreen } from './books/JournalScreen';
export { ContributionsScreen } from './bpjs/ContributionsScreen';
export { ClosingScreen } from './ClosingScreen';
export { PaymentFileScreen } from './payments/PaymentFileScreen';

import { loans } from '@cloud-hr/contract/loans';
import { defineModule } from '#pipeline';
import { lendingHandlers } from './lending';
import { followPastTransfer, followTransfers } from './transfers';
import { viewingHandlers } from './viewing';

export { readLoanBalances, recordInstalments } from './ledger';
export { checkLength, grantLoans } from './lending';
export { loansOf } from './viewing';

export const loansModule = defineModule(
  loans,
  { ...viewingHandlers, ...lendingHandlers },
  { jobs: [followTransfers], listeners: [followPastTransfer] },
);

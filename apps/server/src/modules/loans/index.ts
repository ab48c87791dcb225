import { loans } from '@cloud-hr/contract/loans';
import { defineModule } from '#pipeline';
import { lendingHandlers } from './lending';
import { moveLoans } from './transfers';
import { viewingHandlers } from './viewing';

export { readLoanBalances, recordInstalments } from './ledger';
export { checkLength, grantLoans } from './lending';
export { loansOf } from './viewing';

export const loansModule = defineModule(loans, { ...viewingHandlers, ...lendingHandlers }, { listeners: [moveLoans] });

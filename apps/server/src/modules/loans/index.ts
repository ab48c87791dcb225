import { loans } from '@cloud-hr/contract/loans';
import { defineModule } from '#pipeline';

export { readLoanBalances, recordInstalments } from './ledger';

export const loansModule = defineModule(loans, {});

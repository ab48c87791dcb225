import { contract as api } from '@cloud-hr/contract';
import { on, wholePage, type Handler } from './handler';

/** Nobody here has an allowance, a loan or a tax slip. */
export const paySetupHandlers = (): Handler[] => [
  on(api.compensation.listAmounts, () => []),
  on(api.loans.list, () => ({ ...wholePage([]), remaining: 0 })),
  on(api.tax.listSlips, () => []),
];

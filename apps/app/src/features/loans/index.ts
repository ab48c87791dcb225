import { onDemand } from '#ui';

export * from './useLoansOf';

export const EmployeeLoans = onDemand(() => import('./screens'), 'EmployeeLoans');

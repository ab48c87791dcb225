import { onDemand } from '#ui';

export const EmployeeLoans = onDemand(() => import('./screens'), 'EmployeeLoans');

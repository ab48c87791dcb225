import { onDemand } from '#ui';

export const EmployeePay = onDemand(() => import('./screens'), 'EmployeePay');

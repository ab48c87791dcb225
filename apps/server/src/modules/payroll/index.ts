import { payroll } from '@cloud-hr/contract/payroll';
import { defineModule } from '#pipeline';

export * from './events';
export type { PayeeDetails, StoredSlip } from './tables';

export const payrollModule = defineModule(payroll, {});

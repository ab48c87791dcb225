import { payroll } from '@cloud-hr/contract/payroll';
import { defineModule } from '#pipeline';

export const payrollModule = defineModule(payroll, {});

import { payroll, payrollRefusals } from '@cloud-hr/contract/payroll';
import { defineModule } from '#pipeline';
import { calculationHandlers, calculationJob } from './calculating';
import { dropPreviews, keepPaidExit, keepPayBasis } from './employee-guards';
import { inputHandlers } from './inputs';
import { lockHandlers, lockOnApproval } from './locking';
import { payslipHandlers } from './payslips';
import { previewHandlers } from './preview';
import { runHandlers } from './runs';
import { thrHandlers } from './thr';

export * from './events';
export { isOnAnnualSlip, salaryMonths } from './gathering/history';
export { paysSalaryOf } from './gathering/missed-months';
export { describeInputs } from './input-sheet';
export { setManualInputs } from './inputs';
export { ofMonth } from './locked-sums';
export { takePayrollTurn } from './run-records';
export type { PayeeDetails, StoredSlip } from './tables';
export { trialPayslips } from './trial';

export const payrollModule = defineModule(
  payroll,
  {
    ...runHandlers,
    ...inputHandlers,
    ...calculationHandlers,
    ...previewHandlers,
    ...lockHandlers,
    ...payslipHandlers,
    ...thrHandlers,
  },
  {
    jobs: [calculationJob],
    listeners: [lockOnApproval, keepPaidExit, keepPayBasis, dropPreviews],
    constraints: { payroll_run_locked: payrollRefusals.locked },
  },
);

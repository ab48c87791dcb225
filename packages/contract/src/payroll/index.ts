import { area } from '../core';
import { inputOperations } from './inputs';
import { payslipOperations } from './payslips';
import { previewOperations } from './preview';
import { runOperations } from './runs';

export * from './inputs';
export * from './names';
export * from './payslips';
export * from './preview';
export * from './refusals';
export * from './runs';

export const payroll = area('payroll', {
  ...runOperations,
  ...inputOperations,
  ...previewOperations,
  ...payslipOperations,
});

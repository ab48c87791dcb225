import { area } from '../core';

export const payroll = area('payroll', {});

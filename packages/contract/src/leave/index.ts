import { area } from '../core';
import { balanceOperations } from './balances';
import { leaveRequestOperations } from './requests';
import { teamOperations } from './team';
import { typeOperations } from './types';

export * from './balances';
export * from './refusals';
export * from './requests';
export * from './team';
export * from './types';

export const leave = area('leave', {
  ...typeOperations,
  ...leaveRequestOperations,
  ...balanceOperations,
  ...teamOperations,
});

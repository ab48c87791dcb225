import { area } from '../core';
import { accountOperations } from './account';
import { deviceOperations } from './devices';
import { signInOperations } from './sign-in';
import { twoStepOperations } from './two-step';

export * from './account';
export * from './devices';
export * from './refusals';
export * from './sign-in';
export * from './two-step';

export const auth = area('auth', {
  ...signInOperations,
  ...twoStepOperations,
  ...accountOperations,
  ...deviceOperations,
});

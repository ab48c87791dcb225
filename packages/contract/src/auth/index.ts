import { area } from '../core';
import { accountOperations } from './account';
import { signInOperations } from './sign-in';

export * from './account';
export * from './refusals';
export * from './sign-in';

export const auth = area('auth', { ...signInOperations, ...accountOperations });

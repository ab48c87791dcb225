import { area } from '../core';
import { contractOperations } from './contracts';
import { documentOperations } from './documents';
import { hiringOperations } from './hiring';
import { listOperations } from './lists';
import { profileOperations } from './profile';
import { reminderOperations } from './reminders';
import { signInOperations } from './sign-in';

export * from './contracts';
export * from './details';
export * from './documents';
export * from './field-labels';
export * from './hiring';
export * from './labels';
export * from './lists';
export * from './person';
export * from './profile';
export * from './reminders';
export * from './sign-in';

export const employees = area('employees', {
  ...listOperations,
  ...hiringOperations,
  ...profileOperations,
  ...signInOperations,
  ...documentOperations,
  ...contractOperations,
  ...reminderOperations,
});

import { area } from '../core';
import { companyOperations } from './company';
import { groupOperations } from './groups';
import { locationOperations } from './locations';
import { minimumWageOperations } from './minimum-wages';
import { profileOperations } from './profile';
import { userOperations } from './users';

export * from './company';
export * from './groups';
export * from './locations';
export * from './minimum-wages';
export * from './profile';
export * from './users';

export const companies = area('companies', {
  ...companyOperations,
  ...profileOperations,
  ...groupOperations,
  ...locationOperations,
  ...minimumWageOperations,
  ...userOperations,
});

import { area } from '../core';
import { companyOperations } from './company';
import { userOperations } from './users';

export * from './company';
export * from './users';

export const companies = area('companies', { ...companyOperations, ...userOperations });

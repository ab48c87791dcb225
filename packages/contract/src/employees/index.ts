import { area } from '../core';
import { hiringOperations } from './hiring';
import { listOperations } from './lists';

export * from './details';
export * from './hiring';
export * from './labels';
export * from './lists';
export * from './person';

export const employees = area('employees', { ...listOperations, ...hiringOperations });

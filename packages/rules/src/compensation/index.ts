// Forms use these without the calculation and its tables, which `payroll` would bring along.
export * from '../payroll/components';
export * from '../payroll/standard-components';
export * from './loans';
export * from './settings';
export * from './treatment';

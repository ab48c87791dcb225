export * from './arrears';
export * from './calculate';
export * from './components';
export * from './explain';
export type * from './input';
export * from './payslip';
export * from './problems';
export * from './schedule';
export * from './standard-components';

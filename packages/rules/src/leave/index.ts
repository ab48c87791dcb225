export * from './accrual';
export * from './check';
export * from './days';
export { regrantsDue } from './grants';
export * from './ledger';
export * from './spans';
export * from './standard';
export * from './types';

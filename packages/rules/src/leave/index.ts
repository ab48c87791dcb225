export * from './days';
export * from './standard';
export * from './types';

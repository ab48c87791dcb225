export * from './disk';
export type * from './storage';

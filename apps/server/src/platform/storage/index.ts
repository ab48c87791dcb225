export * from './disk';
export * from './open';
export type * from './storage';

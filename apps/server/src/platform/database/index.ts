export * from './connect';
export * from './database';
export * from './queries';
export type * from './tables';

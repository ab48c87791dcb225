export * from './company';
export * from './dated';
export * from './law';
export type * from './tables/labour';
export type * from './tables/tax';

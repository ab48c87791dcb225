export * from './annual';
export type * from './bands';
export * from './final';
export * from './general';
export * from './reliefs';
export * from './ter';

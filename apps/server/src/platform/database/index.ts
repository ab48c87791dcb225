export * from './connect';
export * from './database';
export { command, prepared, statement, type Slots } from './prepared';
export * from './queries';
export type { Snapshot } from './snapshot';
export type * from './tables';
export { afterRollback } from './transactions';
export * from './wide-reads';

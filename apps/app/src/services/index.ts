export type { Backend } from './backend/backend';
export * from './files/files';
export * from './services';

export type { Column } from './columns';
export * from './fields';
export type { Finding } from './findings';
export { quote } from './header';
export { nameKey } from './names';
export type { Row } from './row';
export * from './table';

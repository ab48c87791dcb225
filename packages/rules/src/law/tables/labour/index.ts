export * from './bpjs';
export * from './contracts';
export * from './overtime';
export * from './severance';
export * from './wages';

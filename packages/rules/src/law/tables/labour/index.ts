export * from './bpjs';

export * from './final';

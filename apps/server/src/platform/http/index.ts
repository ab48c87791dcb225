export * from './http';
export * from './web-app';

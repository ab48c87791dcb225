export * from './disclosure';
export * from './distribution';
export * from './score';
export * from './weights';

export * from './dates';
export * from './format';
export * from './instants';
export * from './periods';

export * from './deciders';
export * from './steps';

// What the main thread needs. The other files here load TensorFlow, so only the worker imports them.
export * from './distance';
export * from './inspect';
export * from './pool';
export type * from './reading';

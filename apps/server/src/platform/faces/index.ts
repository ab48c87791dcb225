// What the main thread needs. The other files here load TensorFlow and sharp, so only the worker imports them.
export * from './distance';
export type * from './reading';

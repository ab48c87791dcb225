export * from './contributions';
export * from './due-dates';
export * from './explain';

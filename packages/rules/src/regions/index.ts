export * from './minimum-wages';
export * from './regions';

export * from './minimum-wages';
export * from './regions';
export { minimumWagesConfirmedOn } from './wage-rows';

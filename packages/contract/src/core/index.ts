export * from './access';
export * from './fields';
export * from './operation';
export * from './paging';
export * from './problems';
export * from './refusal';
export * from './refusals';
export * from './scopes';
export { asDate, asPeriod, asYear, MAX_AMOUNT } from './values';

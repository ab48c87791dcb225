export { contract as api } from '@cloud-hr/contract';
export * from './actions';
export * from './company';
export * from './DataProvider';
export * from './failures';
export * from './reading';
export * from './Session';
export * from './useCall';
export * from './useOperationForm';

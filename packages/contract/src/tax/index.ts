import { area } from '../core';
import { coretaxOperations } from './coretax';
import { slipOperations } from './slips';

export * from './coretax';
export * from './slips';

export const tax = area('tax', { ...slipOperations, ...coretaxOperations });

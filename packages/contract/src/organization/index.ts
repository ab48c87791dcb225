import { area } from '../core';
import { chartOperations } from './chart';
import { positionOperations } from './positions';
import { unitOperations } from './units';

export * from './chart';
export * from './position-refusals';
export * from './positions';
export * from './units';

export const organization = area('organization', { ...unitOperations, ...chartOperations, ...positionOperations });

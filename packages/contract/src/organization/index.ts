import { area } from '../core';
import { positionOperations } from './positions';
import { unitOperations } from './units';

export * from './positions';
export * from './units';

export const organization = area('organization', { ...unitOperations, ...positionOperations });

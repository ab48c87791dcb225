import { area } from '../core';
import { archiveOperations } from './archive';
import { flowOperations } from './flow';
import { parallelOperations } from './parallel';

export * from './archive';
export * from './flow';
export * from './kinds';
export * from './parallel';
export * from './preview';
export * from './refusals';

export const imports = area('imports', { ...flowOperations, ...parallelOperations, ...archiveOperations });

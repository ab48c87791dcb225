import { area } from '../core';

export const imports = area('imports', {});

import { area } from '../core';

export const development = area('development', {});

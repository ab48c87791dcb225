import { area } from '../core';

export const loans = area('loans', {});

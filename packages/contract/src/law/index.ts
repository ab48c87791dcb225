import { area } from '../core';

export const law = area('law', {});

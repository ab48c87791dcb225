import { area } from '../core';

export const requests = area('requests', {});

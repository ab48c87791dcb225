import { area } from '../core';

export * from './request';

export const requests = area('requests', {});

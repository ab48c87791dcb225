import { area } from '../core';

export const tax = area('tax', {});

import { area } from '../core';

export const closing = area('closing', {});

import { area } from '../core';

export const compensation = area('compensation', {});

import { area } from '../core';

export const audit = area('audit', {});

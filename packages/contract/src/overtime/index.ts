import { area } from '../core';

export const overtime = area('overtime', {});

import { area } from '../core';

export const leave = area('leave', {});

import { area } from '../core';

export const attendance = area('attendance', {});

import { area } from '../core';

export const calendar = area('calendar', {});

import { area } from '../core';

export const trips = area('trips', {});

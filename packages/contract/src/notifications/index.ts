import { area } from '../core';

export const notifications = area('notifications', {});

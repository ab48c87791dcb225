import { area } from '../core';

export const announcements = area('announcements', {});

import { onDemand } from '#ui';

export const HolidaysNotice = onDemand(() => import('./screens'), 'HolidaysNotice');

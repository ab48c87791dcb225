import { onDemand } from '#ui';

export const CurrentHeadlines = onDemand(() => import('./screens'), 'CurrentHeadlines');

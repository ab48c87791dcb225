import { onDemand } from '#ui';

export const ClaimDialog = onDemand(() => import('./screens'), 'ClaimDialog');
export const ClaimPanel = onDemand(() => import('./screens'), 'ClaimPanel');
export const TripDialog = onDemand(() => import('./screens'), 'TripDialog');
export const TripPanel = onDemand(() => import('./screens'), 'TripPanel');
export const UnsettledList = onDemand(() => import('./screens'), 'UnsettledList');
export const UnsettledNotices = onDemand(() => import('./screens'), 'UnsettledNotices');

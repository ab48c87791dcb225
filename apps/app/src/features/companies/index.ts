import { onDemand } from '#ui';

export { LocationField, LocationInput } from './locations/LocationField';

export const MinimumWageNotice = onDemand(() => import('./screens'), 'MinimumWageNotice');
export const MinimumWages = onDemand(() => import('./screens'), 'MinimumWages');
export const SetupChecklist = onDemand(() => import('./screens'), 'SetupChecklist');

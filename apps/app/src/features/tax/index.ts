import { onDemand } from '#ui';

export { useClosingMonth } from './useClosingMonth';

export const MyTaxSlips = onDemand(() => import('./screens'), 'MyTaxSlips');

import { onDemand } from '#ui';

export { useClosingMonth } from './useClosingMonth';

export const TaxSlipList = onDemand(() => import('./screens'), 'TaxSlipList');

import { trips } from '@cloud-hr/contract/trips';
import { defineModule } from '#pipeline';

export { approvedTrips, markSettlementsPaid, settlementsOwed } from './readers';

export const tripsModule = defineModule(trips, {});

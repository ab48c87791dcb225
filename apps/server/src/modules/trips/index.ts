import { trips } from '@cloud-hr/contract/trips';
import { defineModule } from '#pipeline';
import { claimHandlers, keepPaidClaims } from './claims';
import { keepSettledTrips, tripHandlers } from './trips';

export { advancesOwed, findClaimants, recordRecoveries } from './advances';
export { approvedTrips, markSettlementsPaid, settlementsOwed } from './readers';

export const tripsModule = defineModule(
  trips,
  { ...tripHandlers, ...claimHandlers },
  { listeners: [keepSettledTrips, keepPaidClaims] },
);

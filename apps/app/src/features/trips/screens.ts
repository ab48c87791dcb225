export { ClaimDialog } from './ClaimDialog';
export { ClaimPanel } from './ClaimPanel';
export { TripDialog } from './TripDialog';
export { TripPanel } from './TripPanel';
export { UnsettledList, UnsettledNotices } from './Unsettled';

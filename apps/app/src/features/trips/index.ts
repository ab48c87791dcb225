export * from './ClaimDialog';
export * from './ClaimPanel';
export * from './TripDialog';
export * from './TripPanel';
export * from './Unsettled';

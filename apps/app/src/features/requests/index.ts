export * from './ApprovalsCard';
export * from './DateRangeFields';
export * from './looks';
export * from './RequestDialog';

export * from './ApprovalsCard';
export * from './looks';
export * from './RequestDialog';

export * from './LatestPayslipCard';
export * from './LockRequestPanel';
export * from './ThrDeadlinesCard';

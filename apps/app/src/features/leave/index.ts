export * from './LeaveCard';
export * from './onDemand';

export * from './LeaveCard';
export * from './LeaveDialog';
export * from './LeavePanel';

export * from './due';
export * from './OpenTasksCard';

export * from './OrderDialog';
export * from './OvertimeDialog';
export * from './OvertimePanel';

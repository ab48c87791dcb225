export * from './ptkp';
export * from './slip-lines';
export * from './tax-status';
export * from './treatment-history';
export * from './treatments';

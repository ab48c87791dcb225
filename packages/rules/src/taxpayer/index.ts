export * from './ptkp';
export * from './slip-lines';
export * from './treatment-history';
export * from './treatments';
